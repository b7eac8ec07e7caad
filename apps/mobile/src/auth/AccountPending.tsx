import { StyleSheet, View } from 'react-native';
import { Button, Spinner } from '@/components/atoms';
import { ErrorState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { signOut } from './signOut';

type Props = { error: Error | null; onRetry: () => unknown };

/** Stands in until the account is known: just after signing in, or when its saved copy is gone. */
export const AccountPending = ({ error, onRetry }: Props) => (
  <StackPage
    footer={error ? <Button label="Sign out" variant="outline" onPress={signOut} /> : null}
  >
    {error ? (
      <ErrorState title="Your account didn’t load" message={error.message} onRetry={onRetry} />
    ) : (
      <View style={styles.centre}>
        <Spinner label="Opening your account" />
      </View>
    )}
  </StackPage>
);

const styles = StyleSheet.create({
  centre: { flexGrow: 1, justifyContent: 'center' },
});
