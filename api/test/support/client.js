import assert from 'node:assert/strict';

/**
 * Calls the API as one person. `client.post(path, body)` and its like return `data` and fail the test on a refusal.
 * `client.try.post(…)` returns the whole reply with its `status`, for a refusal or a file.
 */
export const clientFor = (url, token) => {
  const send = async (method, path, body, headers) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const content = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : { bytes: Buffer.from(await response.arrayBuffer()) };
    return { status: response.status, headers: response.headers, ...content };
  };
  const client = { url, token, try: {} };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client.try[method] = (...args) => send(method.toUpperCase(), ...args);
    client[method] = async (...args) => {
      const reply = await client.try[method](...args);
      assert.equal(reply.status, 200, `${method} ${args[0]}: ${reply.error}`);
      return reply.bytes ?? reply.data;
    };
  }
  return client;
};
