import { getWidgetContent } from '../../src/domain/snapshots';
import { completeEntry } from '../../src/services/entries';
import { updateSettings } from '../../src/services/settings';
import { getWidgetPreviews } from '../../src/services/snapshots';
import { createTestContext, createTestEntry, createTestRepayment } from '../support/testContext';

const LOAN = { personName: 'Sam Berg', lentOn: '2026-12-12', dueOn: '2027-01-07', note: 'Row F' };
const CLAMPS = {
  personName: 'Priya',
  direction: 'borrowed',
  kind: 'item',
  title: 'Clamps',
  quantity: 3,
  dueOn: '2027-01-10',
};

async function createLedger() {
  const appContext = await createTestContext();
  const clamps = await createTestEntry(appContext, CLAMPS);
  const loan = await createTestEntry(appContext, LOAN);
  await createTestRepayment(appContext, loan, 2000);
  await appContext.reconcileDerivedState();
  return { appContext, loan, clamps };
}

async function getPublishedEntries(appContext) {
  await appContext.reconcileDerivedState();
  return appContext.widgets.getSnapshot().entries;
}

describe('widget snapshot', () => {
  const loanFields = { dueOn: '2027-01-07', direction: 'lent', kind: 'money' };
  const clampsFields = { dueOn: '2027-01-10', direction: 'borrowed', kind: 'item' };

  test('holds no name, title or amount by default', async () => {
    const { appContext, loan, clamps } = await createLedger();

    expect(appContext.widgets.getSnapshot()).toEqual({
      entries: [
        { id: loan.id, ...loanFields, label: 'Lent', detail: 'Money', summary: 'Lent, Money' },
        { id: clamps.id, ...clampsFields, label: 'Borrowed', detail: 'Item', summary: 'Borrowed, Item' },
      ],
    });
  });

  test('adds only initials in the initials mode', async () => {
    const { appContext, loan, clamps } = await createLedger();

    await updateSettings(appContext, { widgetPrivacy: 'initials' });

    expect(await getPublishedEntries(appContext)).toEqual([
      { id: loan.id, ...loanFields, label: 'SB', detail: 'Lent · Money', summary: 'SB, Lent, Money' },
      { id: clamps.id, ...clampsFields, label: 'P', detail: 'Borrowed · Item', summary: 'P, Borrowed, Item' },
    ]);
  });

  test('holds names, remaining amounts and items in the full mode', async () => {
    const { appContext, loan, clamps } = await createLedger();

    await updateSettings(appContext, { widgetPrivacy: 'full' });

    expect(await getPublishedEntries(appContext)).toEqual([
      { id: loan.id, ...loanFields, label: 'Sam Berg', detail: '30.00 EUR', summary: 'Sam Berg, Lent, 30.00 EUR' },
      { id: clamps.id, ...clampsFields, label: 'Priya', detail: '3 × Clamps', summary: 'Priya, Borrowed, 3 × Clamps' },
    ]);
  });

  test('redacts everything for an unknown privacy mode', async () => {
    const { appContext } = await createLedger();

    await updateSettings(appContext, { widgetPrivacy: 'everything' });

    expect(await getPublishedEntries(appContext)).toMatchObject([{ label: 'Lent' }, { label: 'Borrowed' }]);
  });

  test('keeps template syntax in a title as text', async () => {
    const appContext = await createTestContext();
    await updateSettings(appContext, { widgetPrivacy: 'full' });

    await createTestEntry(appContext, { ...CLAMPS, title: '{{quantity}} & $t(x)' });

    expect(await getPublishedEntries(appContext)).toMatchObject([{ detail: '3 × {{quantity}} & $t(x)' }]);
  });

  test('names an entry whose person has not synced yet', async () => {
    const { appContext } = await createLedger();
    await appContext.database.write((executor) => executor.run('DELETE FROM people'));

    await updateSettings(appContext, { widgetPrivacy: 'full' });

    expect(await getPublishedEntries(appContext)).toMatchObject([{ label: 'Someone' }, { label: 'Someone' }]);
  });

  test('omits undated entries', async () => {
    const appContext = await createTestContext();

    await createTestEntry(appContext, { dueOn: null });

    expect(await getPublishedEntries(appContext)).toEqual([]);
  });

  test('is published by a commit alone', async () => {
    const { appContext, loan, clamps } = await createLedger();
    const publication = new Promise((resolve) => appContext.widgets.subscribe(resolve));

    await completeEntry(appContext, loan.id);
    await publication;

    expect(appContext.widgets.getSnapshot().entries).toMatchObject([{ id: clamps.id }]);
  });
});

describe('widget content', () => {
  test.each([
    ['2027-01-06', 0, 0],
    ['2027-01-07', 0, 1],
    ['2027-01-10', 1, 1],
    ['2027-01-11', 2, 0],
  ])('on %s one snapshot gives %i overdue and %i due today', async (today, overdueCount, dueTodayCount) => {
    const { appContext } = await createLedger();

    expect(getWidgetContent(appContext.widgets.getSnapshot(), today)).toMatchObject({ overdueCount, dueTodayCount });
  });

  test('lists the three earliest due dates', async () => {
    const { appContext } = await createLedger();
    await createTestEntry(appContext, { dueOn: '2027-03-01' });
    await createTestEntry(appContext, { dueOn: '2027-01-14' });

    const { rows } = getWidgetContent({ entries: await getPublishedEntries(appContext) }, '2027-01-10');

    expect(rows.map((row) => row.daysUntilDue)).toEqual([-3, 0, 4]);
  });

  test('previews every mode whatever the stored one', async () => {
    const { appContext } = await createLedger();

    expect(await getWidgetPreviews(appContext)).toMatchObject({
      isExample: false,
      contentByMode: {
        counts_only: { rows: [{ label: 'Lent' }, { label: 'Borrowed' }] },
        initials: { rows: [{ label: 'SB' }, { label: 'P' }] },
        full: { rows: [{ label: 'Sam Berg' }, { label: 'Priya' }] },
      },
    });
  });
});

describe('shortcut snapshot', () => {
  test('is unredacted whatever the widget privacy mode', async () => {
    const { appContext } = await createLedger();

    expect(appContext.shortcuts.getSnapshot().entries).toMatchObject([
      { personName: 'Sam Berg', title: 'Concert tickets', remaining: { amountMinor: 3000, currency: 'EUR' } },
      { personName: 'Priya', title: 'Clamps', quantity: 3, remaining: null },
    ]);
  });

  test('carries the ISO 4217 decimal places of each amount', async () => {
    const appContext = await createTestContext();

    await createTestEntry(appContext, { amountMinor: 1234, currency: 'KWD' });
    await appContext.reconcileDerivedState();

    expect(appContext.shortcuts.getSnapshot().entries).toMatchObject([{ remaining: { decimalPlaces: 3 } }]);
  });

  test('lists a person who has no open entry', async () => {
    const { appContext, loan } = await createLedger();

    await completeEntry(appContext, loan.id);
    await appContext.reconcileDerivedState();

    expect(appContext.shortcuts.getSnapshot().people).toMatchObject([{ name: 'Priya' }, { name: 'Sam Berg' }]);
  });
});
