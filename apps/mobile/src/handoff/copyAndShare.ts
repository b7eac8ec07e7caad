import { setStringAsync } from 'expo-clipboard';
import { showToast } from '@/components/molecules';
import { openShareSheet } from '@/platform/otherApps';

/** Tells the user how it went, and resolves with whether it worked. */
export const copyText = async (text: string, doneMessage = 'Copied.'): Promise<boolean> => {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(
    isCopied
      ? { message: doneMessage, tone: 'good' }
      : { message: 'That couldn’t be copied. Try again.', tone: 'danger' },
  );
  return isCopied;
};

export const shareText = async (text: string): Promise<void> => {
  await openShareSheet(text).catch(() => copyText(text, 'Copied. Paste it wherever you like.'));
};
