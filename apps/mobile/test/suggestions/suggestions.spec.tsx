import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { queryClient } from '@/offline';
import { suggestionsQuery } from '@/suggestions/queries';
import { createDeveloper, findHeading, listApp, network, press, renderApp } from '../support';

it('reports a result for each of the requests sent together', async () => {
  const me = await createDeveloper();
  const mine = await listApp(me);
  for (const name of ['Imani', 'Dewi'])
    await listApp(await createDeveloper(name), { name: randomUUID() });
  renderApp(`/apps/${mine.id}/testers`, { as: me });

  const [first, second] = await screen.findAllByRole('checkbox', { checked: false });
  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  network.goOffline();
  fireEvent.press(first);
  fireEvent.press(second);
  expect(screen.getByText(/2 apps to open every day/)).toBeOnTheScreen();
  await press('Send 2 requests');
  await findHeading('0 of 2 requests sent');

  // The same request leaves from another of my devices meanwhile.
  const [taken] = queryClient.getQueryData(suggestionsQuery(mine.id).queryKey).pages[0].items;
  await me.api.sendRequest({ body: { requesterAppId: mine.id, recipientAppId: taken.id } });
  network.goOnline();

  await findHeading('1 of 2 requests sent');
  const [refused, sent] = screen.getAllByTestId('result');
  expect(refused).toHaveTextContent(/Not sent.*You have already asked for this swap/);
  expect(sent).toHaveTextContent(/Sent$/);
});
