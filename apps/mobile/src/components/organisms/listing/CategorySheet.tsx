import {
  CATEGORIES,
  type Category,
  CATEGORY_LABELS,
  foldForSearch,
  searchWords,
} from '@turnabout/shared';
import { useState } from 'react';
import { icons } from '@/theme';
import { Column } from '../../atoms';
import { ChoiceRow, EmptyState, SearchBar, Sheet } from '../../molecules';

type Props = {
  visible: boolean;
  value: Category | null | undefined;
  onChoose: (category: Category) => void;
  /** Adds an "All categories" row. */
  onClear?: () => void;
  onClose: () => void;
};

/** Google Play gives games categories of their own, and a developer will search for theirs. */
const GAME_KINDS =
  'action adventure arcade board card casino casual puzzle racing role playing rpg simulation strategy trivia word';

const wordsFor = (category: Category) =>
  foldForSearch(`${CATEGORY_LABELS[category]} ${category === 'games' ? GAME_KINDS : category}`);

export const CategorySheet = ({ visible, value, onChoose, onClear, onClose }: Props) => {
  const [search, setSearch] = useState('');
  const words = searchWords(search);
  const matches = CATEGORIES.filter((category) =>
    words.every((word) => wordsFor(category).includes(word)),
  );
  const closeAfter = (choose?: () => void) => () => {
    choose?.();
    setSearch('');
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      title="Category"
      onClose={closeAfter()}
      toolbar={
        <SearchBar placeholder="Search categories" value={search} onChangeText={setSearch} />
      }
    >
      <Column role="radiogroup" aria-label="Category">
        {onClear && words.length === 0 ? (
          <ChoiceRow
            kind="radio"
            label="All categories"
            checked={!value}
            onPress={closeAfter(onClear)}
          />
        ) : null}
        {matches.map((category) => (
          <ChoiceRow
            key={category}
            kind="radio"
            label={CATEGORY_LABELS[category]}
            checked={category === value}
            onPress={closeAfter(() => onChoose(category))}
          />
        ))}
      </Column>
      {matches.length === 0 ? (
        <EmptyState
          icon={icons.search}
          title="No category matches"
          message="These are Google Play’s categories."
          action={{ label: 'Show all', onPress: () => setSearch('') }}
        />
      ) : null}
    </Sheet>
  );
};
