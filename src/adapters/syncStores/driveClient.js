import { AppError } from '../../domain/errors';
import { createNativeCaller } from '../nativeErrors';

// Covers the whole response, so it allows for a photo on a slow connection.
const TIMEOUT_MS = 90_000;
const BACKOFF_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];
const MAX_JITTER_MS = 1000;
const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded'];

function sleepWithTimer(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function parseJsonBody({ bytes }) {
  return JSON.parse(new TextDecoder().decode(bytes));
}

/** Returns null for a body that is not one of Drive's JSON errors, such as a gateway's HTML page. */
function getErrorReason(response) {
  try {
    return parseJsonBody(response).error.errors[0].reason;
  } catch {
    return null;
  }
}

function getErrorCode(status, reason) {
  if (status === 401) return 'syncSignedOut';
  if (reason === 'storageQuotaExceeded') return 'syncStorageFull';
  const isTransient = status === 408 || status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason);
  return isTransient ? 'syncOffline' : 'syncRefused';
}

async function fetchWithTimeout(url, options, timeoutMs) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url.href, { ...options, signal: controller.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { ok: response.ok, status: response.status, headers: response.headers, bytes };
  } catch (cause) {
    const detail = controller.signal.aborted ? `exceeded timeoutMs ${timeoutMs}` : `failed: ${cause.message}`;
    throw new AppError(`${options.method} ${url.pathname} ${detail}`, { code: 'syncOffline', cause });
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Sends authorized requests to the Drive API at `baseUrl`, with tokens from modules/drive-authorization. It replaces
 * a rejected token once, backs off exponentially on rate limits and server errors, and rejects with `SyncStore`'s codes.
 */
export function createDriveClient({ baseUrl, authorizationModule, timeoutMs = TIMEOUT_MS, sleep = sleepWithTimer }) {
  const callNative = createNativeCaller(authorizationModule, {
    errorCodes: ['syncOffline', 'syncSignedOut'],
    defaultErrorCode: 'syncRefused',
  });
  let cachedAccessToken = null;

  async function sendWithToken(url, options) {
    cachedAccessToken ??= await callNative('getAccessToken', false);
    const accessToken = cachedAccessToken;
    const headers = { ...options.headers, Authorization: `Bearer ${accessToken}` };
    const response = await fetchWithTimeout(url, { ...options, headers }, timeoutMs);
    if (response.status === 401) {
      await callNative('clearAccessToken', accessToken);
      if (cachedAccessToken === accessToken) cachedAccessToken = null;
    }
    return response;
  }

  async function sendWithTokenRefresh(url, options) {
    const response = await sendWithToken(url, options);
    return response.status === 401 ? sendWithToken(url, options) : response;
  }

  return {
    /** Shows the account picker and the consent screen if they are needed. */
    async authorize() {
      cachedAccessToken = await callNative('getAccessToken', true);
    },

    /** Resolves to `{ headers, bytes }`. With `allowsNotFound`, status 404 resolves to null. */
    async sendRequest(method, path, { query = {}, headers, body, allowsNotFound = false } = {}) {
      const url = new URL(path, baseUrl);
      for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

      for (let retryCount = 0; ; retryCount += 1) {
        const response = await sendWithTokenRefresh(url, { method, headers, body });
        if (response.ok) return response;
        if (response.status === 404 && allowsNotFound) return null;

        const reason = getErrorReason(response);
        const code = getErrorCode(response.status, reason);
        if (code !== 'syncOffline' || retryCount === BACKOFF_DELAYS_MS.length) {
          throw new AppError(`${method} ${url.pathname} returned status ${response.status}, reason ${reason}`, {
            code,
          });
        }
        await sleep(BACKOFF_DELAYS_MS[retryCount] + Math.random() * MAX_JITTER_MS);
      }
    },
  };
}
