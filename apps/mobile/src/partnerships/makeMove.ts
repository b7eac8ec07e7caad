import type { Partnership } from '@turnabout/shared';
import { messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { showPartnership } from './queries';

type Move = (request: { params: { id: string } }) => Promise<Partnership>;

/** Makes a one-tap move on a partnership and shows the result, or why it failed. */
export const makeMove = async (
  move: Move,
  { id }: Pick<Partnership, 'id'>,
  doneMessage?: string,
) => {
  try {
    showPartnership(await move({ params: { id } }));
    if (doneMessage) showToast({ message: doneMessage, tone: 'good' });
  } catch (error) {
    showToast({ message: messageOf(error), tone: 'danger' });
  }
};
