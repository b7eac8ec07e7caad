import { z } from 'zod';
import { instantSchema } from '../http/common';

/** Why a tester cannot install a closed test. */
export const OBSTACLES = [
  'not_admitted',
  'group_closed',
  'not_opted_in',
  'wrong_account',
  'release_not_live',
  'test_too_new',
  'country',
  'internal_test',
  'device',
  'paid_app',
  'play_error',
] as const;
export type Obstacle = (typeof OBSTACLES)[number];

/** How far one member has got into the other's closed test. */
export const testerProgressSchema = z.object({
  playEmail: z.string().nullable().describe('Set while the tester shares it with this partner.'),
  admittedAt: instantSchema.nullable().describe('Added to the email list, or joined the group.'),
  optedInAt: instantSchema.nullable(),
  installedAt: instantSchema.nullable(),
  obstacle: z
    .object({
      cause: z.enum(OBSTACLES),
      reportedAt: instantSchema,
      clearedAt: instantSchema.nullable(),
    })
    .nullable(),
  nudgedAt: instantSchema.nullable().describe('When this tester was last nudged.'),
});
export type TesterProgress = z.output<typeof testerProgressSchema>;
