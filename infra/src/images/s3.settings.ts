import { type Environment, parseEnvironment, setting } from '@turnabout/api';
import { z } from 'zod';

const s3Schema = z.object({
  S3_ENDPOINT: setting.webAddress('https://s3.example'),
  S3_BUCKET: setting.text.regex(/^[\w.-]+$/, "must be only the bucket's name"),
  S3_REGION: setting.text.default('us-east-1'),
  S3_ACCESS_KEY_ID: setting.text,
  S3_SECRET_ACCESS_KEY: setting.text.min(16, 'must be at least 16 characters'),
});

export type S3Settings = z.infer<typeof s3Schema>;

/** Any one of them does, so that a forgotten setting cannot send the images to a folder. */
export const asksForS3 = (environment: Environment): boolean =>
  Object.keys(s3Schema.shape).some((name) => environment[name]);

export const readS3Settings = (environment: Environment): S3Settings =>
  parseEnvironment(s3Schema, environment);
