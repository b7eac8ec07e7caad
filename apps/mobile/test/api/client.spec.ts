import { act, renderHook, waitFor } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';
import { useForm } from 'react-hook-form';
import { api, ApiError, showErrorOnForm, useConnection, usePrivateImage } from '@/api';
import { session } from '@/api/client';
import { useConnectionFacts, watchForSlowness } from '@/api/connection';
import { exchange } from '@/api/http';
import { createDeveloper } from '../support/developers';
import { network, PhoneRequest } from '../support/network';

let noor;

beforeEach(async () => {
  noor = await createDeveloper();
  await session.begin(noor.tokens);
});

it('tells a refusal, with its fields, from a lost connection', async () => {
  await expect(api.updateMe({ body: { displayName: 'N' } })).rejects.toMatchObject({
    kind: 'refused',
    fields: { displayName: 'Use at least 2 characters.' },
  });

  network.goOffline();
  await expect(api.getMe()).rejects.toMatchObject({ kind: 'offline' });
});

it('refreshes once when the server rejects the token of several calls', async () => {
  const [header, claims] = noor.tokens.accessToken.split('.');
  await session.begin({ ...noor.tokens, accessToken: `${header}.${claims}.outdated` });

  const replies = await Promise.all([api.getMe(), api.getMe(), api.getMe()]);

  expect(replies.map(({ id }) => id)).toEqual([noor.id, noor.id, noor.id]);
  expect(network.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['a busy server', 429, '{"code":"busy","message":"Later."}', 'retryable'],
  ['a server fault', 500, '{"code":"fault","message":"Later."}', 'retryable'],
  ['a proxy with no server behind it', 404, 'Not Found', 'offline'],
  ['a Wi-Fi sign-in page', 200, '<html></html>', 'offline'],
  ['a proxy’s size limit', 413, 'Too Large', 'refused'],
])('knows whether to try again after %s', async (_, status, body, kind) => {
  const standIn = createServer((_, reply) => reply.writeHead(status).end(body));
  await once(standIn.listen(0, '127.0.0.1'), 'listening');

  const url = `http://127.0.0.1:${standIn.address().port}`;
  await expect(exchange({ url }).finally(() => standIn.close())).rejects.toMatchObject({ kind });
});

it('hands Android an upload as it wants it, with a time limit, and reports progress', async () => {
  const file = { uri: pathToFileURL(__filename).href, name: 'day-1.jpg', type: 'image/jpeg' };
  const setHeader = jest.spyOn(PhoneRequest.prototype, 'setRequestHeader');
  const onUploadProgress = jest.fn();
  let sent;
  jest.spyOn(PhoneRequest.prototype, 'send').mockImplementationOnce(function (form) {
    sent = { parts: form.getParts(), timeout: this.timeout };
    this.upload.dispatchEvent({ type: 'progress', lengthComputable: true, loaded: 1, total: 4 });
    this.onerror();
  });

  const body = { note: 'Works', clientId: undefined };
  await expect(
    api.submitEvidence({ params: { id: noor.id }, body, files: [file], onUploadProgress }),
  ).rejects.toMatchObject({ kind: 'offline' });

  expect(sent.parts).toMatchObject([
    { fieldName: 'note', string: 'Works' },
    { fieldName: 'images', ...file },
  ]);
  expect(setHeader.mock.calls.map(([name]) => name)).toEqual(['Accept', 'Authorization']);
  expect(sent.timeout).toBeGreaterThan(0);
  expect(onUploadProgress).toHaveBeenCalledWith(0.25);
});

it('calls the connection slow only while a read is overdue', async () => {
  jest.useFakeTimers();
  useConnectionFacts.setState({ isReachable: true });
  const { result } = renderHook(useConnection);
  watchForSlowness(new Promise((resolve) => setTimeout(resolve, 9000)));

  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(result.current).toBe('slow');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(result.current).toBe('online');
});

it('gives a private image one new token when it fails to load', async () => {
  const { result } = renderHook(() => usePrivateImage('/screenshots/7'));
  const first = result.current;
  expect(first.uri).toBe(`${process.env.EXPO_PUBLIC_SERVER_URL}/screenshots/7`);
  const replace = jest.spyOn(session, 'replace');

  first.onError();
  await waitFor(() => expect(result.current).not.toBe(first));
  result.current.onError();

  expect(result.current.authorization).toBe(`Bearer ${await session.freshToken()}`);
  expect(replace).toHaveBeenCalledTimes(1);
});

it('puts each server message beside its field, and the rest by the button', () => {
  const { result } = renderHook(() => {
    const form = useForm({ defaultValues: { name: '' } });
    return { form, errors: form.formState.errors };
  });
  const fields = { name: 'Enter a name.', icon: 'This is not an image.' };

  act(() =>
    showErrorOnForm(
      result.current.form,
      new ApiError('refused', { code: 'bad', message: 'Check it.', fields }),
    ),
  );

  expect(result.current.errors).toMatchObject({
    name: { message: fields.name },
    root: { message: fields.icon },
  });
});
