import { selectEntry, selectOpenEntries } from '../../db/entries';
import { selectPerson } from '../../db/people';
import { AppError } from '../../domain/errors';
import { forceLeftToRight, getGreetingName } from '../../domain/messagePhrases';
import { i18n } from '../../locales/i18n';
import { attachRepayments } from '../documents/documentEntries';
import { getDocumentFormat } from '../documents/documentFormat';
import { composeEntryMessage } from './entryMessage';
import { composePersonMessage } from './personMessage';

export const MESSAGE_TONES = ['friendly', 'neutral', 'direct'];

async function readMessageSubject(executor, { entryId, personId }) {
  if (entryId) {
    const entry = await selectEntry(executor, entryId);
    return entry && { personName: entry.personName, entries: await attachRepayments(executor, [entry]) };
  }
  const person = await selectPerson(executor, personId);
  if (!person) return null;
  const openEntries = await selectOpenEntries(executor, { personId });
  return { personName: person.name, entries: await attachRepayments(executor, openEntries) };
}

/**
 * Returns `{ personName, messagesByTone }` for one entry, or for everything that is open with one person. Returns null
 * if that entry or person is missing or deleted.
 */
export async function getMessages(appContext, { entryId, personId }) {
  const format = await getDocumentFormat(appContext);
  const subject = await appContext.database.read((executor) => readMessageSubject(executor, { entryId, personId }));
  if (!subject) return null;

  const { personName, entries } = subject;
  // The name is empty when an entry has synced before its person.
  const name = getGreetingName(personName) || i18n.t('message.unknownName');

  function composeMessage(tone) {
    const body =
      entries.length === 1
        ? composeEntryMessage(entries[0], tone, format)
        : composePersonMessage(entries, tone, format);
    return forceLeftToRight(`${i18n.t(`message.${tone}.greeting`, { name })} ${body}`);
  }
  return { personName, messagesByTone: Object.fromEntries(MESSAGE_TONES.map((tone) => [tone, composeMessage(tone)])) };
}

/** Opens the share sheet with `text`. The result does not tell whether the user sent it. */
export async function shareMessage(appContext, text) {
  try {
    await appContext.sharing.shareText(text);
  } catch (cause) {
    throw new AppError(`sharing text of length ${text.length} failed`, { code: 'shareSheetFailed', cause });
  }
}
