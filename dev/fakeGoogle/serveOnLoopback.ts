import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { NodeApp } from './createFakeGoogle';

export interface LoopbackServer {
  url: string;
  close(): void;
}

/** With `port` 0 the system chooses a free port. */
export const serveOnLoopback = async (
  app: NodeApp,
  port = 0,
): Promise<LoopbackServer> => {
  const server = createServer(getRequestListener(app.fetch));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
};
