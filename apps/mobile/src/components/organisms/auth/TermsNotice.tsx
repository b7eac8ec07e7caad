import { router } from 'expo-router';
import { InlineLink, Text } from '../../atoms';

type Props = {
  /** What counts as accepting, such as "signing in". */
  by: string;
};

export const TermsNotice = ({ by }: Props) => (
  <Text variant="caption" tone="tertiary" align="center">
    By {by} you accept the{' '}
    <InlineLink onPress={() => router.navigate('/legal/terms')}>Terms</InlineLink> and{' '}
    <InlineLink onPress={() => router.navigate('/legal/privacy')}>Privacy&nbsp;notice</InlineLink>.
  </Text>
);
