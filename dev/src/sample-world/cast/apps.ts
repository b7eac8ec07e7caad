import { HOME_APPS } from './home-apps';
import { OUTDOOR_APPS } from './outdoor-apps';
import { PLAY_APPS } from './play-apps';
import type { SampleApp } from './sample-app';
import { WORK_APPS } from './work-apps';

const ALL = { ...HOME_APPS, ...OUTDOOR_APPS, ...PLAY_APPS, ...WORK_APPS };

export type AppKey = keyof typeof ALL;

export const APPS: Record<AppKey, SampleApp> = ALL;

export const APP_KEYS = Object.keys(APPS).filter((key): key is AppKey => key in APPS);

/** Google Play refuses `com.example`, so no sample can name a real app. */
export const packageNameOf = (key: AppKey) => `com.example.${key}`;

export const appKeyOf = (packageName: string) =>
  APP_KEYS.find((key) => packageNameOf(key) === packageName);
