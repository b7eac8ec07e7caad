import type { Conversation } from '@turnabout/shared';
import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '@/components/molecules';
import type { Thread } from './client/Thread';
import { chat } from './deviceChat';
import type { Unread } from './threadRows';

export const showMessage = async (thread: Thread, seq: number): Promise<boolean> => {
  const isShown = await thread.show(seq);
  if (!isShown) showToast({ message: 'That message couldn’t be loaded.', tone: 'warning' });
  return isShown;
};

const openAt = async (thread: Thread, askedSeq?: number, unreadSeq?: number) => {
  const { landing, messages } = thread.view.getState();
  const savedSeq = messages.at(-1)?.seq;
  // What is saved can stand in meanwhile, unless showing it would count unread messages as read.
  if (!landing && savedSeq && unreadSeq && savedSeq < unreadSeq) void thread.show();

  const isShown = await (askedSeq ? showMessage(thread, askedSeq) : thread.show(unreadSeq));
  if (!isShown && !thread.view.getState().landing) await thread.show();
};

/** What was unread when the screen opened. The saved count stands in until the server answers. */
const useUnreadAtOpening = (
  { readSeq, unreadCount }: Conversation,
  isSettled: boolean,
): Unread | undefined => {
  const now = { afterSeq: readSeq, count: unreadCount, isSettled };
  const [opening, setOpening] = useState(now);
  if (isSettled && !opening.isSettled) setOpening(now);
  return opening.count > 0 ? opening : undefined;
};

/** Opens a thread at the message asked for, or else at the first unread one, or else at its end. */
export const useThreadView = (
  conversation: Conversation,
  isSettled: boolean,
  askedSeq?: number,
) => {
  const [thread] = useState(() => chat.thread(conversation.partnershipId));
  const unread = useUnreadAtOpening(conversation, isSettled);
  const unreadSeq = askedSeq === undefined && unread ? unread.afterSeq + 1 : undefined;

  const catchUp = useEffectEvent(() => thread.follow(conversation));
  useLayoutEffect(() => {
    void catchUp();
    return thread.hold();
  }, [thread]);

  useLayoutEffect(() => void openAt(thread, askedSeq, unreadSeq), [thread, askedSeq, unreadSeq]);

  return { thread, unread, view: useStore(thread.view) };
};
