import { awaitsRelease, type OwnApp, type Readiness } from '@turnabout/shared';
import { MenuSheet } from '@/components/molecules';
import { shareRecruitingPost } from '@/listing/recruitingPost';
import { icons } from '@/theme';
import { AnotherRoundSheet } from './AnotherRoundSheet';
import { OutsideTesterSheet } from './OutsideTesterSheet';
import { PlayEmailsSheet } from './PlayEmailsSheet';
import { ReleaseSheet } from './ReleaseSheet';
import { TellAllSheet } from './TellAllSheet';

const SHEETS = {
  outsider: OutsideTesterSheet,
  emails: PlayEmailsSheet,
  tell: TellAllSheet,
  round: AnotherRoundSheet,
  release: ReleaseSheet,
};

export type OwnerSheet = keyof typeof SHEETS | 'menu' | 'fill';

type Props = {
  app: OwnApp;
  readiness: Readiness;
  open: OwnerSheet | undefined;
  onChange: (open: OwnerSheet | undefined) => void;
};

/** The owner's menu, and whichever sheet it has led to. */
export const OwnerSheets = ({ app, readiness, open, onChange }: Props) => {
  const close = () => onChange(undefined);
  if (!open) return null;
  if (open !== 'menu' && open !== 'fill') {
    const Chosen = SHEETS[open];
    return <Chosen app={app} readiness={readiness} onClose={close} />;
  }

  const waysToFind = [
    {
      label: 'Add an outside tester',
      detail: 'A friend who isn’t on Turnabout',
      icon: icons.userPlus,
      onPress: () => onChange('outsider'),
    },
    {
      label: 'Share a recruiting post',
      icon: icons.share,
      onPress: () => shareRecruitingPost(app),
    },
    {
      label: 'Another round',
      detail: 'Ask past partners again',
      icon: icons.rotateCcw,
      onPress: () => onChange('round'),
    },
  ];
  const canRelease = readiness.partners.some(awaitsRelease);
  const everything = [
    {
      label: 'Play emails',
      detail: 'Copy them, or save a CSV',
      icon: icons.mail,
      onPress: () => onChange('emails'),
    },
    ...waysToFind,
    {
      label: 'Release testers',
      detail: canRelease ? 'Thank them, and let them opt out' : 'There is nobody to release',
      icon: icons.doorOpen,
      disabled: !canRelease,
      onPress: () => onChange('release'),
    },
  ];
  return open === 'fill' ? (
    <MenuSheet visible title="Other ways to find testers" items={waysToFind} onClose={close} />
  ) : (
    <MenuSheet visible title={app.name} items={everything} onClose={close} />
  );
};
