import { screen, waitFor } from '@testing-library/react-native';
import { MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';
import {
  createDeveloper,
  fill,
  findHeading,
  listApp,
  network,
  press,
  renderApp,
  sendRequest,
  storedKeys,
} from '../support';

const requestsOf = async (developer) => (await developer.api.listPartnerships({ query: {} })).items;

const openSheet = async (fields = {}) => {
  const [me, imani] = await Promise.all([createDeveloper(), createDeveloper('Imani Okoro')]);
  const [mine, theirs] = await Promise.all([
    listApp(me),
    listApp(imani, { name: 'Tide Clock', ...fields }),
  ]);
  renderApp(`/apps/${theirs.id}`, { as: me });
  await press('Request partnership');
  await screen.findByRole('radio', { name: /Fernlog/, checked: true });
  return { me, imani, mine, theirs };
};

describe('the request sheet', () => {
  it('shows what a tester needs, refuses a long note, and keeps the note when closed', async () => {
    const { me } = await openSheet({ needs: { minAndroid: 13, costsMoney: true } });
    expect(screen.getByText('Android 13+ · Costs money')).toBeOnTheScreen();

    await fill('Note (optional)', 'a'.repeat(201));
    await press('Send request');
    await screen.findByText(/Too long by 1/);
    await fill('Note (optional)', ' I test on a Pixel. ');
    await press('Close');
    await press('Request partnership');
    await press('Send request');

    await screen.findByText(/Waiting for their answer/);
    expect(await requestsOf(me)).toMatchObject([{ note: 'I test on a Pixel.' }]);
  });

  it('makes one request although the first reply is lost', async () => {
    const { me } = await openSheet();
    network.loseNextReply(/POST \/partnerships/);
    await press('Send request');

    const sends = () => network.calls.filter((call) => call === 'POST /partnerships');
    await waitFor(() => expect(sends()).toHaveLength(2));
    await screen.findByText(/Waiting for their answer/);
    expect(await requestsOf(me)).toHaveLength(1);
  });

  it('offers Accept when their request crossed mine while I was offline', async () => {
    const { me, imani, mine, theirs } = await openSheet();
    network.goOffline();
    await press('Send request');
    await screen.findByText(/Waiting to send/);
    await imani.api.sendRequest({ body: { requesterAppId: theirs.id, recipientAppId: mine.id } });
    network.goOnline();

    await screen.findByText(/Accept their request instead/);
    await press('Accept');
    await screen.findByText(/Accept now and day 1 ends at/);
    await press('Accept their request');
    await screen.findByText('You and Imani Okoro are partners');
    expect(await requestsOf(me)).toMatchObject([{ status: 'active' }]);
  });

  it('never sends a request that was cancelled while it waited', async () => {
    const { me } = await openSheet();
    network.goOffline();
    await press('Send request');
    await press('Cancel request');
    await press('Request partnership');
    await fill('Note (optional)', 'Second thoughts');
    await press('Send request');
    network.goOnline();

    await screen.findByText(/Waiting for their answer/);
    expect(await requestsOf(me)).toMatchObject([{ status: 'pending', note: 'Second thoughts' }]);
  });

  it('says when they already test my app, and when they are full', async () => {
    const [me, imani] = await Promise.all([createDeveloper(), createDeveloper('Imani Okoro')]);
    const [first, second] = await Promise.all([listApp(imani), listApp(imani)]);
    const others = Array.from({ length: MAX_ACTIVE_PARTNERSHIPS - 1 }, () => createDeveloper());
    for (const asker of [me, ...(await Promise.all(others))]) {
      const body = { requesterAppId: (await listApp(asker)).id, recipientAppId: first.id };
      await imani.api.acceptRequest({ params: await asker.api.sendRequest({ body }) });
    }
    renderApp(`/apps/${second.id}`, { as: me });
    await press('Request partnership');

    await waitFor(() => expect(screen.getByText(/They already test this app/)).toBeOnTheScreen());
    expect(screen.getByText(/They have 20 active partnerships/)).toBeOnTheScreen();
  });
});

describe('Requests', () => {
  it('takes back a decline that is still waiting', async () => {
    const [me, imani] = await Promise.all([createDeveloper(), createDeveloper('Imani Okoro')]);
    await sendRequest(imani, me);
    renderApp('/requests', { as: me });
    await screen.findByRole('tab', { name: 'Incoming · 1' });

    network.goOffline();
    await press('Decline Tide Clock');
    await screen.findByRole('tab', { name: 'Incoming' });
    await screen.findByText(/Offline\./);
    await press('Undo');
    await press('Accept Tide Clock');
    network.goOnline();

    await screen.findByText('Accepted');
    expect(await requestsOf(me)).toMatchObject([{ status: 'active' }]);
  });

  it('discards a refused accept once the same apps have a new request', async () => {
    const [me, imani] = await Promise.all([createDeveloper(), createDeveloper('Imani Okoro')]);
    const { id, myApp, partnerApp } = await sendRequest(imani, me);
    renderApp('/requests', { as: me });
    await screen.findByRole('tab', { name: 'Incoming · 1' });
    network.goOffline();
    await press('Accept Tide Clock');
    await imani.api.cancelRequest({ params: { id } });
    network.goOnline();
    await screen.findByRole('button', { name: 'OK' });

    await imani.api.sendRequest({
      body: { requesterAppId: myApp.id, recipientAppId: partnerApp.id },
    });

    await screen.findByRole('button', { name: 'Accept Tide Clock' });
    await waitFor(() => expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen());
    await waitFor(() => expect(storedKeys('outbox:')).toEqual([]));
  });

  it('tells of a decline as it happens, and lets me ask again', async () => {
    const [me, imani] = await Promise.all([createDeveloper(), createDeveloper('Imani Okoro')]);
    const { id } = await sendRequest(me, imani);
    renderApp('/requests?tab=outgoing', { as: me });
    await screen.findByText('Asked to test');

    await imani.api.declineRequest({ params: { id } });
    await screen.findByText('Declined');
    await press(/Ask again/);
    await findHeading('Request partnership');
    await press('Send request');

    await screen.findByRole('button', { name: /Cancel request/ });
    expect(screen.queryByText('Declined')).toBeNull();
    expect(await requestsOf(me)).toMatchObject([{ status: 'pending' }, { status: 'declined' }]);
  });
});
