import { isDue, openObstacle, type Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { api } from '@/api';
import { Button, Row } from '@/components/atoms';
import { OBSTACLE_WORDING, TesterStatus } from '@/components/organisms/getting-in';
import { Prompt } from '@/components/organisms/partnerships';
import { makeMove } from '@/partnerships/makeMove';
import { openSubmit } from '@/partnerships/routes';
import { icons } from '@/theme';
import { timeAgo, useNow } from '@/time';
import { ObstacleSheet } from './ObstacleSheet';

type Props = { swap: Partnership };

/** Whether I am in my partner's test, and the way to say that I cannot get in. */
export const MyAccess = ({ swap }: Props) => {
  const now = useNow();
  const [isExplaining, setExplaining] = useState(false);
  const { myProgress, partnerApp } = swap;
  const obstacle = openObstacle(myProgress);
  const explain = () => setExplaining(true);
  return (
    <>
      {obstacle ? (
        <Prompt
          tone="warning"
          icon={icons.triangleAlert}
          title="You can’t install"
          message={`${OBSTACLE_WORDING[obstacle.cause].cause}. You told your partner ${timeAgo(obstacle.reportedAt, now)}. The days go on meanwhile.`}
        >
          <Button
            label="It’s installed"
            size="pill"
            onPress={() => makeMove(api.confirmInstall, swap)}
          />
          {isDue(swap.myDays, swap.dayNumber) ? (
            <Button
              label="Send a screenshot"
              size="pill"
              variant="onTint"
              onPress={() => openSubmit([swap.id])}
            />
          ) : null}
          <Button label="Other cause" size="pill" variant="onTint" onPress={explain} />
        </Prompt>
      ) : (
        <Row spread wrap gap="md">
          {myProgress.optedInAt ? (
            <TesterStatus progress={myProgress} admission={partnerApp.admission} />
          ) : null}
          {myProgress.optedInAt || myProgress.admittedAt ? null : (
            <Button
              label="I’ve already opted in"
              size="pill"
              variant="text"
              onPress={() => makeMove(api.optIn, swap)}
            />
          )}
          <Button label="I can’t install" size="pill" variant="text" onPress={explain} />
        </Row>
      )}
      {isExplaining ? <ObstacleSheet swap={swap} onClose={() => setExplaining(false)} /> : null}
    </>
  );
};
