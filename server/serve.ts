import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { staticHost } from './static-host';
import { weatherRoutes } from './weather/routes';
import type { WeatherSettings } from './weather/settings';

export interface ServeOptions {
  host: string;
  /** 0 takes any free port. */
  port: number;
  weather: WeatherSettings;
  /** The folder of the web build. Without one, only the weather backend is served. */
  webRoot?: string;
}

export interface RunningServer {
  url: string;
  close: () => Promise<void>;
}

export async function serve({
  host,
  port,
  weather,
  webRoot,
}: ServeOptions): Promise<RunningServer> {
  const app = weatherRoutes(weather);
  if (webRoot) {
    const web = staticHost(webRoot);
    // As a fallback rather than a route, so that its middleware never runs for /weather.
    app.notFound((c) => web.fetch(c.req.raw));
  }
  const server = createServer(getRequestListener(app.fetch)).listen({ host, port, backlog: 4096 });
  await once(server, 'listening');

  const address = server.address() as AddressInfo;
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
