export interface HttpRequest {
  /** Upper case. */
  method: string;
  url: URL;
  /** Keyed by lower-case name. */
  headers: Record<string, string>;
  body: string;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/**
 * What a transport does with a request that has already been applied: wait for
 * `delayMs`, then send `response`, or close the connection if it is null.
 */
export interface Outcome {
  delayMs: number;
  response: HttpResponse | null;
}

export const NO_CONTENT: HttpResponse = { status: 204, headers: {}, body: '' };

export const createJsonResponse = (
  status: number,
  body: unknown,
): HttpResponse => ({
  status,
  headers: { 'content-type': 'application/json; charset=UTF-8' },
  body: JSON.stringify(body),
});

export const createHtmlResponse = (
  status: number,
  body: string,
): HttpResponse => ({
  status,
  headers: { 'content-type': 'text/html; charset=UTF-8' },
  body,
});
