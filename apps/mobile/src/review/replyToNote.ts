import type { Evidence } from '@turnabout/shared';
import { router } from 'expo-router';

export const replyToNote = ({ id, partnershipId }: Evidence): void =>
  router.push(`/chat/${partnershipId}?replyToEvidence=${id}`);
