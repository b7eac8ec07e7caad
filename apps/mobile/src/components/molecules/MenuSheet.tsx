import { Column } from '../atoms';
import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet } from './Sheet';

type Props = { visible: boolean; title: string; items: readonly MenuItem[]; onClose: () => void };

/** Closes before the chosen item runs, so that the item may open another sheet. */
export const MenuSheet = ({ items, ...sheet }: Props) => (
  <Sheet {...sheet}>
    <Column>
      {items.map((item) => (
        <MenuRow
          key={item.label}
          {...item}
          trailingIcon={null}
          onPress={() => {
            sheet.onClose();
            return item.onPress();
          }}
        />
      ))}
    </Column>
  </Sheet>
);
