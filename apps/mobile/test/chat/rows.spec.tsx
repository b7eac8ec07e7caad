import { screen } from '@testing-library/react-native';
import { swapEventsOf } from '@/chat/swapEvents';
import { ThreadLine } from '@/chat/ThreadLine';
import { threadRowsOf } from '@/chat/threadRows';
import { excerptOf } from '@/components/organisms/chat/excerpt';
import { render } from '../support/render';

const at = (day: number, minute: number) => new Date(2027, 0, day, 12, minute).toISOString();

const message = (seq: number, senderId: string, sentAt: string) => ({
  id: `id ${seq}`,
  clientId: `client ${seq}`,
  text: `#${seq}`,
  tag: null,
  quote: null,
  seq,
  senderId,
  sentAt,
});

const unsent = (clientId: string, refusal = null) => ({
  id: clientId,
  queuedAt: Date.parse(at(1, 1)),
  refusal,
  payload: { clientId, text: clientId },
});

const event = (label: string, time: string) => ({ key: label, label, at: Date.parse(time) });

const rowsOf = (messages, { view, ...sources } = {}) =>
  threadRowsOf({
    view: { messages, isLatest: true, ...view },
    unsent: [],
    newTags: new Map(),
    events: [],
    myId: 'me',
    seenSeq: 0,
    isWritable: true,
    ...sources,
  });

const outline = (...given) =>
  rowsOf(...given)
    .map((row) => row.reason ?? row.text ?? row.label ?? row.delivery ?? row.type)
    .join(', ');

describe('a thread’s rows', () => {
  it('group one person’s messages until a pause, an event or a new day', () => {
    const times = [at(1, 0), at(1, 4), at(1, 10), at(1, 12), at(2, 0)];
    const messages = times.map((time, index) => message(index + 1, 'me', time));

    expect(outline(messages, { seenSeq: 3, events: [event('approved', at(1, 11))] })).toBe(
      'intro, day, #1, #2, Seen, #3, Seen, approved, #4, Sent, day, #5, Sent',
    );
  });

  it('put the unread line before the partner’s first unread message', () => {
    const messages = ['them', 'me', 'them'].map((sender, index) =>
      message(index + 1, sender, at(1, 0)),
    );

    expect(outline(messages, { unread: { afterSeq: 1, count: 1 } })).toBe(
      'intro, day, #1, stamp, #2, Sent, unread, #3, stamp',
    );
  });

  it('leave out what lies beyond a stretch of history', () => {
    const sources = {
      view: { hasOlder: true, hasNewer: true, isLatest: false },
      events: [event('before', at(1, 0)), event('after', at(3, 0))],
      unread: { afterSeq: 10, count: 90 },
      unsent: [unsent('waiting')],
    };

    expect(outline([message(50, 'them', at(2, 0))], sources)).toBe('#50, stamp');
  });

  it('show a message once while both its echo and its outbox entry exist', () => {
    const waiting = [unsent('client 1'), unsent('refused', { message: 'No.' }), unsent('next')];

    expect(outline([message(1, 'me', at(1, 0))], { unsent: waiting })).toBe(
      'intro, day, #1, Sent, refused, No., next, Sending',
    );
  });

  it('keep nothing of one message when they are reused for another', () => {
    const [first, second] = rowsOf([
      { ...message(1, 'them', at(1, 0)), tag: 'bug' },
      message(2, 'me', at(1, 0)),
    ]).filter(({ type }) => type === 'message');
    const setting = { partner: { id: 'them', displayName: 'Imani' } };
    render(<ThreadLine row={first} setting={setting} isSelected />);
    expect(screen.getByRole('checkbox', { name: 'Imani: #1' })).toBeChecked();

    screen.rerender(<ThreadLine row={second} setting={setting} isSelected={false} />);

    expect(screen.getByRole('checkbox', { name: 'You: #2' })).not.toBeChecked();
    expect(screen.queryByText('Bug', { includeHiddenElements: true })).toBeNull();
  });
});

it('words a swap’s events from the reader’s side, in order', () => {
  const swap = {
    status: 'completed',
    acceptedAt: at(1, 0),
    closedAt: at(15, 0),
    partner: { id: 'them', displayName: 'Imani Okoro' },
    myProgress: { obstacle: null },
    partnerProgress: { obstacle: { reportedAt: at(1, 5) } },
  };
  const proofs = [
    {
      id: 'c',
      testerId: 'me',
      dayNumber: 3,
      state: 'approved',
      autoApproved: true,
      submittedAt: at(3, 0),
      reviewedAt: at(5, 0),
    },
    {
      id: 'b',
      testerId: 'them',
      dayNumber: 2,
      state: 'rejected',
      submittedAt: at(2, 0),
      reviewedAt: at(2, 9),
    },
  ];

  expect(swapEventsOf(swap, proofs).map(({ label }) => label)).toEqual([
    'The swap started',
    'Imani couldn’t install your app',
    'Imani submitted day 2',
    'You rejected Imani’s day 2',
    'You submitted day 3',
    'Your day 3 approved itself',
    'All 14 days are done',
  ]);
});

it.each([
  ['Ærø café', ['aero', 'cafe'], '[Ærø] [café]'],
  ['A long way into this message comes the\nStraße', ['strasse'], '…message comes the [Straße]'],
  ['التَّطبيق رائع', ['التطبيق'], '[التَّطبيق] رائع'],
  ['😀😀 ウィジェット', ['じぇ'], '😀😀 ウィ[ジェ]ット'],
])('marks what a search found in %s', (text, words, marked) => {
  expect(
    excerptOf(text, words)
      .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
      .join(''),
  ).toBe(marked);
});
