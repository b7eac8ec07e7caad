import { DISCOVER_SORTS, type DiscoverSort } from '@turnabout/shared';
import { useState } from 'react';
import { icons } from '@/theme';
import { Button, Column } from '../../atoms';
import { ChoiceRow, Note, Sheet } from '../../molecules';

const SORTS = {
  newest: { label: 'Newest', detail: 'The apps listed most recently.' },
  reliable: { label: 'Most reliable', detail: 'A long good record beats a short perfect one.' },
};

type Props = { sort: DiscoverSort; onChange: (sort: DiscoverSort) => void };

export const SortButton = ({ sort, onChange }: Props) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        label={SORTS[sort].label}
        aria-label={`Sort: ${SORTS[sort].label}`}
        variant="text"
        size="pill"
        trailingIcon={icons.chevronDown}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Sort by" onClose={() => setOpen(false)}>
        <Column role="radiogroup" aria-label="Sort by">
          {DISCOVER_SORTS.map((value) => (
            <ChoiceRow
              key={value}
              kind="radio"
              {...SORTS[value]}
              checked={value === sort}
              onPress={() => {
                setOpen(false);
                onChange(value);
              }}
            />
          ))}
        </Column>
        <Note icon={icons.zap}>Boosted apps come first either way, and are labelled.</Note>
      </Sheet>
    </>
  );
};
