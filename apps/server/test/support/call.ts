/** A raw request, as a program other than the app would make it. */
export async function call(server, method, path, { token = undefined, body = undefined, headers = {} } = {}) {
  const reply = await fetch(server.url + path, {
    method,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  const text = await reply.text();
  return { status: reply.status, ...(text && JSON.parse(text)) };
}
