import { waitFor } from '@testing-library/react-native';
import { socket } from '@/socket';
import { picture } from '../evidence/gallery';
import { createDeveloper, renderApp, startSwap } from '../support';

export const sendEvidence = (tester, id: string) =>
  tester.api.submitEvidence({ params: { id }, body: {}, files: [picture()] });

export const partners = async () => {
  const [me, bo] = await Promise.all([createDeveloper(), createDeveloper('Bo')]);
  const { id } = await startSwap(me, bo);
  const { items } = await me.api.listNotifications({ query: {} });
  await me.api.markNotificationsSeen({ body: { ids: items.map((item) => item.id) } });
  return { me, bo, id, nudge: () => bo.api.nudgePartner({ params: { id } }) };
};

export const untilConnected = () => waitFor(() => expect(socket.send({ type: 'ping' })).toBe(true));

export const openApp = (url: string, as) => {
  renderApp(url, { as });
  return untilConnected();
};

export const unseenOf = async ({ api }) =>
  (await api.listNotifications({ query: { only: 'unseen' } })).items.map(({ type }) => type);
