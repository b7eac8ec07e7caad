import type { Instant, MessageMatch } from '@turnabout/shared';
import { makeStyles } from '@/theme';
import { shortStamp } from '@/time';
import { Text } from '../../atoms';
import { excerptOf } from './excerpt';
import { PartnerRow } from './PartnerRow';

type Props = { match: MessageMatch; words: readonly string[]; now: Instant; onPress: () => void };

export const MatchRow = ({ match, words, now, onPress }: Props) => {
  const styles = useStyles();
  const { partner, senderId, sentAt } = match;
  return (
    <PartnerRow name={partner.displayName} corner={shortStamp(sentAt, now)} onPress={onPress}>
      <Text variant="small" tone="secondary" numberOfLines={2}>
        {senderId === partner.id ? null : 'You: '}
        {excerptOf(match.text, words).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} weight="semibold" tone="primary" style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </PartnerRow>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  match: { backgroundColor: colors.warningTint },
}));
