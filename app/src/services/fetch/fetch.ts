/** The response's `body` must stream, because it carries server-sent events. */
export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;
