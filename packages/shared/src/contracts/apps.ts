import { z } from 'zod';
import { categorySchema } from '../categories';
import { httpsLinkField, packageNameField } from '../fields/listing';
import { blankOr, optionalText, plainText, requiredText } from '../fields/text';
import { countSchema, idParams, idSchema, instantSchema, pageOf } from '../http/common';
import { endpoint } from '../http/endpoint';
import { MAX_LENGTH } from '../limits';

export const DELETED_APP_NAME = 'Deleted app';

export const GROUP_LINK_NEEDED = 'Enter the group’s link.';

export const APP_STATUSES = ['listed', 'unlisted'] as const;

/** How a tester is let into the closed test. */
export const ADMISSIONS = ['email_list', 'google_group'] as const;
export type Admission = (typeof ADMISSIONS)[number];

export const ADMISSION_LABELS: Record<Admission, string> = {
  email_list: 'Email list',
  google_group: 'Google Group',
};

const NOT_A_VERSION = 'Give an Android version, such as 9, and not an API level.';

export const testerNeedsSchema = z.object({
  minAndroid: z
    .int(NOT_A_VERSION)
    .min(5, NOT_A_VERSION)
    .max(30, NOT_A_VERSION)
    .nullish()
    .describe('The lowest Android version, such as 9.'),
  languages: optionalText({ max: MAX_LENGTH.testerNeed }),
  countries: optionalText({ max: MAX_LENGTH.testerNeed }),
  costsMoney: z.boolean().optional(),
  needsLogin: z.boolean().optional(),
});
export type TesterNeeds = z.output<typeof testerNeedsSchema>;

/** Enough to name and draw an app inside another record. */
export const appLabelSchema = z.object({
  id: idSchema,
  name: z.string(),
  iconUrl: z.string().nullable(),
});
export type AppLabel = z.output<typeof appLabelSchema>;

export const appSchema = appLabelSchema.extend({
  ownerId: idSchema,
  packageName: z.string(),
  testLink: z.string(),
  description: z.string(),
  category: categorySchema,
  status: z.enum(APP_STATUSES),
  admission: z.enum(ADMISSIONS),
  groupLink: z.string().nullable(),
  needs: testerNeedsSchema,
  boostUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type App = z.output<typeof appSchema>;

export const ownAppSchema = appSchema.extend({
  instructions: z.string().nullable().describe('What to try. Only active partners see it.'),
  clientId: idSchema.nullable(),
  testerCount: countSchema,
  activeCount: countSchema.describe('Active partnerships, which block deleting the app.'),
  pendingCount: countSchema,
});
export type OwnApp = z.output<typeof ownAppSchema>;

export const appFieldsSchema = z.object({
  name: requiredText({ max: MAX_LENGTH.appName, whenEmpty: 'Enter the app’s name.' }),
  packageName: packageNameField,
  testLink: httpsLinkField('Enter the opt-in test link.'),
  description: plainText({ max: MAX_LENGTH.description, multiline: true }).optional(),
  category: categorySchema,
  admission: z.enum(ADMISSIONS, 'Choose an email list or a Google Group.').optional(),
  groupLink: blankOr(httpsLinkField(GROUP_LINK_NEEDED)),
  instructions: optionalText({ max: MAX_LENGTH.instructions, multiline: true }),
  needs: testerNeedsSchema.optional(),
});

export const newAppSchema = appFieldsSchema.extend({
  clientId: idSchema.optional().describe('Sent again, it returns the same app.'),
});
export type NewApp = z.output<typeof newAppSchema>;

export const appChangesSchema = appFieldsSchema
  .partial()
  .extend({ status: z.enum(APP_STATUSES, 'Choose listed or unlisted.').optional() });
export type AppChanges = z.output<typeof appChangesSchema>;

export const appEndpoints = {
  listMyApps: endpoint({
    method: 'GET',
    path: '/me/apps',
    summary: 'List my apps',
    reply: pageOf(ownAppSchema),
  }),
  createApp: endpoint({
    method: 'POST',
    path: '/apps',
    summary: 'List a new app',
    status: 201,
    body: newAppSchema,
    reply: ownAppSchema,
  }),
  updateApp: endpoint({
    method: 'PATCH',
    path: '/apps/:id',
    summary: 'Change, list or unlist my app',
    params: idParams,
    body: appChangesSchema,
    reply: ownAppSchema,
  }),
  deleteApp: endpoint({
    method: 'DELETE',
    path: '/apps/:id',
    summary: 'Delete my app and cancel its pending requests',
    params: idParams,
    reply: appSchema,
  }),
  setAppIcon: endpoint({
    method: 'PUT',
    path: '/apps/:id/icon',
    summary: 'Set or replace my app’s icon',
    params: idParams,
    files: { field: 'icon', max: 1 },
    reply: ownAppSchema,
  }),
  removeAppIcon: endpoint({
    method: 'DELETE',
    path: '/apps/:id/icon',
    summary: 'Remove my app’s icon',
    params: idParams,
    reply: ownAppSchema,
  }),
  getIcon: endpoint({
    method: 'GET',
    path: '/icons/:id',
    summary: 'Read an app’s icon',
    access: 'public',
    params: idParams,
    produces: 'image/*',
  }),
};
