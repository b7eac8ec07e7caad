import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { S3 } from '@aws-sdk/client-s3';
import { relayTo } from './relay';

const { url, master, accessKey, secretKey } = JSON.parse(process.env.SEAWEED);

const s3 = new S3({
  endpoint: url,
  region: 'us-east-1',
  forcePathStyle: true,
  credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
});

function administer(...commands: string[]) {
  const shell = promisify(execFile)('weed', ['shell', `-master=${master}`]);
  shell.child.stdin.end(commands.map((command) => `${command}\n`).join(''));
  return shell;
}

/** A new bucket in the SeaweedFS that the test command started. */
export async function createBucket() {
  const Bucket = `images-${randomUUID()}`;
  await s3.createBucket({ Bucket });
  const network = await relayTo(Number(new URL(url).port));
  const setQuota = (megabytes: number) =>
    administer(
      `s3.bucket.quota -name=${Bucket} -op=set -sizeMB=${megabytes}`,
      's3.bucket.quota.enforce -apply',
    );

  return {
    network,
    setQuota,
    addBallast: (Body: Buffer) => s3.putObject({ Bucket, Key: 'ballast', Body }),
    imageKeys: async () =>
      ((await s3.listObjectsV2({ Bucket })).Contents ?? [])
        .map(({ Key }) => Key)
        .filter((key) => key.includes('.')),
    settings: {
      S3_ENDPOINT: `http://127.0.0.1:${network.port}`,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
  };
}
