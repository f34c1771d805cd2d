/**
 * An expected failure that the UI explains to the user. `code` selects the string `errors.<code>` and `params` fills
 * its placeholders. `field` names the form field that shows it, if there is one.
 */
export class AppError extends Error {
  constructor(message, { code, params = {}, field = null, cause }) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.params = params;
    this.field = field;
  }
}

/** Throws the first value of `fieldErrors`, an object of `{ code, params }` keyed by field name, if it has any. */
export function throwFirstFieldError(subject, fieldErrors) {
  const [field] = Object.keys(fieldErrors);
  if (!field) return;
  const { code, params = {} } = fieldErrors[field];
  throw new AppError(`${field} of ${subject} failed check ${code} with ${JSON.stringify(params)}`, {
    code,
    params,
    field,
  });
}

/** Returns `errorsByField` without the fields whose value is null. */
export function omitValidFields(errorsByField) {
  return Object.fromEntries(Object.entries(errorsByField).filter(([, error]) => error !== null));
}
