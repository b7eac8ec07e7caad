import { screen, waitFor } from '@testing-library/react-native';
import { appendFileSync } from 'node:fs';
import * as parts from '@/components/organisms/chat';
import { queryClient } from '@/offline';
import { fill, renderApp } from '../support';
import { findMessage, startChat } from './support';

jest.mock('@/components/organisms/chat', () =>
  Object.fromEntries(
    Object.entries(jest.requireActual('@/components/organisms/chat')).map(([name, part]) => [
      name,
      jest.fn(part),
    ]),
  ),
);

// A new minute would render every row that shows a relative time.
jest.mock('@/time/useNow', () => {
  const { useState } = jest.requireActual('react');
  const { serverNow } = jest.requireActual('@/time/serverClock');
  return { useNow: () => useState(new Date(serverNow()))[0] };
});

const ROWS = [
  'ChatIntro',
  'DayDivider',
  'SwapEventLine',
  'UnreadLine',
  'MessageFrame',
  'StampLine',
];

/** The rows drawn since the mocks were cleared. The benchmark reads the count from a file. */
const otherRowsDrawn = (measure: string, isExpected = (_props) => false) => {
  const drawn = ROWS.flatMap((name) =>
    parts[name].mock.calls.filter(([props]) => !isExpected(props)).map(() => name),
  );
  const file = process.env.RENDER_COUNTS_FILE;
  if (file) appendFileSync(file, `${measure}\t${drawn.length}\n`);
  return drawn;
};

const untilRead = ({ me }) =>
  waitFor(async () => expect((await me.api.getInbox({ query: {} })).totalUnread).toBe(0));

const openThread = async () => {
  const chat = await startChat();
  for (const text of ['One', 'Two']) await chat.partner.say(text);
  renderApp(chat.route, { as: chat.me });
  await screen.findByText('The swap started');
  await untilRead(chat);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(parts.MessageFrame).toHaveBeenCalled();
  ROWS.forEach((name) => parts[name].mockClear());
  return chat;
};

it('draws no row for a typed letter', async () => {
  await openThread();

  await fill('Message', 'H');
  await screen.findByDisplayValue('H');

  expect(otherRowsDrawn('for a keystroke')).toEqual([]);
});

it('draws only the new bubble and its time when a message arrives', async () => {
  const chat = await openThread();

  const { sentAt } = await chat.partner.say('Three');
  await findMessage('Imani Okoro: Three');
  await untilRead(chat);

  const isNew = ({ label, at }) => label === 'Imani Okoro: Three' || at === Date.parse(sentAt);
  expect(otherRowsDrawn('for a new message', isNew)).toEqual([]);
});

it('draws only one conversation of the inbox when a message arrives', async () => {
  const { me, partner } = await startChat();
  await startChat('Luka Bell', me);
  renderApp('/inbox', { as: me });
  await partner.say('One');
  await screen.findByText('One');
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));

  parts.ConversationRow.mockClear();

  await partner.say('Two');
  await screen.findByLabelText('2 unread');

  const renderedNames = parts.ConversationRow.mock.calls.map(
    ([{ conversation }]) => conversation.partner.displayName,
  );
  expect(new Set(renderedNames)).toEqual(new Set(['Imani Okoro']));
});
