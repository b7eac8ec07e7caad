/**
 * `get`, `post`, `put`, `patch` and `delete`, each `(path, body?, headers?)`. A body that is a
 * string or a FormData goes as it is, and any other as JSON. A reply that is not JSON is a Buffer.
 */
export function httpClient(url: string, tokenOf: () => unknown = () => undefined) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const token = await tokenOf();
      const isRaw = body === undefined || typeof body === 'string' || body instanceof FormData;
      const response = await fetch(new URL(path, url), {
        method,
        redirect: 'manual',
        body: isRaw ? body : JSON.stringify(body),
        headers: {
          ...(token ? { authorization: `Bearer ${token}` } : {}),
          ...(isRaw ? {} : { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      return { status: response.status, headers: response.headers, body: await bodyOf(response) };
    };
  return {
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

async function bodyOf(response: Response) {
  if (response.headers.get('content-type')?.includes('json')) return response.json();
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : undefined;
}
