import { Redirect } from 'expo-router';
import { CodeStep } from '@/auth/CodeStep';
import { usePendingCode } from '@/auth/pendingCode';

export default function CodeScreen() {
  const pending = usePendingCode();
  return pending ? <CodeStep {...pending} /> : <Redirect href="/sign-in" />;
}
