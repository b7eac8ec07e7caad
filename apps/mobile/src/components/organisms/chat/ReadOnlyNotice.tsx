import { READ_ONLY_MESSAGES, type ReadOnlyReason } from '@turnabout/shared';
import { icons } from '@/theme';
import { Callout } from '../../molecules';

type Props = {
  reason: ReadOnlyReason;
  /** Set while there is a draft that can no longer be sent. */
  onCopyDraft?: () => unknown;
};

export const ReadOnlyNotice = ({ reason, onCopyDraft }: Props) => (
  <Callout
    icon={icons.lock}
    action={onCopyDraft && { label: 'Copy my draft', onPress: onCopyDraft }}
  >
    {READ_ONLY_MESSAGES[reason]}
  </Callout>
);
