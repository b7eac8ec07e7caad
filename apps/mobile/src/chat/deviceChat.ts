import { messageSchema } from '@turnabout/shared';
import type { z } from 'zod';
import { api } from '@/api';
import { showToast } from '@/components/molecules';
import { queryClient, type OutboxKind } from '@/offline';
import { socket } from '@/socket';
import { ChatClient } from './client/ChatClient';

export const chat = new ChatClient({ api, socket, cache: queryClient });

const newTagSchema = messageSchema.pick({ id: true, partnershipId: true, tag: true });
export type NewTag = z.output<typeof newTagSchema>;

export const queuedTag: OutboxKind<NewTag> = {
  name: 'tag',
  payload: newTagSchema,
  lane: () => 'tags',
  send: async ({ id, partnershipId, tag }) => {
    const thread = chat.thread(partnershipId);
    await thread.retag(await api.tagMessage({ params: { id }, body: { tag } }));
  },
  onRefused: (_, { message }) =>
    showToast({ title: 'The tag wasn’t changed', message, tone: 'warning' }),
};
