import { askPermission } from '@/notifications';
import { choose, useChoices } from './choices';

/** For a request sent or accepted, when there is first something to be told of. It asks once. */
export const offerNotifications = (): void => {
  if (useChoices.getState().choices.hasAskedPermission) return;
  choose({ hasAskedPermission: true });
  void askPermission();
};
