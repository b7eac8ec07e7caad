import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { WebSocket } from 'ws';
import { createDeveloper, startSwap, type TestDeveloper } from '../support';

const sockets: WebSocket[] = [];
afterEach(() => sockets.splice(0).forEach((socket) => socket.terminate()));

/** A swap whose partner is connected from outside the phone. */
export const startChat = async (name = 'Imani Okoro', given?: TestDeveloper) => {
  const [me, partner] = await Promise.all([given ?? createDeveloper(), createDeveloper(name)]);
  const { id } = await startSwap(me, partner);
  const socket = new WebSocket(
    `${process.env.EXPO_PUBLIC_SERVER_URL}/ws?token=${partner.tokens.accessToken}`,
  );
  sockets.push(socket);
  await once(socket, 'open');
  const send = (frame: object) => socket.send(JSON.stringify({ partnershipId: id, ...frame }));

  const say = async (text: string, fields = {}) => {
    const clientId = randomUUID();
    send({ type: 'send', clientId, text, ...fields });
    for await (const [data] of on(socket, 'message')) {
      const frame = JSON.parse(String(data));
      if (frame.clientId === clientId) return frame;
    }
  };
  return { id, me, route: `/chat/${id}`, partner: { ...partner, send, say } };
};

/** Each as "Imani Okoro: Hello". The list reuses its rows, so their order here means nothing. */
export const findMessage = (label: string) => screen.findByLabelText(label);

export const holdMessage = async (label: string) => {
  await findMessage(label);
  await waitFor(() => getByGestureTestId(`hold ${label}`));
  act(() => fireGestureHandler(getByGestureTestId(`hold ${label}`)));
};
