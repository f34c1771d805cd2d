import { completeEntry, deleteEntry, updateEntry } from '../../src/services/entries';
import { getEntryDetail, getHomeData } from '../../src/services/entryQueries';
import { updatePerson } from '../../src/services/people';
import { getPerson, getPersonSuggestions } from '../../src/services/personSearch';
import { getDuplicatePeople, markPeopleDistinct, mergePeople } from '../../src/services/sync/mergePeople';
import { dismissUnmatchedRepayment, getUnmatchedRepayments } from '../../src/services/sync/unmatchedRepayments';
import { createSyncedDevice, syncDevices } from '../support/syncDevices';
import { createTestEntry, createTestRepayment } from '../support/testContext';

let phone;
let tablet;

beforeEach(async () => {
  phone = await createSyncedDevice();
  tablet = await createSyncedDevice(phone);
});

describe('unmatched repayments', () => {
  let entry;
  let repaymentId;

  beforeEach(async () => {
    entry = await createTestEntry(phone);
    await syncDevices(phone, tablet);
    repaymentId = await createTestRepayment(tablet, entry, 2000);
  });

  test.each([
    ['entryDeleted', () => deleteEntry(phone, entry.id)],
    ['currencyDiffers', () => updateEntry(phone, entry.id, { currency: 'USD' })],
    ['entryIsItem', () => updateEntry(phone, entry.id, { kind: 'item' })],
  ])('are listed on both devices with reason %s', async (reason, changeEntry) => {
    await changeEntry();

    await syncDevices(phone, tablet, phone);

    const expected = [{ id: repaymentId, amountMinor: 2000, currency: 'EUR', personName: 'Sam', reason }];
    expect(await getUnmatchedRepayments(phone)).toMatchObject(expected);
    expect(await getUnmatchedRepayments(tablet)).toMatchObject(expected);
  });

  describe('in another currency', () => {
    beforeEach(async () => {
      await updateEntry(phone, entry.id, { currency: 'USD' });
      await syncDevices(phone, tablet, phone);
    });

    test('disappear from every device when dismissed', async () => {
      await dismissUnmatchedRepayment(phone, repaymentId);

      await syncDevices(phone, tablet);

      expect(await getUnmatchedRepayments(tablet)).toEqual([]);
    });

    test('do not reopen a settled entry when dismissed', async () => {
      await completeEntry(phone, entry.id);

      await dismissUnmatchedRepayment(phone, repaymentId);

      expect((await getEntryDetail(phone, entry.id)).status).toBe('completed');
    });

    test('count again, and cannot be dismissed, once the currency is changed back', async () => {
      await updateEntry(phone, entry.id, { currency: 'EUR' });

      await dismissUnmatchedRepayment(phone, repaymentId);

      expect((await getEntryDetail(phone, entry.id)).remainingMinor).toBe(3000);
    });
  });
});

describe('one name added on two devices', () => {
  let olderId;
  let newerId;

  beforeEach(async () => {
    olderId = (await createTestEntry(phone, { personName: 'zoe' })).personId;
    tablet.clock.advanceTime(1000);
    newerId = (await createTestEntry(tablet, { personName: 'Zoë' })).personId;
    await syncDevices(phone, tablet, phone);
  });

  test('is offered for merging, whatever its case and accents', async () => {
    expect(await getDuplicatePeople(phone, olderId)).toMatchObject([{ id: newerId }]);
  });

  test('is no longer offered on either person once marked distinct', async () => {
    await markPeopleDistinct(phone, olderId, newerId);

    expect([await getDuplicatePeople(phone, olderId), await getDuplicatePeople(phone, newerId)]).toEqual([[], []]);
  });

  test('merges into one person with both entries, spelt as the person that was open', async () => {
    await mergePeople(phone, newerId, olderId);

    await syncDevices(phone, tablet);

    const expectedEntry = { personId: olderId, personName: 'Zoë' };
    expect((await getHomeData(tablet)).entries).toMatchObject([expectedEntry, expectedEntry]);
  });

  test('keeps both notes', async () => {
    await updatePerson(phone, olderId, { note: 'Flatmate' });
    await updatePerson(phone, newerId, { note: 'Pays by transfer' });

    await mergePeople(phone, olderId, newerId);

    expect((await getPerson(phone, olderId)).note).toBe('Flatmate\nPays by transfer');
  });

  test('refuses to merge notes that together exceed the limit', async () => {
    await updatePerson(phone, olderId, { note: 'a'.repeat(3000) });
    await updatePerson(phone, newerId, { note: 'b'.repeat(3000) });

    await expect(mergePeople(phone, olderId, newerId)).rejects.toMatchObject({ code: 'noteTooLong' });
  });

  test('leaves one person when the devices merge in opposite directions', async () => {
    await mergePeople(phone, olderId, newerId);
    await mergePeople(tablet, newerId, olderId);

    await syncDevices(phone, tablet, phone);

    expect(await getPersonSuggestions(phone, 'zoe')).toMatchObject([{ id: olderId, deletedAt: null }]);
  });
});
