import { z } from 'zod';
import { create } from 'zustand';
import { durableStore } from '@/offline/durableStore';
import { parseJson } from '@/platform/keyValueStore';
import { takeTurns } from '@/platform/takeTurns';

const choicesSchema = z.object({
  isDaily: z.boolean(),
  time: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }),
  /** The UTC date whose start the user asked to be reminded of. */
  dayStartOn: z.string().nullable(),
  hasAskedPermission: z.boolean(),
});
export type ReminderChoices = z.infer<typeof choicesSchema>;

const USUAL: ReminderChoices = {
  isDaily: true,
  time: { hour: 20, minute: 0 },
  dayStartOn: null,
  hasAskedPermission: false,
};

/** They belong to this device, as its alarms do. `key` is set once the saved ones have been read. */
export const useChoices = create<{ key?: string; choices: ReminderChoices }>(() => ({
  choices: USUAL,
}));

const inTurn = takeTurns();

export const openChoices = (userId: string): Promise<void> =>
  inTurn(async () => {
    const key = `reminders:${userId}`;
    const saved = await durableStore.getItem(key).catch(() => null);
    useChoices.setState({ key, choices: parseJson(choicesSchema, saved) ?? USUAL });
  });

export const closeChoices = ({ erase }: { erase: boolean }): Promise<void> =>
  inTurn(async () => {
    const { key } = useChoices.getState();
    useChoices.setState({ choices: USUAL }, true);
    if (erase && key) await durableStore.removeItem(key);
  });

export const choose = (changes: Partial<ReminderChoices>): void => {
  const { key, choices: before } = useChoices.getState();
  const choices = { ...before, ...changes };
  useChoices.setState({ choices });
  // On a full device the choice still lasts for as long as the app runs.
  if (key) inTurn(() => durableStore.setItem(key, JSON.stringify(choices))).catch(() => undefined);
};
