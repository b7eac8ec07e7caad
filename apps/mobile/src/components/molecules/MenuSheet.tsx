import type { ReactNode } from 'react';
import { Column } from '../atoms';
import { MenuRow, type MenuItem } from './MenuRow';
import { Sheet } from './Sheet';

type Props = {
  visible: boolean;
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
  /** Comes before the items. */
  children?: ReactNode;
};

/** Closes before the chosen item runs, so that the item may open another sheet. */
export const MenuSheet = ({ items, children, ...sheet }: Props) => (
  <Sheet {...sheet}>
    {children}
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
