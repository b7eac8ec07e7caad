import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import {
  byCursor,
  clearDraft,
  outbox,
  queryClient,
  readDraft,
  refreshTopics,
  saveDraft,
} from '@/offline';
import { openDrafts } from '@/offline/drafts';
import { openSavedQueries } from '@/offline/savedQueries';
import { fillStorage, stored, storedBytes, storedKeys } from '../support/androidStorage';

/** One run of the app. */
const whileOpen = async (use: () => unknown, userId = 'noor') => {
  const close = await openSavedQueries(userId);
  const result = await use();
  await close();
  return result;
};
const saveList = () => whileOpen(() => queryClient.setQueryData(['listings'], ['Tide Clock']));
const readList = (userId?: string) =>
  whileOpen(() => queryClient.getQueryData(['listings']), userId);

const chatOf = (pageCount: number, text: string) => ({
  pages: Array.from({ length: pageCount }, (_, page) => ({
    items: Array(30).fill({ text }),
    nextCursor: `page ${page + 1}`,
  })),
  pageParams: Array.from({ length: pageCount }, (_, page) =>
    page ? `page ${page}` : byCursor.initialPageParam,
  ),
});

const note = {
  name: 'note',
  payload: z.string(),
  lane: () => 'notes',
  send: () => new Promise(() => {}),
};

it('gives a user back what they saw, and gives another user none of it', async () => {
  await saveList();

  expect(await readList()).toEqual(['Tide Clock']);
  expect(await readList('imani')).toBeUndefined();
  expect(storedKeys()).toEqual([]);
});

it.each([
  ['cut off', (text) => text.slice(0, 40)],
  ['too big for Android to read', (text) => text + ' '.repeat(2_200_000)],
  ['from another release', (text) => JSON.stringify({ ...JSON.parse(text), buster: '0.9.0' })],
])('drops a saved list that is %s', async (_, spoil) => {
  await saveList();
  const [key] = storedKeys();
  stored.set(key, spoil(stored.get(key)));

  expect(await readList()).toBeUndefined();
  expect(storedKeys()).toEqual([]);
});

it('keeps neither a search nor a removed query', async () => {
  await saveList();

  await whileOpen(() => {
    queryClient.removeQueries({ queryKey: ['listings'] });
    return queryClient.fetchQuery({
      queryKey: ['chat'],
      queryFn: () => [],
      meta: { persist: false },
    });
  });

  expect(storedKeys()).toEqual([]);
});

it('keeps the first pages of a long list, and refreshes it from its start', async () => {
  await whileOpen(() => queryClient.setQueryData(['chat'], chatOf(10, 'Hi')));
  const queryFn = jest.fn(() => ({ items: [], nextCursor: null }));

  await whileOpen(async () => {
    expect(queryClient.getQueryData(['chat']).pages).toHaveLength(3);
    await new InfiniteQueryObserver(queryClient, {
      queryKey: ['chat'],
      queryFn,
      ...byCursor,
    }).refetch();
  });

  expect(queryFn.mock.calls[0][0].pageParam).toBe(byCursor.initialPageParam);
});

it('leaves the outbox room after twenty long chats, run after run', async () => {
  for (const run of [1, 2, 3, 4]) {
    await whileOpen(() => {
      for (let chat = 1; chat <= 20; chat += 1) {
        queryClient.setQueryData(['chat', run, chat], chatOf(10, 'あ'.repeat(2000)));
      }
    });
  }

  expect(storedBytes()).toBeLessThanOrEqual(2_000_000);
  expect((await whileOpen(() => queryClient.getQueryData(['chat', 4, 20]))).pages).toHaveLength(2);
});

it('gives way to the outbox on a full device, and says so when even that is not enough', async () => {
  await saveList();
  await outbox.open('noor', [note]);

  fillStorage();
  await outbox.add(note, 'one');
  expect(storedKeys('cache:')).toEqual([]);

  fillStorage();
  await expect(outbox.add(note, 'two')).rejects.toThrow('no room');
  expect(storedKeys('outbox:')).toHaveLength(1);
});

it('reads a list again when a change is reported during its first read', async () => {
  let onServer = 'before';
  const queryFn = () => new Promise((resolve) => setImmediate(resolve, onServer));

  await whileOpen(async () => {
    const stop = new QueryObserver(queryClient, { queryKey: ['myApps'], queryFn }).subscribe(
      () => {},
    );
    onServer = 'after';
    await refreshTopics('myApps');
    stop();

    expect(queryClient.getQueryData(['myApps'])).toBe('after');
  });
});

it('keeps a draft for its own user, kind and version, until it is cleared', async () => {
  const reply = { name: 'reply', version: 1, schema: z.string() };
  await openDrafts('noor');
  await saveDraft(reply, '7', 'One idea');

  await openDrafts('imani');
  expect(readDraft(reply, '7')).toBeUndefined();

  await openDrafts('noor');
  expect(readDraft(reply, '7')).toBe('One idea');
  expect(readDraft({ ...reply, version: 2 }, '7')).toBeUndefined();
  expect(readDraft({ ...reply, schema: z.number() }, '7')).toBeUndefined();

  await clearDraft(reply, '7');
  expect(storedKeys()).toEqual([]);
});
