import {
  ADMISSIONS,
  appFieldsSchema,
  categorySchema,
  GROUP_LINK_NEEDED,
  httpsLinkField,
  type OwnApp,
} from '@turnabout/shared';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** The form as it may stand while half filled. */
export const typedValuesSchema = z.object({
  name: z.string(),
  packageName: z.string(),
  testLink: z.string(),
  admission: z.enum(ADMISSIONS),
  groupLink: z.string(),
  category: categorySchema.nullable(),
  description: z.string(),
  needs: z.object({
    minAndroid: z.number().nullable(),
    languages: z.string(),
    countries: z.string(),
    costsMoney: z.boolean(),
    needsLogin: z.boolean(),
  }),
  instructions: z.string(),
});
export type TypedValues = z.output<typeof typedValuesSchema>;
export type FieldName = keyof TypedValues;

/** In the order of the screen. */
export const FIELD_NAMES = typedValuesSchema.keyof().options;

/** The server's rules, except that a group link which is out of sight cannot block saving. */
export const listingFormSchema = z.preprocess(
  (typed: TypedValues) => (typed.admission === 'email_list' ? { ...typed, groupLink: '' } : typed),
  z.discriminatedUnion('admission', [
    appFieldsSchema.extend({ admission: z.literal('email_list') }),
    appFieldsSchema.extend({
      admission: z.literal('google_group'),
      groupLink: httpsLinkField(GROUP_LINK_NEEDED),
    }),
  ]),
);
export type CheckedValues = z.output<typeof listingFormSchema>;

export type ListingForm = UseFormReturn<TypedValues, unknown, CheckedValues>;

/** With no app, a blank form. */
export const typedValuesOf = (app: Partial<OwnApp> = {}): TypedValues => ({
  name: app.name ?? '',
  packageName: app.packageName ?? '',
  testLink: app.testLink ?? '',
  admission: app.admission ?? 'email_list',
  groupLink: app.groupLink ?? '',
  category: app.category ?? null,
  description: app.description ?? '',
  needs: {
    minAndroid: app.needs?.minAndroid ?? null,
    languages: app.needs?.languages ?? '',
    countries: app.needs?.countries ?? '',
    costsMoney: app.needs?.costsMoney ?? false,
    needsLogin: app.needs?.needsLogin ?? false,
  },
  instructions: app.instructions ?? '',
});

export const changedFields = (before: TypedValues, after: TypedValues): FieldName[] =>
  FIELD_NAMES.filter((name) => JSON.stringify(before[name]) !== JSON.stringify(after[name]));

export const onlyFields = <Values>(values: Values, names: (keyof Values)[]) =>
  names.reduce<Partial<Values>>((kept, name) => ({ ...kept, [name]: values[name] }), {});

/** Sets a field for the user, and checks it as if they had typed it. */
export const fillField = (
  form: ListingForm,
  name: 'packageName' | 'testLink' | 'groupLink',
  text: string,
): void => {
  if (name === 'groupLink') form.setValue('admission', 'google_group');
  form.setValue(name, text, { shouldValidate: true });
};
