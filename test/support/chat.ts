import { randomUUID } from 'node:crypto';
import { activeSwap } from './swaps';

/** A member's open socket, with shorthand for one conversation. */
export async function joinChat(developer, partnershipId: string) {
  const socket = await developer.connect();

  /** Sends without waiting, and gives the clientId. */
  const write = (text: unknown, fields = {}) => {
    const frame = { type: 'send', partnershipId, clientId: randomUUID(), text, ...fields };
    socket.send(frame);
    return frame.clientId;
  };
  const answer = (type: string, id: string) => socket.next(type, ({ clientId }) => clientId === id);

  return {
    ...developer,
    socket,
    write,
    /** Resolves to the echo. */
    say: (text: string, fields?: object) => answer('message', write(text, fields)),
    /** Resolves to the last echo. */
    sayAll: (texts: string[]) => answer('message', texts.map((text) => write(text)).at(-1)),
    /** Resolves to the error frame. */
    failToSay: (text: unknown, fields?: object) => answer('error', write(text, fields)),
    async read(upToSeq?: number) {
      socket.send({ type: 'read', partnershipId, upToSeq });
      await socket.roundTrip();
    },
    conversation: async () =>
      (await developer.get(`/partnerships/${partnershipId}/conversation`)).body,
    history: async (query = '') =>
      (await developer.get(`/partnerships/${partnershipId}/messages?${query}`)).body,
  };
}

/** An active swap with both members connected. Ada asked, and Ben accepted. */
export async function openChat(server, given?: object) {
  const swap = await activeSwap(server, given);
  return {
    ...swap,
    ada: await joinChat(swap.requester, swap.id),
    ben: await joinChat(swap.recipient, swap.id),
  };
}

/** "Message 1" to "Message 50", say. */
export const numbered = (count: number, word = 'Message') =>
  Array.from({ length: count }, (_, index) => `${word} ${index + 1}`);

export const textsOf = ({ items }) => items.map(({ text }) => text);
