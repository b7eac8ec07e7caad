import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { schema } from '@turnabout/api';
import { evidenceForm } from '../../support/evidence';

/** How many image rows and files the server holds. */
export async function leftovers({ db, settings }) {
  const entries = await readdir(settings.DATA_DIR, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile()).length;
  return { rows: await db.$count(schema.images), files };
}

/** Sends all but the end of an upload, and resolves once the server is reading it. */
export async function beginUpload(server, tester, partnershipId: string, fields = {}) {
  const encoded = new Response(await evidenceForm(fields));
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const { accessToken } = await tester.tokens();

  const arrival = once(server.app.getHttpServer(), 'request');
  const call = request(`${server.url}/partnerships/${partnershipId}/evidence`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${accessToken}`,
      'content-type': encoded.headers.get('content-type'),
    },
  });
  const reply = once(call, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    () => 'no reply',
  );
  call.write(bytes.subarray(0, -200));
  const [incoming] = await arrival;
  await once(incoming, 'resume');

  return {
    reply,
    finish() {
      call.end(bytes.subarray(-200));
      return reply;
    },
    /** Ends the request politely, in the middle of the file. */
    stopShort() {
      call.end();
      return reply;
    },
    hangUp() {
      call.destroy();
      return new Promise((resolve) => incoming.once('close', resolve));
    },
  };
}
