import { awaitsAdding, openObstacle, type Partnership } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { OBSTACLE_WORDING, TesterStatus } from '@/components/organisms/getting-in';
import { Prompt } from '@/components/organisms/partnerships';
import { icons } from '@/theme';
import { copyEmails, markAdded } from './admitting';

type Props = { swap: Partnership };

/** How far my partner has got into my test, and what they need from me. */
export const PartnerAccess = ({ swap }: Props) => {
  const { partnerProgress, myApp } = swap;
  const { playEmail } = partnerProgress;
  const obstacle = openObstacle(partnerProgress);
  const wording = obstacle && OBSTACLE_WORDING[obstacle.cause];
  const isWaiting = awaitsAdding(swap);
  const copyButton = (
    <Button
      label="Copy email"
      icon={icons.copy}
      size="pill"
      variant="onTint"
      onPress={() => copyEmails([swap])}
    />
  );
  return (
    <>
      {isWaiting && playEmail ? (
        <Prompt
          tone="accent"
          icon={icons.userPlus}
          title="Add your partner to your test"
          message={`Put this on your closed test’s email list in the Play Console:\n${playEmail}`}
        >
          {copyButton}
          <Button label="Mark as added" size="pill" onPress={() => markAdded([swap])} />
        </Prompt>
      ) : (
        <TesterStatus progress={partnerProgress} admission={myApp.admission} />
      )}
      {wording ? (
        <Prompt
          tone="warning"
          icon={icons.triangleAlert}
          title="Your partner can’t install"
          message={`${wording.cause}. ${wording.forOwner}`}
        >
          {playEmail && !isWaiting ? copyButton : null}
        </Prompt>
      ) : null}
    </>
  );
};
