import { AppError } from '../domain/errors';

/**
 * Returns an async function that calls `nativeModule[methodName](...args)` and rejects only with `AppError`. The
 * native error's `code` is kept if it is one of `errorCodes`, and otherwise replaced by `defaultErrorCode`.
 */
export function createNativeCaller(nativeModule, { errorCodes, defaultErrorCode }) {
  return async function callNative(methodName, ...args) {
    try {
      return await nativeModule[methodName](...args);
    } catch (cause) {
      const code = errorCodes.includes(cause.code) ? cause.code : defaultErrorCode;
      throw new AppError(`${methodName} failed with code ${cause.code}: ${cause.message}`, { code, cause });
    }
  };
}
