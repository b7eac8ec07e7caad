import { countOf, type Partnership } from '@turnabout/shared';
import { api, messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { copyText } from '@/handoff';
import { refreshTopics } from '@/offline';

/** Joined by commas, which is how the Play Console takes a pasted list. */
export const copyEmails = (swaps: Partnership[]): Promise<boolean> => {
  const emails = new Set(swaps.flatMap(({ partnerProgress }) => partnerProgress.playEmail ?? []));
  return copyText([...emails].join(', '), `${countOf(emails.size, 'email')} copied.`);
};

export const markAdded = async (swaps: Partnership[]): Promise<void> => {
  try {
    await api.markTestersAdded({ body: { partnershipIds: swaps.map(({ id }) => id) } });
    await refreshTopics('partnerships');
    showToast({ message: `${countOf(swaps.length, 'tester')} can now opt in.`, tone: 'good' });
  } catch (error) {
    showToast({ message: messageOf(error), tone: 'danger' });
  }
};
