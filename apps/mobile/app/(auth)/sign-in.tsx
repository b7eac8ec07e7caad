import { useLocalSearchParams } from 'expo-router';
import { AddressStep } from '@/auth/AddressStep';

export default function SignInScreen() {
  const channel = useLocalSearchParams().by === 'phone' ? 'phone' : 'email';
  return <AddressStep key={channel} channel={channel} />;
}
