import { optInLinkFor } from '@turnabout/shared';
import { APP_KEYS, type AppKey, APPS, packageNameOf } from '../cast/apps';
import { GUEST, type Handle, HANDLES, PEOPLE } from '../cast/people';
import { drawIcon } from '../drawing/icon';
import type { Ledger } from '../ledger';
import type { Props } from './props';
import { at, type Scene } from './scene';

const MARK = 'Sample developer.';
const GUEST_MARK = 'Sample account, which answers only when someone signs in to it.';

async function signUp(props: Props, ledger: Ledger, handle: Handle): Promise<void> {
  const isGuest = handle === GUEST;
  const { id } = await props.actor(handle).api.updateMe({
    body: {
      displayName: PEOPLE[handle].name,
      bio: `${isGuest ? GUEST_MARK : MARK} ${PEOPLE[handle].bio}`,
      playEmail: `${handle}.play@example.com`,
      notifyPrefs: { requests: isGuest, evidence: isGuest, chat: isGuest },
      mailDigest: false,
    },
  });
  await ledger.write(`user:${handle}`, id);
}

async function list(props: Props, key: AppKey): Promise<void> {
  const app = APPS[key];
  const { name, category, description, instructions, needs } = app;
  const { api } = props.ownerOf(key);
  const packageName = packageNameOf(key);
  const { id } = await api.createApp({
    body: {
      name,
      category,
      description,
      instructions,
      needs,
      packageName,
      testLink: optInLinkFor(packageName),
      admission: app.usesGroup && 'google_group',
      groupLink: app.usesGroup && `https://groups.google.com/a/example.com/g/${key}-testers`,
    },
  });
  props.noteListing(key, id);
  if (!app.lacksIcon) await api.setAppIcon({ params: { id }, files: [await drawIcon(app)] });
}

export const arrivalScenes = (props: Props, ledger: Ledger): Scene[] => [
  ...HANDLES.map((handle) => ({
    daysAgo: PEOPLE[handle].joinedDaysAgo,
    minute: at(6),
    play: () => signUp(props, ledger, handle),
  })),
  ...APP_KEYS.map((key) => ({
    daysAgo: APPS[key].listedDaysAgo,
    minute: at(6, 5),
    play: () => list(props, key),
  })),
];
