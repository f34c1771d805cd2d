import { selectAttachments } from '../../src/db/attachments';
import { selectRepayments } from '../../src/db/repayments';
import { addCalendarDays } from '../../src/domain/calendarDates';
import { AppError } from '../../src/domain/errors';
import { completeEntry, createEntry, deleteEntry, reopenEntry, updateEntry } from '../../src/services/entries';
import { getCompletedPage, getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { deletePerson, updatePerson } from '../../src/services/people';
import { getPersonSuggestions } from '../../src/services/personSearch';
import { deleteRepayments, recordRepayment } from '../../src/services/repayments';
import { getDuplicatePeople, mergePeople } from '../../src/services/sync/mergePeople';
import { dismissUnmatchedRepayment, getUnmatchedRepayments } from '../../src/services/sync/unmatchedRepayments';
import { getToday } from '../../src/services/today';
import { addTestPhoto } from '../support/syncDevices';

// Each operation calls the real services on one device, and notes in `history` what must hold at the end.

const NAMES = ['Sam', 'Zoë', 'Νίκος 🎸', 'Mei'];

function createValue(random) {
  if (random.hasChance(0.2)) return { kind: 'item' };
  const amountMinor = 1000 * (1 + random.getInteger(5));
  return { kind: 'money', amountMinor, currency: random.pickValue(['EUR', 'EUR', 'JPY']) };
}

async function pickPerson({ device, random }) {
  return random.pickValue(await getPersonSuggestions(device));
}

async function addEntry({ device, random, history }) {
  const storedPerson = random.hasChance(0.7) ? await pickPerson({ device, random }) : null;
  const person = storedPerson ?? { name: random.pickValue(NAMES) };
  const input = { person, direction: 'lent', title: random.createId(), ...createValue(random) };
  const { entry } = await createEntry(device, input);
  history.createdIds.add(entry.id);
}

async function editTitle({ device, random, history }, entry) {
  await updateEntry(device, entry.id, { title: random.createId() });
  history.replacedTitles.add(entry.title);
}

function editOtherField({ device, random }, entry) {
  const dueOn = addCalendarDays(entry.lentOn, random.getInteger(30));
  const changes = [createValue(random), { dueOn }, { note: random.createId() }, { direction: 'borrowed' }];
  return updateEntry(device, entry.id, random.pickValue(changes));
}

function toggleCompletion({ device }, entry) {
  return entry.status === 'open' ? completeEntry(device, entry.id) : reopenEntry(device, entry.id);
}

async function addRepayment({ device, random, history }, entry) {
  const amountMinor = random.pickValue([500, entry.remainingMinor]);
  const paidOn = [getToday(device), entry.lentOn].sort().at(-1);
  const { repaymentId } = await recordRepayment(device, { entryId: entry.id, amountMinor, paidOn });
  history.createdIds.add(repaymentId);
}

async function removeRepayment({ device, random, history }, entry) {
  const repayment = random.pickValue(entry.repayments);
  if (!repayment) return;
  await deleteRepayments(device, [repayment.id]);
  history.deletedIds.add(repayment.id);
}

async function addPhoto({ device, random, history }, entry) {
  const bytes = random.getBytes(32);
  const { id } = await addTestPhoto(device, entry, bytes);
  history.photos.set(id, { entryId: entry.id, bytes });
}

async function removePhoto({ device, random, history }, entry) {
  const attachment = random.pickValue(entry.attachments);
  if (!attachment) return;
  await updateEntry(device, entry.id, { removedAttachmentIds: [attachment.id] });
  history.deletedIds.add(attachment.id);
}

async function removeEntry({ device, history }, entry) {
  // The read and the delete are queued together, so that no concurrent merge adds a child between them.
  const [knownChildren] = await Promise.all([
    device.database.read(async (executor) => [
      ...(await selectRepayments(executor, entry.id)),
      ...(await selectAttachments(executor, entry.id)),
    ]),
    deleteEntry(device, entry.id),
  ]);
  [entry, ...knownChildren].forEach(({ id }) => history.deletedIds.add(id));
}

async function changePerson({ device, random, history }) {
  const person = await pickPerson({ device, random });
  if (!person) return;
  const [duplicate] = await getDuplicatePeople(device, person.id);
  if (duplicate) {
    const keptId = await mergePeople(device, person.id, duplicate.id);
    history.deletedIds.add(keptId === person.id ? duplicate.id : person.id);
  } else if (random.hasChance(0.5)) {
    await updatePerson(device, person.id, { name: random.pickValue(NAMES) });
  } else {
    await deletePerson(device, person.id);
    history.deletedIds.add(person.id);
  }
}

async function dismissRepayment({ device, random, history }) {
  const repayment = random.pickValue(await getUnmatchedRepayments(device));
  if (!repayment) return;
  await dismissUnmatchedRepayment(device, repayment.id);
  history.deletedIds.add(repayment.id);
}

/** Returns the detail of every entry that `device` displays, in id order. */
export async function getAllEntries(device) {
  const { entries: openEntries } = await getHomeData(device);
  const { entries: completedEntries } = await getCompletedPage(device, { limit: 1000 });
  const entryIds = [...openEntries, ...completedEntries].map(({ id }) => id).sort();
  return Promise.all(entryIds.map((entryId) => getEntryDetail(device, entryId)));
}

function withRandomEntry(operation) {
  return async (step) => {
    const entry = step.random.pickValue(await getAllEntries(step.device));
    if (entry) await operation(step, entry);
  };
}

const WEIGHTED_OPERATIONS = [
  [3, addEntry],
  [3, withRandomEntry(editTitle)],
  [3, withRandomEntry(editOtherField)],
  [1, withRandomEntry(toggleCompletion)],
  [5, withRandomEntry(addRepayment)],
  [1, withRandomEntry(removeRepayment)],
  [2, withRandomEntry(addPhoto)],
  [1, withRandomEntry(removePhoto)],
  [1, withRandomEntry(removeEntry)],
  [2, changePerson],
  [1, dismissRepayment],
].flatMap(([weight, operation]) => Array(weight).fill(operation));

/** Performs one random operation. The app may refuse it, as it would refuse a user. */
export async function performUserOperation(step) {
  try {
    await step.random.pickValue(WEIGHTED_OPERATIONS)(step);
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
  }
}
