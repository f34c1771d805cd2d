import { selectOpenEntries } from '../db/entries';
import { selectPeople } from '../db/people';
import { selectSettings } from '../db/settings';
import { addCalendarDays } from '../domain/calendarDates';
import {
  buildShortcutSnapshot,
  buildWidgetSnapshot,
  getWidgetContent,
  WIDGET_PRIVACY_MODES,
} from '../domain/snapshots';
import { i18n } from '../locales/i18n';
import { formatSubject } from './entryText';
import { getSettings } from './settings';
import { getToday } from './today';

/** `personName` is empty while sync has delivered an entry but not its person. */
function fillPersonName(entry) {
  return entry.personName ? entry : { ...entry, personName: i18n.t('entry.unknownPerson') };
}

function readSnapshotData(appContext) {
  return appContext.database.read(async (executor) => ({
    openEntries: (await selectOpenEntries(executor)).map(fillPersonName),
    people: await selectPeople(executor),
    privacyMode: (await selectSettings(executor)).widgetPrivacy,
  }));
}

function buildLocalizedWidgetSnapshot(appContext, { openEntries, privacyMode }) {
  const { languageTag } = appContext.getLocale();
  const describeSubject = (entry) => formatSubject(entry, languageTag);
  const labels = i18n.t('widgets.labels', { returnObjects: true });
  return buildWidgetSnapshot(openEntries, { privacyMode, labels, describeSubject });
}

/** Returns the redacted snapshot for the stored privacy mode. */
export async function getWidgetSnapshot(appContext) {
  return buildLocalizedWidgetSnapshot(appContext, await readSnapshotData(appContext));
}

function buildExampleEntries(today, currency) {
  const { moneyPerson, itemPerson, item } = i18n.t('widgetPrivacy.examples', { returnObjects: true });
  const money = { direction: 'lent', kind: 'money', personName: moneyPerson, remainingMinor: 2000, currency };
  const borrowedItem = { direction: 'borrowed', kind: 'item', personName: itemPerson, title: item, quantity: 1 };
  return [
    { id: 'money', ...money, dueOn: today },
    { id: 'item', ...borrowedItem, dueOn: addCalendarDays(today, 4) },
  ];
}

/**
 * Returns `contentByMode`, what the widgets would show today in each privacy mode. Without a dated entry every mode
 * looks the same, so it then describes two examples and `isExample` is true.
 */
export async function getWidgetPreviews(appContext) {
  const { defaultCurrency } = await getSettings(appContext);
  const data = await readSnapshotData(appContext);
  const today = getToday(appContext);
  const isExample = data.openEntries.every((entry) => entry.dueOn === null);
  const openEntries = isExample ? buildExampleEntries(today, defaultCurrency) : data.openEntries;
  const getContent = (privacyMode) =>
    getWidgetContent(buildLocalizedWidgetSnapshot(appContext, { openEntries, privacyMode }), today);
  return { isExample, contentByMode: Object.fromEntries(WIDGET_PRIVACY_MODES.map((mode) => [mode, getContent(mode)])) };
}

/** Hands the redacted snapshot to the widgets and the unredacted one to the shortcuts. */
export async function publishSnapshots(appContext) {
  const data = await readSnapshotData(appContext);
  await Promise.all([
    appContext.widgets.publishSnapshot(buildLocalizedWidgetSnapshot(appContext, data), getToday(appContext)),
    appContext.shortcuts.publishSnapshot(buildShortcutSnapshot(data.openEntries, data.people)),
  ]);
}
