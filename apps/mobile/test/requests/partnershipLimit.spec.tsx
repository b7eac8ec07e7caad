import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { MAX_ACTIVE_PARTNERSHIPS } from '@turnabout/shared';
import {
  createDeveloper,
  findHeading,
  listApp,
  press,
  renderApp,
  sendRequest,
  type TestDeveloper,
} from '../support';

const createDeveloperAtLimit = async () => {
  const developer = await createDeveloper();
  const { id: recipientAppId } = await listApp(developer);
  for (let count = 0; count < MAX_ACTIVE_PARTNERSHIPS; count += 1) {
    const partner = await createDeveloper();
    const body = { requesterAppId: (await listApp(partner)).id, recipientAppId };
    await developer.api.acceptRequest({ params: await partner.api.sendRequest({ body }) });
  }
  return developer;
};

describe('a recipient at the limit of active partnerships', () => {
  let requester: TestDeveloper;
  let recipient: TestDeveloper;
  let requesterAppId: string;

  beforeAll(async () => {
    [requester, recipient] = await Promise.all([createDeveloper(), createDeveloperAtLimit()]);
    requesterAppId = (await sendRequest(requester, recipient)).myApp.id;
  });

  it('cannot accept in the request sheet', async () => {
    renderApp(`/apps/${requesterAppId}`, { as: recipient });
    await press('Accept');

    await screen.findByText(/You have 20 active partnerships/);
    expect(screen.getByRole('button', { name: 'Accept their request' })).toBeDisabled();
    expect(screen.queryByText(/Accept now/)).toBeNull();
  });

  it('cannot accept in Requests', async () => {
    renderApp('/requests', { as: recipient });

    await screen.findByText(/You have 20 active partnerships/);
    expect(screen.getByRole('button', { name: 'Accept Tide Clock' })).toBeDisabled();
    expect(screen.queryByText(/Accept now/)).toBeNull();
  });

  it('is shown as such on the outgoing request', async () => {
    renderApp('/requests?tab=outgoing', { as: requester });

    await waitFor(() =>
      expect(screen.getByText(/They have 20 active partnerships/)).toBeOnTheScreen(),
    );
  });

  it('sees the limit under the suggested partners', async () => {
    const secondApp = await listApp(recipient);
    renderApp(`/apps/${secondApp.id}/testers`, { as: recipient });

    await waitFor(() =>
      expect(screen.getByText(/You have 20 active partnerships/)).toBeOnTheScreen(),
    );
  });
});

describe('a request whose sender drops below the limit', () => {
  let leavePartnership: () => Promise<unknown>;
  const getAcceptButton = () => screen.getByRole('button', { name: 'Accept Tide Clock' });

  beforeEach(async () => {
    const [requester, recipient] = await Promise.all([createDeveloperAtLimit(), createDeveloper()]);
    await sendRequest(requester, recipient);
    const { items } = await requester.api.listPartnerships({ query: { status: 'active' } });
    leavePartnership = () =>
      requester.api.leavePartnership({ params: { id: items[0].id }, body: {} });
    renderApp('/requests', { as: recipient });
    await screen.findByRole('button', { name: 'Accept Tide Clock', disabled: true });
  });

  afterEach(() => focusManager.setFocused(undefined));

  it('can be accepted without leaving Requests', async () => {
    await leavePartnership();

    await waitFor(() => expect(getAcceptButton()).toBeEnabled());
  });

  it('can be accepted on returning to Requests', async () => {
    // Pauses polling, so that only the refetch on navigation can enable the button.
    focusManager.setFocused(false);
    await press(/Inbox/, 'tab');
    await findHeading('Inbox');

    await leavePartnership();
    await press(/Requests/, 'tab');

    await waitFor(() => expect(getAcceptButton()).toBeEnabled());
  });
});
