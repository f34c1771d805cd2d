import * as v from 'valibot';
import {
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_QUANTITY,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import { ATTACHMENT_KINDS } from '../attachments';
import { isCalendarDate, isTimeOfDay } from '../calendarDates';
import { isCurrencyCode } from '../currencies';
import { DIRECTIONS, REMINDER_PLANS } from '../entries';
import { countCodePoints } from '../text';
import { RECORD_SCHEMA_VERSION } from './records';

// These schemas check type and range only. A merge may break a rule between fields, such as dueOn >= lentOn.

const MAX_INSTANT = Date.UTC(9999, 11, 31);
const MAX_PIXEL_COUNT = 65_535;

/** An id becomes part of a file name, so it has no dot or slash. */
export const RECORD_ID_PATTERN = '[A-Za-z0-9-]{1,64}';

function createIntegerSchema(minValue, maxValue) {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}

/** SQLite bindings truncate text at U+0000. */
function createTextSchema(maxLength) {
  const isWithinLimit = (text) => countCodePoints(text) <= maxLength;
  return v.pipe(v.string(), v.nonEmpty(), v.excludes('\0'), v.check(isWithinLimit));
}

const idSchema = v.pipe(v.string(), v.regex(new RegExp(`^${RECORD_ID_PATTERN}$`)));
export const instantSchema = createIntegerSchema(0, MAX_INSTANT);
const amountSchema = createIntegerSchema(1, MAX_AMOUNT_MINOR);
const currencySchema = v.custom(isCurrencyCode);
const dateSchema = v.custom(isCalendarDate);
const nameSchema = createTextSchema(MAX_NAME_LENGTH);
const noteSchema = v.nullable(createTextSchema(MAX_NOTE_LENGTH));

const METADATA_SCHEMAS = {
  schemaVersion: v.literal(RECORD_SCHEMA_VERSION),
  id: idSchema,
  createdAt: instantSchema,
  fieldUpdatedAt: v.record(v.string(), instantSchema),
};

/** A loose object passes unknown properties through. */
function createLiveSchema(type, contentSchemas) {
  return v.looseObject({
    ...METADATA_SCHEMAS,
    type: v.literal(type),
    deletedAt: v.null(),
    originalId: v.optional(idSchema),
    ...contentSchemas,
  });
}

function createEntrySchema(valueSchemas) {
  return createLiveSchema('entry', {
    ...valueSchemas,
    personId: idSchema,
    direction: v.picklist(DIRECTIONS),
    title: createTextSchema(MAX_TITLE_LENGTH),
    quantity: createIntegerSchema(1, MAX_QUANTITY),
    note: noteSchema,
    lentOn: dateSchema,
    dueOn: v.nullable(dateSchema),
    manuallyCompletedAt: v.nullable(instantSchema),
    reminderPlan: v.picklist(REMINDER_PLANS),
    reminderTime: v.custom(isTimeOfDay),
  });
}

const liveRecordSchema = v.variant('type', [
  createLiveSchema('person', { name: nameSchema, note: noteSchema }),
  v.variant('kind', [
    createEntrySchema({ kind: v.literal('money'), amountMinor: amountSchema, currency: currencySchema }),
    createEntrySchema({ kind: v.literal('item'), amountMinor: v.null(), currency: v.null() }),
  ]),
  createLiveSchema('repayment', {
    entryId: idSchema,
    kind: v.picklist(['payment', 'offset']),
    amountMinor: amountSchema,
    currency: currencySchema,
    paidOn: dateSchema,
    note: noteSchema,
  }),
  createLiveSchema('attachment', {
    entryId: idSchema,
    kind: v.picklist(ATTACHMENT_KINDS),
    width: createIntegerSchema(0, MAX_PIXEL_COUNT),
    height: createIntegerSchema(0, MAX_PIXEL_COUNT),
  }),
]);

const tombstoneSchema = v.variant('type', [
  v.object({ ...METADATA_SCHEMAS, type: v.literal('person'), deletedAt: instantSchema, name: nameSchema }),
  v.object({ ...METADATA_SCHEMAS, type: v.picklist(['entry', 'repayment', 'attachment']), deletedAt: instantSchema }),
]);

/**
 * Validates a parsed JSON `value` from outside the app. Returns `{ record }`, or `{ problem }`: `newer` when its
 * `schemaVersion` is higher than this app's, and otherwise `corrupt`.
 */
export function validateRecord(value) {
  if (Number.isInteger(value?.schemaVersion) && value.schemaVersion > RECORD_SCHEMA_VERSION) {
    return { problem: 'newer' };
  }
  const schema = value?.deletedAt === null ? liveRecordSchema : tombstoneSchema;
  const { success, output } = v.safeParse(schema, value, { abortEarly: true });
  return success ? { record: output } : { problem: 'corrupt' };
}
