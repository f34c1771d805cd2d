import { buildErrorResponse } from './support/driveFolder';
import { startDriveServer } from './support/driveServer';
import { getText, listIds, putText } from './support/text';

let server;

beforeEach(async () => {
  server = await startDriveServer();
});
afterEach(() => server.close());

function queueResponses(...responses) {
  server.setInterceptor(() => responses.shift());
}

describe('authorization', () => {
  test('replaces an expired token and repeats the request', async () => {
    const store = server.createStore();
    await store.connect();
    server.account.tokenVersion += 1;

    await store.list();

    expect(server.requests).toEqual(['GET /drive/v3/files', 'GET /drive/v3/files']);
  });

  test('rejects with syncSignedOut when the new token is refused too', async () => {
    server.setInterceptor(() => buildErrorResponse(401, 'authError'));

    await expect(server.createStore().list()).rejects.toMatchObject({ code: 'syncSignedOut' });
    expect(server.requests).toHaveLength(2);
  });

  test('asks for consent in connect only', async () => {
    server.account.hasConsent = false;
    const store = server.createStore();
    await expect(store.list()).rejects.toMatchObject({ code: 'syncSignedOut' });

    await store.connect();

    expect(await store.list()).toEqual([]);
  });

  test('rejects connect with syncSignedOut when the user declines', async () => {
    Object.assign(server.account, { hasConsent: false, acceptsConsent: false });

    await expect(server.createStore().connect()).rejects.toMatchObject({ code: 'syncSignedOut' });
  });
});

describe('failures', () => {
  test.each([
    ['403 userRateLimitExceeded', buildErrorResponse(403, 'userRateLimitExceeded')],
    ['403 rateLimitExceeded', buildErrorResponse(403, 'rateLimitExceeded')],
    ['429', buildErrorResponse(429, 'rateLimitExceeded')],
    ['500', buildErrorResponse(500, 'backendError')],
    ['502 with an HTML body', { status: 502, body: '<html>Bad Gateway</html>' }],
  ])('retries after %s', async (_name, response) => {
    server.folder.addFile('a', 'a');
    queueResponses(response);

    expect(await listIds(server.createStore())).toEqual(['a']);
  });

  test('doubles the delay for five retries, then rejects with syncOffline', async () => {
    const delaysSeconds = [];
    const store = server.createStore({ sleep: async (delayMs) => delaysSeconds.push(Math.floor(delayMs / 1000)) });
    server.setInterceptor(() => buildErrorResponse(503, 'backendError'));

    await expect(store.list()).rejects.toMatchObject({ code: 'syncOffline' });
    expect(delaysSeconds).toEqual([1, 2, 4, 8, 16]);
  });

  test('does not retry a refusal', async () => {
    queueResponses(buildErrorResponse(403, 'accessNotConfigured'));

    await expect(server.createStore().list()).rejects.toMatchObject({
      code: 'syncRefused',
      message: 'GET /drive/v3/files returned status 403, reason accessNotConfigured',
    });
  });

  test('rejects with syncOffline when the response body stalls past the timeout', async () => {
    queueResponses({ fault: 'stall' });

    await expect(server.createStore({ timeoutMs: 50 }).list()).rejects.toMatchObject({
      code: 'syncOffline',
      message: 'GET /drive/v3/files exceeded timeoutMs 50',
    });
  });

  test('rejects instead of returning a partial listing', async () => {
    for (const name of ['a', 'b', 'c', 'd']) server.folder.addFile(name, name);
    queueResponses(null, { fault: 'disconnect' });

    await expect(server.createStore().list()).rejects.toMatchObject({ code: 'syncOffline' });
  });
});

describe('transfers', () => {
  test('makes one request for each get and put after a listing', async () => {
    server.folder.addFile('a', 'first');
    const store = server.createStore();
    await store.list();

    await store.get('a');
    await putText(store, 'a', 'second');
    await store.get('b');
    await putText(store, 'b', 'first');

    expect(server.requests.slice(1)).toEqual([
      'GET /drive/v3/files/file0001',
      'PATCH /upload/drive/v3/files/file0001',
      'POST /upload/drive/v3/files',
    ]);
  });

  test('creates and replaces a file above the 5 MB multipart limit', async () => {
    const store = server.createStore();

    await store.put('photo-1.jpg', new Uint8Array(6_000_000));
    await store.put('photo-1.jpg', new Uint8Array(6_000_001));

    expect(server.folder.readCopies('photo-1.jpg').map(({ length }) => length)).toEqual([6_000_001]);
  });
});

describe('duplicate names', () => {
  /** One sync run of a device whose record is a set of letters and whose merge is the union. */
  async function mergeLetters(store, localLetters) {
    await store.list();
    const mergedLetters = [...new Set(localLetters + (await getText(store, 'a')))].sort().join('');
    await putText(store, 'a', mergedLetters);
    return mergedLetters;
  }

  test('lists a duplicated name once', async () => {
    server.folder.addFile('a', 'x');
    server.folder.addFile('a', 'y');

    expect(await listIds(server.createStore())).toEqual(['a']);
  });

  test('leaves the copy that was not read untouched', async () => {
    server.folder.addFile('a', 'x');
    server.folder.addFile('a', 'y');

    await mergeLetters(server.createStore(), 'z');

    expect(server.folder.readCopies('a')).toEqual(['xz', 'y']);
  });

  test('converges on one file with the data of every copy', async () => {
    for (const letter of ['w', 'x', 'y']) server.folder.addFile('a', letter);
    const store = server.createStore();

    let localLetters = 'z';
    for (let runCount = 0; runCount < 7; runCount += 1) localLetters = await mergeLetters(store, localLetters);

    expect(server.folder.readCopies('a')).toEqual(['wxyz']);
  });

  test('deletes the identical copy that a retried create leaves', async () => {
    const store = server.createStore();
    await store.list();
    server.setInterceptor((request) => {
      server.setInterceptor(() => null);
      server.folder.handleRequest(request);
      return buildErrorResponse(504, 'backendError');
    });
    await putText(store, 'a', 'x');
    expect(server.folder.readCopies('a')).toEqual(['x', 'x']);

    await store.list();

    expect(server.folder.readCopies('a')).toEqual(['x']);
  });

  test('does not treat copies without a checksum as identical', async () => {
    server.folder.state.reportsChecksums = false;
    server.folder.addFile('a', 'x');
    server.folder.addFile('a', 'y');

    await server.createStore().list();

    expect(server.folder.readCopies('a')).toEqual(['x', 'y']);
  });

  test('removes every copy', async () => {
    server.folder.addFile('a', 'x');
    server.folder.addFile('a', 'y');

    await server.createStore().remove('a');

    expect(server.folder.readCopies('a')).toEqual([]);
  });
});
