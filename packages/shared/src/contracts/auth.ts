import { z } from 'zod';
import { phoneField, signInCodeField, signInEmailField } from '../fields/addresses';
import { endpoint } from '../http/endpoint';

export const signInAddressSchema = z
  .object({ email: signInEmailField.optional(), phone: phoneField.optional() })
  .refine(({ email, phone }) => (email === undefined) !== (phone === undefined), {
    path: ['email'],
    error: 'Give an email address or a phone number, not both.',
  });
export type SignInAddress = z.output<typeof signInAddressSchema>;

export const signInSchema = signInAddressSchema.safeExtend({ code: signInCodeField });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.output<typeof tokenPairSchema>;

export const authEndpoints = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a sign-in code by mail or SMS',
    access: 'public',
    status: 202,
    body: signInAddressSchema,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/signin',
    summary: 'Trade a code for tokens, creating the account if it is new',
    access: 'public',
    body: signInSchema,
    reply: tokenPairSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Trade a refresh token for a new pair',
    access: 'public',
    body: z.object({ refreshToken: z.string('Send the refresh token.').max(4096) }),
    reply: tokenPairSchema,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this sign-in, or all of them',
    access: 'signed_in',
    body: z.object({ everywhere: z.boolean().optional() }),
  }),
};
