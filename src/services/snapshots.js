import { selectOpenEntries } from '../db/entries';
import { selectPersonNames } from '../db/personNames';
import { selectSettings } from '../db/settings';
import { formatAmount } from '../domain/money';
import {
  buildShortcutSnapshot,
  buildWidgetSnapshot,
  getWidgetContent,
  WIDGET_PRIVACY_MODES,
} from '../domain/snapshots';
import { i18n } from '../locales/i18n';
import { getToday } from './today';

function readSnapshotData(appContext) {
  return appContext.database.read(async (executor) => ({
    openEntries: await selectOpenEntries(executor),
    people: await selectPersonNames(executor),
    privacyMode: (await selectSettings(executor)).widgetPrivacy,
  }));
}

function buildLocalizedWidgetSnapshot(appContext, { openEntries, privacyMode }) {
  const { languageTag } = appContext.getLocale();
  function describeSubject({ kind, remainingMinor, currency, quantity, title }) {
    if (kind === 'money') return formatAmount(remainingMinor, currency, languageTag);
    return quantity > 1 ? i18n.t('widgets.itemWithQuantity', { quantity, title }) : title;
  }
  const labels = i18n.t('widgets.labels', { returnObjects: true });
  return buildWidgetSnapshot(openEntries, { privacyMode, labels, describeSubject });
}

/** Returns the redacted snapshot for the stored privacy mode. */
export async function getWidgetSnapshot(appContext) {
  return buildLocalizedWidgetSnapshot(appContext, await readSnapshotData(appContext));
}

/** Returns the stored `privacyMode` and, in `contentByMode`, what the widgets would show today in each mode. */
export async function getWidgetPreviews(appContext) {
  const { openEntries, privacyMode } = await readSnapshotData(appContext);
  const getContent = (mode) =>
    getWidgetContent(
      buildLocalizedWidgetSnapshot(appContext, { openEntries, privacyMode: mode }),
      getToday(appContext),
    );
  return {
    privacyMode,
    contentByMode: Object.fromEntries(WIDGET_PRIVACY_MODES.map((mode) => [mode, getContent(mode)])),
  };
}

/** Hands the redacted snapshot to the widgets and the unredacted one to the shortcuts. */
export async function publishSnapshots(appContext) {
  const data = await readSnapshotData(appContext);
  await Promise.all([
    appContext.widgets.publishSnapshot(buildLocalizedWidgetSnapshot(appContext, data), getToday(appContext)),
    appContext.shortcuts.publishSnapshot(buildShortcutSnapshot(data.openEntries, data.people)),
  ]);
}
