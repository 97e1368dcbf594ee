/** Returns a function that sends a request. A string or buffer `body` is sent as is, any other as JSON. */
export function createRequester(url: string, code?: string, headers = {}) {
  return async (method: string, path: string, body?: unknown) => {
    const isRaw = typeof body === 'string' || Buffer.isBuffer(body);
    const response = await fetch(url + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(code && {authorization: `Bearer ${code}`}),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: JSON.parse(new TextDecoder().decode(bytes) || 'null'),
    };
  };
}

export function createClient(url: string, code: string, headers = {}) {
  const request = createRequester(url, code, headers);
  const pullRecords = async (since: number | null = null) =>
    (await request('POST', '/sync/pull', {since})).body;
  return {
    code,
    request,
    pullRecords,
    pushRecords: async (...records: unknown[]) =>
      (await request('POST', '/sync/push', {records})).body,
    pullPages: async () => {
      const pages = [await pullRecords()];
      while (pages.at(-1).hasMore) {
        pages.push(await pullRecords(pages.at(-1).cursor));
      }
      return pages;
    },
    listBackups: async () => (await request('GET', '/backups')).body,
    listOrders: async () => (await request('GET', '/orders')).body,
  };
}

/** Returns the client of a new, empty data set. */
export async function createPairedClient({url}: {url: string}) {
  const {body} = await createRequester(url)('POST', '/pairings');
  return createClient(url, body.code);
}
