import { router } from 'expo-router';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAuth, useServiceInfo } from '@/auth';
import { Button, Column, Wordmark } from '@/components/atoms';
import { Callout } from '@/components/molecules';
import { TermsNotice, WelcomeSlides } from '@/components/organisms/auth';
import { BottomBar, Page } from '@/components/templates';
import { icons, space } from '@/theme';

export default function WelcomeScreen() {
  const offersPhone = useServiceInfo().data?.phoneSignIn;
  const wasSignedOut = useAuth((auth) => auth.status === 'signedOut' && auth.cause === 'ended');
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.page}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        <WelcomeSlides />
        <Column gap="sm" style={styles.actions}>
          {wasSignedOut ? (
            <Callout icon={icons.info}>You were signed out. Sign in to carry on.</Callout>
          ) : null}
          <Button
            label="Sign in with email"
            icon={icons.mail}
            onPress={() => router.navigate('/sign-in')}
          />
          {offersPhone ? (
            <Button
              label="Sign in with phone"
              icon={icons.smartphone}
              variant="outline"
              onPress={() => router.navigate('/sign-in?by=phone')}
            />
          ) : null}
          <TermsNotice by="signing in" />
        </Column>
      </ScrollView>
      <BottomBar />
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'space-between' },
  brand: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.lg },
  actions: { paddingHorizontal: space.xl, paddingBottom: space.lg },
});
