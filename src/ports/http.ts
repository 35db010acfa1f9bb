export type HttpRequest = { url: string; headers: Record<string, string>; signal: AbortSignal };

export type HttpReply = { status: number; body: string };

export type HttpPort = {
  /** Resolves whatever the status, and rejects when no whole reply arrives. It has no timeout. */
  get(request: HttpRequest): Promise<HttpReply>;
};
