import { StyleSheet, View } from 'react-native';
import { icons } from '@/theme';
import { EmptyState } from './EmptyState';

type Props = { title?: string; message: string; onRetry: () => unknown };

export const ErrorState = ({ title = 'This didn’t load', message, onRetry }: Props) => (
  <View role="alert" style={styles.state}>
    <EmptyState
      icon={icons.cloudOff}
      tone="warning"
      title={title}
      message={message}
      action={{ label: 'Retry', icon: icons.refreshCw, onPress: onRetry }}
    />
  </View>
);

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
