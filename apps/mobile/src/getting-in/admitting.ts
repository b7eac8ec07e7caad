import { countOf, type Partnership, playEmailList, sortPlayEmails } from '@turnabout/shared';
import { api, messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { copyText } from '@/handoff';
import { refreshTopics } from '@/offline';

export const copyPlayEmails = (addresses: string[]): Promise<boolean> => {
  const { usable, heldBack } = sortPlayEmails(addresses);
  const rest = heldBack.length > 0 ? ` Type in ${heldBack.join(', ')} yourself.` : '';
  return copyText(playEmailList(usable), `${countOf(usable.length, 'email')} copied.${rest}`);
};

export const copyEmails = (swaps: Partnership[]): Promise<boolean> =>
  copyPlayEmails(swaps.flatMap(({ partnerProgress }) => partnerProgress.playEmail ?? []));

export const markAdded = async (swaps: Partnership[]): Promise<void> => {
  try {
    await api.markTestersAdded({ body: { partnershipIds: swaps.map(({ id }) => id) } });
    await refreshTopics('partnerships');
    showToast({ message: `${countOf(swaps.length, 'tester')} can now opt in.`, tone: 'good' });
  } catch (error) {
    showToast({ message: messageOf(error), tone: 'danger' });
  }
};
