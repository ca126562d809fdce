function encodeBody(body) {
  if (body === undefined || body instanceof FormData) return { body, headers: {} };
  return { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

/** `request` returns any response; the shorthands return the body and throw on an error status. */
export function createClient(baseUrl, token = undefined) {
  async function request(method, path, payload = undefined, extraHeaders = {}) {
    const { body, headers } = encodeBody(payload);
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await fetch(baseUrl + path, {
      method,
      body,
      headers: { ...headers, ...authorization, ...extraHeaders },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      bytes,
      body: isJson ? JSON.parse(bytes.toString()) : bytes.toString(),
    };
  }

  const createShorthand =
    method =>
    async (path, payload = undefined, headers = {}) => {
      const { status, body } = await request(method, path, payload, headers);
      if (status >= 400)
        throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
      return body;
    };
  const get = createShorthand('GET');

  async function getPages(path) {
    const pages = [await get(path)];
    while (pages.at(-1).nextCursor) {
      pages.push(
        await get(`${path}${path.includes('?') ? '&' : '?'}cursor=${pages.at(-1).nextCursor}`),
      );
    }
    return pages;
  }

  return {
    token,
    request,
    get,
    getPages,
    getAll: async path => (await getPages(path)).flatMap(page => page.items),
    post: createShorthand('POST'),
    put: createShorthand('PUT'),
    patch: createShorthand('PATCH'),
    delete: createShorthand('DELETE'),
  };
}

export function createForm(content, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', new Blob([content]), 'upload');
  return form;
}

/** Repeats a request through network errors and 5xx responses, for up to a minute. */
export async function sendUntilAcknowledged(client, ...request) {
  for (let attempt = 0; attempt < 300; attempt++) {
    const response = await client.request(...request).catch(() => null);
    if (response?.status < 300) return response.body;
    if (response?.status < 500) throw new Error(`Refused with status ${response.status}`);
    await new Promise(resolve => setTimeout(resolve, 200));
  }
  throw new Error(`Timed out: ${request[0]} ${request[1]}`);
}
