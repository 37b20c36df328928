import { isIPv6 } from 'node:net';

const ANY_ADDRESS = ['0.0.0.0', '::'];

const httpOrigin = (host, port) =>
  new URL(`http://${isIPv6(host) ? `[${host}]` : host}:${port}`).origin;

/**
 * The origins at which the server and its web app are opened, the main one first. Sign-in
 * redirects, form posts and CORS accept these and no others.
 */
export function ownOrigins({ publicUrl, appOrigins, production, host }, port) {
  const hosts = production ? [] : [host, '127.0.0.1', 'localhost'];
  const local = hosts
    .filter((name) => !ANY_ADDRESS.includes(name))
    .map((name) => httpOrigin(name, port));
  return [...new Set([publicUrl, ...local, ...appOrigins].filter(Boolean))];
}
