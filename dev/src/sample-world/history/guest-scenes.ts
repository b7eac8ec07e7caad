import type { AppKey } from '../cast/apps';
import { GUEST } from '../cast/people';
import type { Props } from './props';
import { at, type Scene } from './scene';

const UNANSWERED: { offered: AppKey; wanted: AppKey; daysAgo: number; note?: string }[] = [
  { offered: 'offbeat', wanted: 'fernlog', daysAgo: 4 },
  {
    offered: 'hexfall',
    wanted: 'fernlog',
    daysAgo: 1,
    note: 'I test every morning on a small phone and a tablet, and write proper notes.',
  },
  { offered: 'fernlog', wanted: 'kanjicho', daysAgo: 2, note: 'I have always meant to learn.' },
  { offered: 'fernlog', wanted: 'deepdesk', daysAgo: 1 },
  { offered: 'fernlog', wanted: 'sitti', daysAgo: 0, note: 'I can test in Arabic and in English.' },
];

/** What happens to the guest account outside its swaps. */
export function guestScenes(props: Props): Scene[] {
  const { api } = props.actor(GUEST);

  async function beDeclined(): Promise<void> {
    const { id } = await props.request('fernlog', 'goldenhour');
    await props.ownerOf('goldenhour').api.declineRequest({ params: { id } });
  }

  const unlistFirstApp = () =>
    api.updateApp({ params: { id: props.idOf('seedcalendar') }, body: { status: 'unlisted' } });

  async function seeNotifications(cursor = ''): Promise<void> {
    const { items, nextCursor } = await api.listNotifications({ query: { cursor } });
    await api.markNotificationsSeen({ body: { ids: items.map(({ id }) => id) } });
    if (nextCursor) await seeNotifications(nextCursor);
  }

  return [
    ...UNANSWERED.map(({ offered, wanted, daysAgo, note }) => ({
      daysAgo,
      minute: at(18, 10),
      play: () => props.request(offered, wanted, note),
    })),
    { daysAgo: 13, minute: at(8), play: unlistFirstApp },
    { daysAgo: 3, minute: at(18, 10), play: beDeclined },
    { daysAgo: 0, minute: at(19), play: seeNotifications },
  ];
}
