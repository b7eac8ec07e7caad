import { countOf } from '@turnabout/shared';
import { Column } from '@/components/atoms';
import { Callout } from '@/components/molecules';
import { ReplaceSheet } from '@/components/organisms/listing';
import { icons } from '@/theme';
import type { Paste, PasteProblem, PasteReport } from './usePaste';
import { FIELD_WORDS, nameFields } from './whyNotReady';

type Props = { paste: Paste };

const PROBLEMS: Record<PasteProblem, [title: string, advice: string]> = {
  empty: ['Nothing to paste', 'Copy your Play link or recruiting post first.'],
  unreadable: ['Can’t read the clipboard', 'Paste into the package name field instead.'],
  nothing_found: ['No app found in that', 'Copy a Play link, a Gradle line or a post with one.'],
  several_apps: ['That names several apps', 'Copy only the link of the one to add.'],
  console_link: ['That is a Console link', 'Copy your closed test’s opt-in link.'],
  internal_test_link: ['That is an internal test', 'Copy your closed test’s opt-in link.'],
};

const wordingOf = (report: PasteReport | undefined): [title: string, detail: string] => {
  if (!report) return ['Save some typing', 'Any Play link or post works.'];
  const fields = report.filled.map(({ field }) => field);
  if (report.problem) {
    const [title, advice] = PROBLEMS[report.problem];
    return [title, fields.length > 0 ? `Filled the ${nameFields(fields)}. ${advice}` : advice];
  }
  if (fields.length > 0) {
    return [`Filled ${countOf(fields.length, 'field')}`, `The ${nameFields(fields)}.`];
  }
  return report.questions.length > 0
    ? wordingOf(undefined)
    : ['Nothing new in that', 'The form already has it all.'];
};

export const PasteBox = ({ paste: { report, fromClipboard, answer } }: Props) => {
  const [title, detail] = wordingOf(report);
  const calmIcon = report?.filled.length ? icons.clipboardCheck : icons.clipboardPaste;
  return (
    <Column aria-live="polite">
      <Callout
        tone={report?.problem ? 'warning' : 'accent'}
        icon={report?.problem ? icons.triangleAlert : calmIcon}
        title={title}
        action={{ label: 'Paste', onPress: fromClipboard }}
      >
        {detail}
      </Callout>
      <ReplaceSheet
        changes={(report?.questions ?? []).map((offer) => ({
          ...offer,
          label: FIELD_WORDS[offer.field],
        }))}
        onAnswer={answer}
      />
    </Column>
  );
};
