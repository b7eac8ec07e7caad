import type { Partnership } from '@turnabout/shared';
import { router } from 'expo-router';

export const openSwap = (id: string) => router.navigate(`/partnerships/${id}`);

export const openDay = (id: string, side: 'mine' | 'partner', dayNumber: number) =>
  router.navigate(`/partnerships/${id}/day?side=${side}&day=${dayNumber}`);

export const openSubmit = (ids: string[]) => router.navigate(`/submit?ids=${ids.join(',')}`);

export const findReplacement = ({ myApp }: Partnership) =>
  router.navigate(`/apps/${myApp.id}/testers`);
