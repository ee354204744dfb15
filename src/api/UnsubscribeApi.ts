export interface UnsubscribeApi {
  /** Sends the RFC 8058 POST once. Rejects with AppError unless it gets a 2xx. */
  postOneClick(url: string): Promise<{ isRedirected: boolean }>;
}
