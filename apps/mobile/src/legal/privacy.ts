import type { ArticleText } from '@/components/organisms/legal';
import { icons } from '@/theme';

export const PRIVACY_NOTICE: ArticleText = {
  inShort: [
    { icon: icons.eyeOff, text: 'No ads, no trackers, and nothing is sold.' },
    { icon: icons.lock, text: 'No developer but your partner sees your chat or screenshots.' },
    { icon: icons.trash, text: 'You can delete your account at any time.' },
  ],
  sections: [
    {
      title: 'What Turnabout keeps, and why',
      passages: [
        [
          'Your email address or phone number, to sign you in. An email address also gets news of your swaps that you missed, unless you switch that off.',
          'Your profile, apps, requests, screenshots, notes, reviews and messages, to run your swaps. Location and other hidden details are removed from each picture.',
          'Your Play email, if you give it, and the labels you give outside testers.',
          'Your notification choices and token, whom you block, your reports, and the day you were last active.',
          'The amount, date and store reference of each Boost. Card details never reach Turnabout.',
          'A scrambled form of your network address, for an hour after you ask for a code, to limit abuse. Logs note which account made a call, never what it said.',
        ],
      ],
    },
    {
      title: 'Who sees it',
      passages: [
        [
          'Any signed-in developer: your name, bio, listed apps and record, and roughly when you were last active.',
          'Your partner in a swap: its evidence and chat, including when you read or type, and your Play email if you share it. Never your sign-in address.',
          'The operator, who can reach everything on the server and reads a swap when it is reported. Chats are not end-to-end encrypted.',
          'The companies that host the server and carry its mail and text messages for the operator.',
        ],
        'Joining a partner’s test happens on Google Play, under Google’s own terms. The owner of a Google Group can see the address you join with.',
      ],
    },
    {
      title: 'On your device',
      passages: [
        'The app keeps your sign-in, drafts and a copy of what you last saw, so that it works offline. Signing out clears them. It reads only the pictures you pick.',
      ],
    },
    {
      title: 'When you delete your account',
      passages: [
        'Your data is kept until then. Deleting erases your name, bio, addresses, apps, screenshots, notes and the text of your messages at once. These stay, with no name or address attached:',
        [
          'The dates and day results of past swaps, and what your partners wrote and sent.',
          'Boost purchase records.',
          'Reports by you or about you. Each keeps its reason, and the package name and day results from when it was made.',
        ],
        'A backup made earlier holds your data until the operator removes that backup.',
      ],
    },
    {
      title: 'Your choices',
      passages: [
        'Change your profile and notifications in Settings. For a copy of your data, or any other request, write to the operator.',
      ],
    },
  ],
};
