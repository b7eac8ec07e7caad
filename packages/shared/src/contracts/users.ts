import { z } from 'zod';
import { emailField } from '../fields/addresses';
import { blankOr, optionalText, requiredText, textLength } from '../fields/text';
import { countSchema, idSchema, instantSchema } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';

export const DELETED_USER_NAME = 'Deleted user';

/** Another developer, as cards and lists show them. */
export const developerSchema = z.object({
  id: idSchema,
  displayName: z
    .string()
    .nullable()
    .transform((name) => name ?? DELETED_USER_NAME)
    .pipe(z.string()),
  completedCount: countSchema,
  dueDays: countSchema,
  approvedDays: countSchema,
});
export type Developer = z.output<typeof developerSchema>;

/** How someone has tested and reviewed, across all their partnerships. */
export const trackRecordSchema = z.object({
  completedCount: countSchema,
  dueDays: countSchema,
  approvedDays: countSchema,
  activeCount: countSchema,
  leftEarlyCount: countSchema,
  reviewsGiven: countSchema,
  approvalsGiven: countSchema,
});
export type TrackRecord = z.output<typeof trackRecordSchema>;

export const developerProfileSchema = developerSchema.extend({
  ...trackRecordSchema.shape,
  bio: z.string().nullable(),
});

export const notifyPrefsSchema = z.object({
  requests: z.boolean(),
  evidence: z.boolean(),
  chat: z.boolean(),
});
export type NotifyPrefs = z.output<typeof notifyPrefsSchema>;

/** The whole account, which only its owner sees. */
export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string().describe('The email address or phone number that signs in.'),
  displayName: z.string().nullable(),
  bio: z.string().nullable(),
  playEmail: z.string().nullable(),
  createdAt: instantSchema,
  pushToken: z.string().nullable(),
  notifyPrefs: notifyPrefsSchema,
  mailDigest: z.boolean(),
  status: z.enum(['active', 'deleted']),
  ...trackRecordSchema.shape,
});
export type User = z.output<typeof userSchema>;

export const profileSchema = z.object({
  displayName: requiredText({ max: MAX_LENGTH.displayName, whenEmpty: 'Enter a name.' }).refine(
    (name) => textLength(name) >= MIN_DISPLAY_NAME_LENGTH,
    `Use at least ${MIN_DISPLAY_NAME_LENGTH} characters.`,
  ),
  bio: optionalText({ max: MAX_LENGTH.bio, multiline: true }),
});

export const userChangesSchema = profileSchema.partial().extend({
  playEmail: blankOr(emailField),
  notifyPrefs: notifyPrefsSchema.partial().optional(),
  mailDigest: z.boolean().optional(),
  pushToken: optionalText({ max: MAX_LENGTH.pushToken }),
});

export const userEndpoints = {
  getMe: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read my account',
    access: 'signed_in',
    reply: userSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile or preferences. Setting the first name accepts the terms',
    access: 'signed_in',
    body: userChangesSchema,
    reply: userSchema,
  }),
};
