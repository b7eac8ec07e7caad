import { randomUUID } from 'node:crypto';
import type { AppKey } from '../cast/apps';
import { GUEST } from '../cast/people';
import { earlier, type Props } from './props';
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

  const onApp = (key: AppKey) => ({ params: { id: props.idOf(key) } });

  async function markFixed(key: AppKey, words: string, version: string): Promise<void> {
    const { items } = await api.listFeedback({ ...onApp(key), query: { only: 'open' } });
    const { id: feedbackId } = earlier(
      items.find(({ text }) => text.includes(words)),
      words,
    );
    await api.markFixed({ params: { id: props.idOf(key), feedbackId }, body: { version } });
  }

  async function addFriend(): Promise<void> {
    const [first] = (await api.getReadiness(onApp('fernlog'))).partners;
    const body = {
      label: 'Samir (my brother)',
      optedInAt: earlier(first?.since ?? undefined, 'a tester'),
    };
    await api.addOutsideTester({ ...onApp('fernlog'), body });
  }

  async function releaseFirstTesters(): Promise<void> {
    const body = {
      clientId: randomUUID(),
      text: 'I am shelving this one for now. Thank you for testing it!',
    };
    await api.tellTesters({ ...onApp('seedcalendar'), body });
    await api.releaseTesters(onApp('seedcalendar'));
  }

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
    {
      daysAgo: 24,
      minute: at(18, 10),
      play: () => markFixed('seedcalendar', 'Save button', '0.3'),
    },
    { daysAgo: 13, minute: at(8), play: () => releaseFirstTesters().then(unlistFirstApp) },
    { daysAgo: 4, minute: at(18, 10), play: addFriend },
    { daysAgo: 1, minute: at(18, 10), play: () => markFixed('fernlog', 'an hour late', '1.2') },
    { daysAgo: 3, minute: at(18, 10), play: beDeclined },
    { daysAgo: 0, minute: at(19), play: seeNotifications },
  ];
}
