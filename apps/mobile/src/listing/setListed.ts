import type { OwnApp } from '@turnabout/shared';
import { messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { updateApp } from './queries';

/** Lists or unlists an app, and tells the user how it went. */
export const setListed = ({ id }: Pick<OwnApp, 'id'>, isListed: boolean): Promise<void> =>
  updateApp(id, { status: isListed ? 'listed' : 'unlisted' }).then(
    () =>
      showToast({
        message: isListed ? 'Your app is back in Discover.' : 'Your app has left Discover.',
        tone: 'good',
      }),
    (error: unknown) => showToast({ message: messageOf(error), tone: 'danger' }),
  );
