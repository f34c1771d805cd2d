import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { createDriveClient } from '../../../src/adapters/syncStores/driveClient';
import { createDriveStore } from '../../../src/adapters/syncStores/driveStore';
import { buildErrorResponse, createDriveFolder } from './driveFolder';

/** Stands in for modules/drive-authorization. Like Play services, it returns a cached token until it is cleared. */
function createAuthorizationModule(account) {
  let cachedAccessToken = null;
  return {
    async getAccessToken(isInteractive) {
      if (isInteractive && account.acceptsConsent) account.hasConsent = true;
      if (!cachedAccessToken && !account.hasConsent) {
        throw Object.assign(new Error('scope needs consent'), { code: 'syncSignedOut' });
      }
      cachedAccessToken ??= `token-${account.tokenVersion}`;
      return cachedAccessToken;
    },
    async clearAccessToken(accessToken) {
      if (accessToken === cachedAccessToken) cachedAccessToken = null;
    },
  };
}

function writeResponse(response, { status = 200, headers, json, body, fault }) {
  if (fault === 'disconnect') return response.destroy();
  response.writeHead(status, headers);
  if (fault === 'stall') return response.flushHeaders();
  return response.end(json ? JSON.stringify(json) : body);
}

/** Starts a Drive API stand-in on a loopback port. */
export async function startDriveServer() {
  const folder = createDriveFolder();
  const account = { permissionId: 'account-1', tokenVersion: 1, hasConsent: true, acceptsConsent: true };
  const requests = [];
  let interceptRequest = () => null;

  function handleRequest(request) {
    if (!account.hasConsent || request.headers.authorization !== `Bearer token-${account.tokenVersion}`) {
      return buildErrorResponse(401, 'authError');
    }
    if (request.url.pathname === '/drive/v3/about') return { json: { user: { permissionId: account.permissionId } } };
    return folder.handleRequest(request);
  }

  const server = createServer(async (message, response) => {
    const { method, headers } = message;
    const request = { method, headers, url: new URL(message.url, baseUrl), body: await buffer(message) };
    requests.push(`${method} ${request.url.pathname}`);
    writeResponse(response, interceptRequest(request) ?? handleRequest(request));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;

  return {
    folder,
    account,
    requests,
    /** `interceptor` returns a response, or null to pass. `{ fault }` is `disconnect` or `stall`. */
    setInterceptor(interceptor) {
      interceptRequest = interceptor;
    },
    /** Returns the store of one more device. It does not wait between retries unless `options` has `sleep`. */
    createStore(options) {
      const authorizationModule = createAuthorizationModule(account);
      return createDriveStore(createDriveClient({ baseUrl, authorizationModule, sleep: async () => {}, ...options }));
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
