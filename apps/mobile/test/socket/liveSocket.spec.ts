import { randomUUID } from 'node:crypto';
import { ApiError } from '@/api/ApiError';
import { backoffMs } from '@/platform/backoff';
import { LiveSocket } from '@/socket/LiveSocket';

/** A socket that says nothing unless the test makes it. */
class ScriptedSocket extends EventTarget {
  sent: object[] = [];
  isClosed = false;

  constructor(readonly token: string) {
    super();
  }

  send = (text: string) => this.sent.push(JSON.parse(text));
  close = () => (this.isClosed = true);
  emit = (type: string, detail = {}) => this.dispatchEvent(Object.assign(new Event(type), detail));
  say = (frame: object) => this.emit('message', { data: JSON.stringify(frame) });
  accept = () => this.emit('open') && this.say({ type: 'pong' });
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

const start = async () => {
  jest.useFakeTimers();
  const lines: ScriptedSocket[] = [];
  const session = {
    freshToken: jest.fn(async () => `token ${lines.length}`),
    replace: jest.fn(async (spent) => `in place of ${spent}`),
  };
  const connect = (token) => lines[lines.push(new ScriptedSocket(token)) - 1];
  const socket = new LiveSocket({ session, connect });
  socket.start();
  await pass();
  return { socket, lines, session };
};

const outgoing = { type: 'send', partnershipId: randomUUID(), clientId: randomUUID(), text: 'Hi' };
const echo = {
  ...outgoing,
  type: 'message',
  id: randomUUID(),
  senderId: randomUUID(),
  seq: 1,
  tag: null,
  quote: null,
  sentAt: '2027-01-07T10:00:00.000Z',
};

it('counts as open only once the server has answered', async () => {
  const { socket, lines } = await start();
  const onOpen = jest.fn();
  socket.onOpen(onOpen);

  lines[0].emit('open');
  expect(socket.send(outgoing)).toBe(false);
  lines[0].say({ type: 'pong' });
  lines[0].say({ type: 'pong' });

  expect(onOpen).toHaveBeenCalledTimes(1);
  expect(socket.send(outgoing)).toBe(true);
});

it('replaces a socket that stays open and silent, with a fresh token', async () => {
  const { lines } = await start();
  lines[0].accept();

  await pass(36_000);

  expect(lines[0].sent).toEqual([{ type: 'ping' }, { type: 'ping' }]);
  expect(lines[0].isClosed).toBe(true);
  expect(lines.map(({ token }) => token)).toEqual(['token 0', 'token 1']);
});

it('keeps a socket that answers its pings', async () => {
  const { lines } = await start();
  lines[0].accept();

  for (let round = 0; round < 5; round += 1) {
    await pass(26_000);
    lines[0].say({ type: 'pong' });
  }

  expect(lines).toHaveLength(1);
});

it('gives up on a handshake that never ends', async () => {
  const { lines } = await start();

  await pass(11_000);

  expect(lines.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

it('has a refused token replaced, even if the first refresh fails', async () => {
  const { lines, session } = await start();
  session.freshToken.mockResolvedValue('token 0');
  session.replace.mockRejectedValueOnce(ApiError.offline());

  lines[0].emit('close', { code: 4401 });
  await pass(2000);

  expect(lines[1].token).toBe('in place of token 0');
});

it('does not offer a refused token again when its backoff is cut short', async () => {
  const { socket, lines, session } = await start();
  session.freshToken.mockResolvedValue('token 0');

  lines[0].emit('close', { code: 4401 });
  socket.wake();
  await pass();

  expect(lines[1].token).toBe('in place of token 0');
});

it('backs off from a server that accepts each socket and then drops it', async () => {
  const { lines } = await start();

  for (let second = 0; second < 60; second += 1) {
    lines.at(-1).accept();
    lines.at(-1).emit('close', { code: 1012 });
    await pass(1000);
  }

  expect(lines.length).toBeLessThan(15);
});

it('waits longer after each failure, up to a cap, and never all alike', () => {
  const waits = (failures: number) => Array.from({ length: 50 }, () => backoffMs(failures));

  expect(Math.max(...waits(1))).toBeLessThan(Math.min(...waits(4)));
  expect(Math.max(...waits(5000))).toBeLessThanOrEqual(15_000);
  expect(new Set(waits(3)).size).toBeGreaterThan(1);
});

it('hears nothing from a replaced socket, and stays shut once stopped', async () => {
  const { socket, lines } = await start();
  const onFrame = jest.fn();
  socket.onFrame(onFrame);

  socket.reconnect();
  socket.reconnect();
  await pass();
  lines[0].accept();
  socket.stop();
  socket.reconnect();
  await pass(60_000);

  expect(onFrame).not.toHaveBeenCalled();
  expect(lines.map(({ isClosed }) => isClosed)).toEqual([true, true]);
});

it('passes on only frames that it can read', async () => {
  const { socket, lines } = await start();
  lines[0].accept();
  const onFrame = jest.fn();
  socket.onFrame(onFrame);

  lines[0].emit('message', { data: '{"type":' });
  lines[0].say({ type: 'from a newer server' });
  lines[0].say({ type: 'message', text: 'with no id' });
  lines[0].say(echo);

  expect(onFrame.mock.calls).toEqual([[echo]]);
});

describe('delivering a message', () => {
  const error = { type: 'error', clientId: outgoing.clientId, code: 'no', message: 'Not now.' };

  it.each([
    ['its echo', (line) => line.say(echo), echo],
    ['a refusal', (line) => line.say({ ...error, retryable: false }), 'refused'],
    ['a passing error', (line) => line.say({ ...error, retryable: true }), 'retryable'],
    ['a dropped socket', (line) => line.emit('close', { code: 1006 }), 'offline'],
    ['another’s echo alone', (line) => line.say({ ...echo, clientId: randomUUID() }), 'offline'],
  ])('ends rightly on %s', async (_, answer, expected) => {
    const { socket, lines } = await start();
    lines[0].accept();

    const outcome = socket.deliver(outgoing).catch(({ kind }) => kind);
    answer(lines[0]);
    await pass(10_000);

    expect(await outcome).toEqual(expected);
  });
});
