import { Text } from '../../atoms';

type Props = { children: string };

/** Under a main button: what it commits you to, or why it is disabled. */
export const ButtonCaption = ({ children }: Props) => (
  <Text variant="caption" tone="tertiary" align="center" aria-live="polite">
    {children}
  </Text>
);
