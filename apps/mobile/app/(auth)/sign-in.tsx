import { router, useLocalSearchParams } from 'expo-router';
import { AddressStep } from '@/auth/AddressStep';

export default function SignInScreen() {
  const channel = useLocalSearchParams().by === 'phone' ? 'phone' : 'email';
  return (
    <AddressStep
      key={channel}
      channel={channel}
      onSent={() => router.push('/code')}
      onBack={() => router.dismissTo('/welcome')}
    />
  );
}
