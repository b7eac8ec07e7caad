import { MESSAGE_TAGS, type MessageTag } from '@turnabout/shared';
import { icons } from '@/theme';
import { Column, Icon } from '../../atoms';
import { ChoiceRow, Sheet } from '../../molecules';
import { TAG_LOOKS } from './tagLooks';

const DETAILS: Record<MessageTag, string> = {
  bug: 'Something is broken',
  idea: 'Something could be better',
  praise: 'Something works well',
};

type Props = {
  visible: boolean;
  /** Undefined when the chosen messages differ. */
  value: MessageTag | null | undefined;
  onChoose: (tag: MessageTag | null) => void;
  onClose: () => void;
};

export const TagSheet = ({ value, onChoose, ...sheet }: Props) => (
  <Sheet title="Tag as feedback" {...sheet}>
    <Column role="radiogroup" aria-label="Tag">
      {MESSAGE_TAGS.map((tag) => {
        const { label, ...look } = TAG_LOOKS[tag];
        return (
          <ChoiceRow
            key={tag}
            kind="radio"
            label={label}
            detail={DETAILS[tag]}
            leading={<Icon {...look} />}
            checked={value === tag}
            onPress={() => onChoose(tag)}
          />
        );
      })}
      <ChoiceRow
        kind="radio"
        label="No tag"
        leading={<Icon icon={icons.minus} tone="secondary" />}
        checked={value === null}
        onPress={() => onChoose(null)}
      />
    </Column>
  </Sheet>
);
