import { Redirect, router } from 'expo-router';
import { CodeStep } from '@/auth/CodeStep';
import { usePendingCode } from '@/auth/pendingCode';

export default function CodeScreen() {
  const pending = usePendingCode();
  if (!pending) return <Redirect href="/sign-in" />;
  const addressForm = pending.address.phone ? '/sign-in?by=phone' : '/sign-in';
  return <CodeStep {...pending} onFixAddress={() => router.dismissTo(addressForm)} />;
}
