import { Button } from '@/components/atoms';
import { PlayNotice } from '@/components/molecules';
import { Article } from '@/components/organisms/legal';
import { StackPage } from '@/components/templates';
import { openLink } from '@/handoff';
import { goBack } from '@/navigation';
import { CLOSED_TESTING_GUIDE, PLAY_RULE_LINK } from '@/settings';
import { icons } from '@/theme';

export default function ClosedTestingScreen() {
  return (
    <StackPage title="How closed testing works" onBack={goBack}>
      <Article text={CLOSED_TESTING_GUIDE} />
      <Button
        label="Read Google’s current rule"
        trailingIcon={icons.externalLink}
        variant="outline"
        onPress={() => openLink(PLAY_RULE_LINK)}
      />
      <PlayNotice />
    </StackPage>
  );
}
