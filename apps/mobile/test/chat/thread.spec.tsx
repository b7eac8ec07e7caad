import { act, screen, waitFor, within } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import {
  currentRoute,
  fill,
  fillStorage,
  findHeading,
  network,
  press,
  renderApp,
  restartApp,
  setAppState,
  stored,
  storedKeys,
} from '../support';
import { findMessage, holdMessage, startChat } from './support';

const typed = () => screen.getByLabelText('Message').props.value;
const messagesIn = async ({ id, partner }) =>
  (await partner.api.listMessages({ params: { id }, query: {} })).items;
const unreadOf = async ({ me }) => (await me.api.getInbox({ query: {} })).totalUnread;

describe('writing', () => {
  it('sends each message under its own id, then shows Sent and Seen', async () => {
    const chat = await startChat();
    renderApp(chat.route, { as: chat.me });

    await press('Ask what to test');
    await press('Send');
    await press('Add a tag');
    await press('Bug', 'radio');
    await fill('Message', '  It crashes  ');
    await press('Send');

    await waitFor(async () => expect(await messagesIn(chat)).toHaveLength(2));
    const [second, first] = await messagesIn(chat);
    expect(first).toMatchObject({ text: expect.stringContaining('Tide Clock'), tag: null });
    expect(second).toMatchObject({ text: 'It crashes', tag: 'bug' });
    expect(first.clientId).not.toBe(second.clientId);
    expect(typed()).toBe('');
    await screen.findByText(/ · Sent$/);

    chat.partner.send({ type: 'read' });
    await screen.findByText(/ · Seen$/);
  });

  it('counts near the limit, and says why a longer message cannot go', async () => {
    const { me, route } = await startChat();
    renderApp(route, { as: me });

    await fill('Message', '😀'.repeat(2000));
    await screen.findByText('2000/2000');
    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

    await fill('Message', '😀'.repeat(2003));
    await screen.findByText(/^Too long by 3\./);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a draft and its quote through a restart, and shows it in the inbox', async () => {
    const chat = await startChat();
    const original = await chat.partner.say('Does it sync?');
    renderApp(chat.route, { as: chat.me });
    await holdMessage('Imani Okoro: Does it sync?');
    await press('Reply');
    await fill('Message', 'Only on Wi-Fi');
    await waitFor(async () => expect(await unreadOf(chat)).toBe(0));

    await restartApp('/inbox');
    await press(/Draft: Only on Wi-Fi/, 'link');
    await press('Send');

    await waitFor(async () =>
      expect((await messagesIn(chat))[0]).toMatchObject({
        text: 'Only on Wi-Fi',
        quote: { id: original.id },
      }),
    );
  });

  it('leaves the words in the composer when the device has no room for them', async () => {
    const { me, route } = await startChat();
    renderApp(route, { as: me });
    await screen.findByText('The swap started');
    await fill('Message', 'Hello');
    storedKeys('cache:').forEach((key) => stored.delete(key));
    fillStorage();

    await press('Send');

    await screen.findByText(/no room to save/);
    expect(typed()).toBe('Hello');
  });

  it('says why a message was refused, and keeps it until it is retried or discarded', async () => {
    const chat = await startChat();

    renderApp(chat.route, { as: chat.me });
    await screen.findByText('The swap started');
    network.goOffline();
    for (const text of ['Keep me', 'Drop me']) {
      await fill('Message', text);
      await press('Send');
    }
    await chat.partner.api.leavePartnership({ params: { id: chat.id }, body: {} });
    network.goOnline();
    const refusals = () => screen.queryAllByText(/^Not sent\. This partnership has ended/);
    await waitFor(() => expect(refusals()).toHaveLength(2));

    network.goOffline();
    await press('Retry: Keep me');
    await press('Discard: Drop me');
    await screen.findByText(/Sending/);
    await waitFor(() => expect(refusals()).toHaveLength(0));

    network.goOnline();
    await waitFor(() => expect(refusals()).toHaveLength(1));
    expect(storedKeys('outbox:')).toHaveLength(1);
    expect(await messagesIn(chat)).toEqual([]);
  });

  it('keeps the composer and the messages above the keyboard', async () => {
    const { me, route } = await startChat();
    renderApp(route, { as: me });
    await screen.findByText('The swap started');

    let holder = screen.getByLabelText('Message');
    while (holder && !holder.props.offset) holder = holder.parent;
    expect(holder.props.offset).toEqual({ opened: expect.any(Number) });
    expect(screen.getByTestId('thread').props).toMatchObject({
      offset: holder.props.offset.opened,
      keyboardShouldPersistTaps: 'handled',
    });
  });
});

describe('reading', () => {
  it('reads nothing while the app is in the background', async () => {
    const chat = await startChat();
    await chat.partner.say('Hello');
    renderApp(chat.route, { as: chat.me });
    await waitFor(async () => expect(await unreadOf(chat)).toBe(0));
    setAppState('background');

    await chat.partner.say('Are you there?');
    await findMessage('Imani Okoro: Are you there?');
    // The sign lapses well after the list has reported the message as shown.
    chat.partner.send({ type: 'typing' });
    await screen.findByText('typing…');
    await waitFor(() => expect(screen.queryByText('typing…')).not.toBeOnTheScreen());
    expect(await unreadOf(chat)).toBe(1);

    setAppState('active');
    await waitFor(async () => expect(await unreadOf(chat)).toBe(0));
  });

  it('links only web addresses, and names a foreign host first', async () => {
    const { me, route, partner } = await startChat();
    await partner.say(
      'com.fernlog.app <b>javascript:alert(1)</b> ftp://x.example (https://bugs.example/7).',
    );
    renderApp(route, { as: me });

    expect(within(await screen.findByTestId('message')).getAllByRole('link')).toHaveLength(1);
    await press('https://bugs.example/7', 'link');

    await screen.findByText('bugs.example');
  });

  it('shows the swap’s events, which are not unread, and why it is read-only', async () => {
    const chat = await startChat();
    renderApp(chat.route, { as: chat.me });
    await fill('Message', 'Half a thought');

    await chat.partner.api.leavePartnership({ params: { id: chat.id }, body: {} });

    await screen.findByText('This partnership has ended, so its chat is read-only.');
    await press('Copy my draft');
    await waitFor(async () => expect(await getStringAsync()).toBe('Half a thought'));
    expect(await unreadOf(chat)).toBe(0);
    await press('Imani left the partnership', 'link');
    await waitFor(() => expect(currentRoute()).toBe(`/partnerships/${chat.id}`));
  });
});

describe('selecting', () => {
  it('ends on Back, and only the next Back leaves the chat', async () => {
    const { me, route, partner } = await startChat();
    await partner.say('One');
    jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    renderApp(route, { as: me });
    await holdMessage('Imani Okoro: One');
    await findHeading('1 selected');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await findHeading('Imani Okoro');
    expect(currentRoute()).toBe(route);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await waitFor(() => expect(currentRoute()).not.toBe(route));
  });

  it('tags a partner’s message at once, offline too', async () => {
    const chat = await startChat();
    await chat.partner.say('Add a widget');
    renderApp(chat.route, { as: chat.me });
    await holdMessage('Imani Okoro: Add a widget');
    network.goOffline();

    await press('Tag');
    await press(/^Idea/, 'radio');

    await screen.findByLabelText('Message');
    await within(screen.getByTestId('message')).findByText('Idea');
    network.goOnline();
    await waitFor(async () => expect(await messagesIn(chat)).toMatchObject([{ tag: 'idea' }]));
  });
});
