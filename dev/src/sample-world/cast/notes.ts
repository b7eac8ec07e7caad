import { Chance, type Some } from '../chance';
import { type Handle, HANDLES } from './people';

export const SECOND_TRY_NOTE = 'Sorry about that. Here is a new one from inside the app.';

const PHONES: Some<string> = [
  'Pixel 7a with Android 15',
  'Galaxy A54 with Android 14',
  'Redmi Note 12 with Android 13',
  'Moto G84 with Android 14',
  'Fairphone 5 with Android 14',
  'OnePlus Nord with Android 12',
];

const PLAIN_NOTES = [
  'Used it for ten minutes. No crashes.',
  'Tried it in dark mode today.',
  'Opened it in flight mode. All fine.',
  'Went through every screen with large text on.',
];

export const phoneOf = (handle: Handle) => new Chance(handle).pick(PHONES);

/** A tester goes through the notes in turn, from a place of their own, and writes none twice. */
export function noteFor(handle: Handle, dayNumber: number, aboutApp: readonly string[] = []) {
  if (dayNumber === 1) return `Installed on a ${phoneOf(handle)}.`;
  const start = HANDLES.indexOf(handle) % (aboutApp.length + 1);
  const notes = [...aboutApp.slice(start), ...aboutApp.slice(0, start), ...PLAIN_NOTES];
  return notes[[2, 3, 5, 6, 8, 10, 12, 14].indexOf(dayNumber)];
}
