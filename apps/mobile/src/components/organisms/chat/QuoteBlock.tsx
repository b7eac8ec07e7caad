import type { Conversation, Quote } from '@turnabout/shared';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Text } from '../../atoms';

type Props = { quote: Quote; partner: Conversation['partner']; onAccent?: boolean };

export const QuoteBlock = ({ quote, partner, onAccent = false }: Props) => {
  const styles = useStyles();
  const author = quote.authorId === partner.id ? partner.displayName : 'You';
  return (
    <View style={[styles.quote, onAccent && styles.onAccent]}>
      <Text
        variant="caption"
        weight="semibold"
        tone={onAccent ? 'onAccent' : 'accent'}
        numberOfLines={1}
      >
        {quote.kind === 'evidence' ? `Day ${quote.dayNumber} evidence · ${author}` : author}
      </Text>
      <Text variant="small" tone={onAccent ? 'onAccent' : 'secondary'} numberOfLines={1}>
        {quote.text.replace(/\s+/g, ' ') || 'Screenshots'}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, space }) => ({
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderColor: colors.accent },
  onAccent: { borderColor: colors.onAccent },
}));
