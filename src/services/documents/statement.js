import { countPersonEntries, selectCompletedEntries, selectOpenEntries } from '../../db/entries';
import { buildExportFileName, getPageLayout } from '../../domain/documents';
import { hasCustomTitle } from '../../domain/entries';
import { AppError } from '../../domain/errors';
import { shareExportFile } from '../exportFiles';
import { requireEntry, requirePerson } from '../transactionSteps';
import { attachRepayments } from './documentEntries';
import { getDocumentFormat } from './documentFormat';
import { buildStatementHtml } from './statementHtml';

// The phone lays out the whole statement in one web view, in memory.
const MAX_STATEMENT_ENTRY_COUNT = 2000;

async function readEntryStatement(executor, entryId) {
  const entry = await requireEntry(executor, entryId);
  return {
    scope: 'entry',
    personName: entry.personName,
    fileSubject: hasCustomTitle(entry) ? `${entry.personName} ${entry.title}` : entry.personName,
    entries: await attachRepayments(executor, [entry]),
    omittedCount: 0,
  };
}

/** Reads every open entry, and as many of the latest completed entries as the limit allows. */
async function readPersonStatement(executor, personId) {
  const person = await requirePerson(executor, personId);
  const openEntries = await selectOpenEntries(executor, { personId });
  if (openEntries.length > MAX_STATEMENT_ENTRY_COUNT) {
    throw new AppError(`personId ${personId} has ${openEntries.length} open entries, above the statement limit`, {
      code: 'statementTooLong',
      params: { maxCount: MAX_STATEMENT_ENTRY_COUNT },
    });
  }
  const limit = MAX_STATEMENT_ENTRY_COUNT - openEntries.length;
  const entries = [...openEntries, ...(await selectCompletedEntries(executor, { personId, limit }))];
  return {
    scope: 'person',
    personName: person.name,
    fileSubject: person.name,
    entries: await attachRepayments(executor, entries),
    omittedCount: (await countPersonEntries(executor, personId)) - entries.length,
  };
}

/** Prints the statement of one entry or one person to a PDF and opens the share sheet with it. */
export async function shareStatement(appContext, { entryId, personId }) {
  const format = await getDocumentFormat(appContext);
  const statement = await appContext.database.read((executor) =>
    entryId ? readEntryStatement(executor, entryId) : readPersonStatement(executor, personId),
  );
  const page = getPageLayout(appContext.getLocale().regionCode);
  const html = buildStatementHtml(statement, { format, page });

  await shareExportFile(appContext, {
    fileName: buildExportFileName({ subject: statement.fileSubject, date: format.today, extension: 'pdf' }),
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf',
    writeFile: (path) => appContext.printer.printToFile(html, path, page),
  });
}
