import { CATEGORY_LABELS, cleanText, type Category } from '@turnabout/shared';
import { useEffect, useState } from 'react';
import { Column, IconButton, Row } from '@/components/atoms';
import { ChipList, SearchBar } from '@/components/molecules';
import { CategorySheet } from '@/components/organisms/listing';
import { icons } from '@/theme';
import type { Filters } from './queries';

const TYPING_PAUSE_MS = 200;

const USUAL_CATEGORIES: Category[] = [
  'tools',
  'games',
  'finance',
  'productivity',
  'education',
  'health_and_fitness',
  'lifestyle',
];

type Props = { category?: Category; onChange: (changes: Partial<Filters>) => void };

/** It keeps the typed text to itself, so that a letter draws no row of the list. */
export const DiscoverFilters = ({ category, onChange }: Props) => {
  const [typed, setTyped] = useState('');
  const [chips, setChips] = useState(USUAL_CATEGORIES);
  const [isChoosing, setChoosing] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => onChange({ q: cleanText(typed) }), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed, onChange]);

  const chooseFromSheet = (chosen?: Category) => {
    if (chosen) setChips([...new Set([chosen, ...chips])]);
    setChoosing(false);
    onChange({ category: chosen });
  };

  return (
    <>
      <Row gap="xs">
        <Column fill>
          <SearchBar placeholder="Search apps or people" value={typed} onChangeText={setTyped} />
        </Column>
        <IconButton
          icon={icons.listFilter}
          label="More categories"
          onPress={() => setChoosing(true)}
        />
      </Row>
      <ChipList<Category | undefined>
        // A category from the sheet comes first, and the line starts over to show it.
        key={chips[0]}
        label="Category"
        options={[
          { value: undefined, label: 'All' },
          ...chips.map((value) => ({ value, label: CATEGORY_LABELS[value] })),
        ]}
        value={category}
        onChange={(chosen) => onChange({ category: chosen })}
      />
      <CategorySheet
        visible={isChoosing}
        value={category}
        onChoose={chooseFromSheet}
        onClear={() => chooseFromSheet()}
        onClose={() => setChoosing(false)}
      />
    </>
  );
};
