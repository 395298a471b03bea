#!/usr/bin/env node
import path from 'node:path';
import { parseArgs } from 'node:util';
import { version } from '../package.json';
import { serve } from './serve';
import { HOW_TO_TURN_ON } from './weather/routes';
import { weatherSettings } from './weather/settings';

const HELP = `Usage: farm-garden [options]

Serves the Farm & Garden web app and its weather backend.

Options:
  -p, --port PORT      Port to listen on (default: $PORT, or 8080)
      --host HOST      Address to listen on (default: $HOST, or 127.0.0.1)
      --weather-only   Serve /weather and /health without the app
  -v, --version        Print the version
  -h, --help           Print this text

Environment:
  WEATHER_CONTACT        Your email or web address, which MET Norway requires. Turns weather on.
  WEATHER_UPSTREAM_URL   Replaces MET Norway's .../locationforecast/2.0/compact address.
  WEATHER_UPSTREAM_RATE  Most upstream requests a second from this copy (default: 8).`;

const HTTPS_NOTE =
  'Other machines need HTTPS in front of this server: over plain HTTP, browsers withhold storage.';

const options = {
  port: { type: 'string', short: 'p', default: process.env.PORT || '8080' },
  host: { type: 'string', default: process.env.HOST || '127.0.0.1' },
  'weather-only': { type: 'boolean' },
  version: { type: 'boolean', short: 'v' },
  help: { type: 'boolean', short: 'h' },
} as const;

function explain(error: NodeJS.ErrnoException, host: string, port: string): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${port} on ${host} is already in use. Stop what uses it, or choose another with --port.`;
    case 'EACCES':
      return `You are not allowed to listen on port ${port}. Choose one above 1023 with --port.`;
    case 'EADDRNOTAVAIL':
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return `${host} is not an address of this machine. Choose another with --host.`;
    default:
      return error.message;
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const { host, port } = values;
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`The port must be a whole number from 0 to 65535, not "${port}".`);
  }
  // Node would take an empty host to mean every address.
  if (!host) throw new Error('The host must not be empty.');

  const weather = weatherSettings(process.env);
  const webRoot = values['weather-only'] ? undefined : path.join(__dirname, '../dist');
  const server = await serve({ host, port: Number(port), weather, webRoot }).catch((error) => {
    throw new Error(explain(error, host, port));
  });

  console.log(`${webRoot ? 'Farm & Garden' : 'The weather backend'} is running at ${server.url}`);
  if (webRoot && !/^(localhost$|127\.|::1$)/.test(host)) console.log(HTTPS_NOTE);
  if (!weather.contact) console.log(HOW_TO_TURN_ON);
  // The first process of a container ignores the signals that it does not handle.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());
}

main().catch((error: NodeJS.ErrnoException) => {
  const misused = error.code?.startsWith('ERR_PARSE_ARGS');
  console.error(`farm-garden: ${error.message}${misused ? '\nSee farm-garden --help.' : ''}`);
  process.exitCode = misused ? 2 : 1;
});
