import type { ReactNode } from 'react';
import { icons } from '@/theme';
import { Column, Icon, Text, Touchable } from '../atoms';
import { rowStyles } from './rowStyles';

type Props = {
  title: string;
  /** The caller keeps this, so that a list can add its own rows and a form can reveal an error. */
  open: boolean;
  onToggle: (open: boolean) => void;
  children?: ReactNode;
};

export const Collapsible = ({ title, open, onToggle, children }: Props) => (
  <Column>
    <Touchable aria-expanded={open} onPress={() => onToggle(!open)} style={rowStyles.row}>
      <Column fill>
        <Text variant="strong" tone="secondary">
          {title}
        </Text>
      </Column>
      <Icon icon={open ? icons.chevronUp : icons.chevronDown} />
    </Touchable>
    {open ? <Column gap="lg">{children}</Column> : null}
  </Column>
);
