import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { ApiError } from '@/api/ApiError';
import { Outbox } from '@/offline/Outbox';
import { androidStorage, fillStorage, stored, storedKeys } from '../support/androidStorage';

const refusal = () => new ApiError('refused', { code: 'closed', message: 'This chat is closed.' });

let received: string[];
let answer: (text: string) => unknown;

const note = {
  name: 'note',
  payload: z.object({ to: z.string(), text: z.string() }),
  lane: ({ to }) => to,
  send: jest.fn(async ({ text }) => {
    await answer(text);
    received.push(text);
  }),
};
const receipt = { ...note, name: 'receipt', outlivesSignOut: true };
const action = { ...note, name: 'action', onRefused: jest.fn() };

const open = async (userId = 'noor', kinds = [note, receipt, action]) => {
  const outbox = new Outbox({ storage: androidStorage, now: Date.now, newId: randomUUID });
  await outbox.open(userId, kinds);
  return outbox;
};
const toImani = (text: string) => ({ to: 'imani', text });
const waiting = (outbox: Outbox) => outbox.entries.getState().map(({ payload }) => payload.text);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const failWith = (error: () => Error, only?: string) => {
  answer = (text) => (only && text !== only ? undefined : Promise.reject(error()));
};
const succeed = () => {
  answer = () => undefined;
};

beforeEach(() => {
  jest.useFakeTimers();
  received = [];
  succeed();
});

it('saves an entry before it shows it, and removes it once it is sent', async () => {
  const outbox = await open();
  const savedWhenShown: number[] = [];
  outbox.entries.subscribe(() => savedWhenShown.push(storedKeys().length));

  await outbox.add(note, toImani('one'));
  await pass();

  expect(savedWhenShown).toEqual([1, 0]);
  expect(received).toEqual(['one']);
});

it('neither shows nor sends an entry that it could not save', async () => {
  const outbox = await open();
  fillStorage();

  await expect(outbox.add(note, toImani('one'))).rejects.toThrow('full');

  expect(waiting(outbox)).toEqual([]);
  expect(note.send).not.toHaveBeenCalled();
});

it('gives entries of one instant their own ids, and keeps their order through a restart', async () => {
  failWith(ApiError.offline);
  const outbox = await open();
  const texts = Array.from({ length: 50 }, (_, index) => `message ${index}`);
  const ids = await Promise.all(texts.map((text) => outbox.add(note, toImani(text))));
  outbox.close();

  succeed();
  await open();
  await pass();

  expect(new Set(ids).size).toBe(50);
  expect(received).toEqual(texts);
});

it('has one send in flight per lane, while other lanes go on', async () => {
  answer = (text) => (text === 'slow' ? new Promise(() => {}) : undefined);
  const outbox = await open();

  await outbox.add(note, toImani('slow'));
  await outbox.add(note, toImani('behind'));
  await outbox.add(note, { to: 'tomas', text: 'elsewhere' });
  outbox.wake();
  await pass(60_000);

  expect(note.send.mock.calls.map(([{ text }]) => text)).toEqual(['slow', 'elsewhere']);
});

it.each([
  ['no connection', ApiError.offline],
  ['a server fault', ApiError.unexpected],
  ['an ended sign-in', ApiError.signedOut],
  ['an unknown error', () => new TypeError('broken')],
])('keeps the order through %s', async (_, error) => {
  failWith(error, 'one');
  const outbox = await open();
  await outbox.add(note, toImani('one'));
  await outbox.add(note, toImani('two'));
  await pass(60_000);
  expect(received).toEqual([]);

  succeed();
  await pass(15_000);

  expect(received).toEqual(['one', 'two']);
});

it('backs off, and tries at once when woken', async () => {
  failWith(ApiError.offline);
  const outbox = await open();
  await outbox.add(note, toImani('one'));
  await pass(60_000);
  expect(note.send.mock.calls.length).toBeLessThan(15);

  succeed();
  outbox.wake();
  await pass();

  expect(received).toEqual(['one']);
});

describe('a refusal', () => {
  beforeEach(() => failWith(refusal, 'one'));

  it('is set aside with its reason, also after a restart, and blocks nothing', async () => {
    const first = await open();
    const id = await first.add(note, toImani('one'));
    await first.add(note, toImani('two'));
    await pass();
    first.close();

    succeed();
    const outbox = await open();
    await pass(60_000);
    expect(received).toEqual(['two']);
    expect(outbox.entries.getState()[0].refusal.message).toBe('This chat is closed.');

    await outbox.retry(id);
    await pass();
    expect(received).toEqual(['two', 'one']);
  });

  it('can be discarded', async () => {
    const outbox = await open();
    const id = await outbox.add(note, toImani('one'));
    await pass();

    expect(await outbox.discard(id)).toBe(true);
    expect(storedKeys()).toEqual([]);
  });

  it('is reported once and dropped, for a kind that asks to be told', async () => {
    const outbox = await open();
    await outbox.add(action, toImani('one'));
    await pass(60_000);

    expect(action.onRefused.mock.calls).toEqual([
      [toImani('one'), { code: 'closed', message: 'This chat is closed.' }],
    ]);
    expect(storedKeys()).toEqual([]);
  });
});

describe('undo', () => {
  it('stops a held entry, and lets the next go when its own time is up', async () => {
    const outbox = await open();
    const id = await outbox.add(note, toImani('one'), { holdMs: 5000 });
    await pass(4000);
    await outbox.add(note, toImani('two'), { holdMs: 5000 });

    expect(await outbox.discard(id)).toBe(true);
    await pass(4999);
    expect(received).toEqual([]);
    await pass(1);
    expect(received).toEqual(['two']);
  });

  it('is too late once the entry is on its way', async () => {
    answer = () => new Promise(() => {});
    const outbox = await open();

    expect(await outbox.discard(await outbox.add(note, toImani('one')))).toBe(false);
  });
});

describe('two browser tabs', () => {
  it('lose nothing of each other’s', async () => {
    failWith(ApiError.offline);
    const [left, right] = [await open(), await open()];
    await left.add(note, toImani('one'));
    await pass(10);
    await right.add(note, toImani('two'));
    await right.reload();
    left.close();

    succeed();
    await pass(15_000);

    expect(received).toEqual(['one', 'two']);
  });

  it('do not send what the other has undone', async () => {
    const left = await open();
    const id = await left.add(note, toImani('one'), { holdMs: 5000 });
    const right = await open();

    await left.discard(id);
    await pass(5000);

    expect(note.send).not.toHaveBeenCalled();
    expect(waiting(right)).toEqual([]);
  });
});

it('keeps only a lasting kind through sign-out, and sends it for that user alone', async () => {
  failWith(ApiError.offline);
  const outbox = await open();
  await outbox.add(note, toImani('message'));
  await outbox.add(receipt, { to: 'store', text: 'paid' });
  await outbox.eraseForSignOut();

  succeed();
  await outbox.open('someone-else', [note, receipt]);
  await pass(60_000);
  expect(received).toEqual([]);

  await outbox.open('noor', [note, receipt]);
  await pass();
  expect(received).toEqual(['paid']);
});

it('passes over a saved entry that it cannot read', async () => {
  stored.set('outbox:noor:cut-off', '{"version":1,"id":');
  const outbox = await open();

  await outbox.add(note, toImani('one'));
  await pass();

  expect(received).toEqual(['one']);
});

it('refuses a kind that would not be sent after a restart', async () => {
  const outbox = await open('noor', []);

  await expect(outbox.add(note, toImani('one'))).rejects.toThrow('not opened with note');
});
