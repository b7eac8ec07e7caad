import { showToastInTurn } from '@/components/molecules';
import type { Notice } from './notice';
import { openPlace } from './openPlace';

const DURATION_MS = 6_000;

export const toastNotice = ({ title, body, route }: Notice): void =>
  showToastInTurn({
    title,
    message: body,
    tone: 'accent',
    atTop: true,
    durationMs: DURATION_MS,
    onPress: () => openPlace(route),
  });
