import { router } from 'expo-router';
import { showToastInTurn } from '@/components/molecules';
import type { Notice } from './notice';

const DURATION_MS = 6_000;

export const toastNotice = ({ title, body, route }: Notice): void =>
  showToastInTurn({
    title,
    message: body,
    tone: 'accent',
    atTop: true,
    durationMs: DURATION_MS,
    onPress: () => router.navigate(route),
  });
