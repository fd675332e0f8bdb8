export type ApiClient = ReturnType<typeof apiClient>;

/** Calls routes under /api and gives their JSON. A refusal is thrown, with its `status`. */
export function apiClient(
  serverUrl: string,
  token?: string,
  headers?: Record<string, string>
) {
  async function call<Reply>(
    method: string,
    path: string,
    body?: object
  ): Promise<Reply> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await fetch(`${serverUrl}/api${path}`, {
      method,
      headers: {
        ...headers,
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await reply.text();
    if (!reply.ok)
      throw Object.assign(
        new Error(`${method} ${path} gave ${reply.status}: ${text}`),
        { status: reply.status }
      );
    return JSON.parse(text || 'null');
  }

  const sending =
    (method: string) =>
    <Reply>(path: string, body?: object) =>
      call<Reply>(method, path, body);

  return {
    get: <Reply>(path: string, query?: Record<string, string>) =>
      call<Reply>(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path
      ),
    post: sending('POST'),
    put: sending('PUT'),
    patch: sending('PATCH'),
    delete: sending('DELETE'),
  };
}
