import { z } from 'zod';
import { create } from 'zustand';
import { showToast } from '@/components/molecules';
import { openInOtherApp } from '@/platform/otherApps';
import { copyText } from './copyAndShare';

const FAMILIAR_ORIGINS = ['https://play.google.com', 'https://groups.google.com'];

const webLink = z.url({ protocol: /^https?$/ }).transform((link) => new URL(link));

/** The link that `LinkSheet` asks about. It outlasts the question, while the sheet slides away. */
export const useLinkQuestion = create<{ isAsking: boolean; url?: URL }>(() => ({
  isAsking: false,
}));

const offerCopy = (link: string) =>
  showToast({
    message: 'This link couldn’t be opened.',
    tone: 'warning',
    action: { label: 'Copy', onPress: () => copyText(link, 'Link copied.') },
  });

export const follow = ({ href }: URL): void => {
  openInOtherApp(href).catch(() => offerCopy(href));
};

/** Opens a web link. Unless it is Google Play's or Google Groups', the user sees its host first. */
export const openLink = (link: string): void => {
  const url = webLink.safeParse(link).data;
  if (!url) offerCopy(link);
  else if (FAMILIAR_ORIGINS.includes(url.origin)) follow(url);
  else useLinkQuestion.setState({ isAsking: true, url });
};
