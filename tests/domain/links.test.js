import * as fc from 'fast-check';
import { AppError } from '../../src/domain/errors';
import { buildEntryLink, buildQuickAddPrefill, findPeopleByName, isAppLink, parseLink } from '../../src/domain/links';
import { i18n } from '../../src/locales/i18n';

const DEFAULTS = { today: '2027-01-10', defaultCurrency: 'EUR' };

function getLinkError(url) {
  try {
    parseLink(url, DEFAULTS);
    return null;
  } catch (error) {
    return error;
  }
}

describe('parseLink', () => {
  test.each([
    ['lendkeep://', { action: 'home' }],
    ['lendkeep://home?', { action: 'home' }],
    ['LENDKEEP:///Overdue/#top', { action: 'overdue' }],
    ['lendkeep://entry?id=7f3a', { action: 'entry', entryId: '7f3a' }],
    ['lendkeep://balance', { action: 'balance' }],
    ['lendkeep://balance?person=+Zo%C3%AB+%26%0ATom%2B', { action: 'balance', personName: 'Zoë & Tom+' }],
  ])('parses %s', (url, expected) => {
    expect(parseLink(url, DEFAULTS)).toEqual(expected);
  });

  test.each([
    ['', { kind: 'money', currency: 'EUR' }],
    ['amount=&due=&item=', { kind: 'money', currency: 'EUR' }],
    ['amount=19.9&title=Dinner', { kind: 'money', amountMinor: 1990, currency: 'EUR', title: 'Dinner' }],
    ['amount=1.234&currency=kwd', { kind: 'money', amountMinor: 1234, currency: 'KWD' }],
    ['item=Ladder&direction=Borrowed', { kind: 'item', title: 'Ladder', direction: 'borrowed' }],
    ['item=Ladder&due=2027-03-31', { kind: 'item', title: 'Ladder', dueOn: '2027-03-31' }],
    ['item=Ladder&due=oneWeek', { kind: 'item', title: 'Ladder', dueOn: '2027-01-17' }],
  ])('reads the entry fields of add?%s', (query, expected) => {
    expect(parseLink(`lendkeep://add?${query}`, DEFAULTS).entryFields).toEqual(expected);
  });

  test.each([
    ['delete?id=1', 'linkUnknownAction'],
    ['constructor', 'linkUnknownAction'],
    ['entry', 'linkEntryMissing'],
    ['add?amuont=5', 'linkUnknownParameter'],
    ['add?__proto__=5', 'linkUnknownParameter'],
    ['add?amount=5&amount=6', 'linkRepeatedParameter'],
    ['add?person=Zo%EB', 'linkEncodingInvalid'],
    [`add?person=${'a'.repeat(81)}`, 'linkTextTooLong'],
    [`add?item=${'a'.repeat(101)}`, 'linkTextTooLong'],
    [`add?title=${'a'.repeat(5000)}`, 'linkTooLong'],
    ['add?direction=gave', 'linkDirectionInvalid'],
    ['add?due=2027-02-30', 'linkDueInvalid'],
    ['add?due=0001-01-01', 'linkDueInvalid'],
    ['add?amount=5&currency=EURO', 'linkCurrencyInvalid'],
    ['add?amount=-5', 'linkAmountInvalid'],
    ['add?amount=1.5&currency=JPY', 'linkAmountInvalid'],
    ['add?amount=5&item=Ladder', 'linkItemWithMoney'],
  ])('rejects malformed link %# with its code', (path, code) => {
    expect(getLinkError(`lendkeep://${path}`)).toMatchObject({ code });
  });

  test('shortens the value that an error quotes', () => {
    expect(getLinkError(`lendkeep://add?due=${'x'.repeat(500)}`).params.value).toBe(`${'x'.repeat(40)}…`);
  });

  test('either parses a link or throws an error that has a message for the user', () => {
    const names = fc.constantFrom('direction', 'person', 'amount', 'currency', 'title', 'item', 'due', 'id');
    const query = fc.array(fc.tuple(names, fc.string({ unit: 'grapheme' })).map((pair) => pair.join('=')));
    const action = fc.constantFrom('add', 'balance', 'entry', '%');
    fc.assert(
      fc.property(action, query, (path, pairs) => {
        const error = getLinkError(`lendkeep://${path}?${pairs.join('&')}`);
        return error === null || (error instanceof AppError && i18n.exists(`errors.${error.code}`));
      }),
      { seed: 5, numRuns: 300 },
    );
  });

  test('reads back the id that buildEntryLink encoded', () => {
    expect(parseLink(buildEntryLink('a&b=c#d'), DEFAULTS).entryId).toBe('a&b=c#d');
  });
});

test.each(['https://example.com/lendkeep://add', 'exp+lendkeep://add'])('isAppLink rejects %s', (url) => {
  expect(isAppLink(url)).toBe(false);
});

describe('findPeopleByName', () => {
  const people = ['Sam', 'Sam Berg', 'Samantha', 'Zoë Kim', 'Eva Berg'].map((name) => ({ name }));

  test.each([
    ['sam', ['Sam']],
    [' ZOE ', ['Zoë Kim']],
    ['Berg', ['Sam Berg', 'Eva Berg']],
    ['Saman', []],
  ])('finds "%s"', (name, expectedNames) => {
    expect(findPeopleByName(people, name).map((person) => person.name)).toEqual(expectedNames);
  });
});

describe('buildQuickAddPrefill', () => {
  function buildPrefill(query, matchingPeople = [], locale = 'en-GB') {
    return buildQuickAddPrefill({ ...parseLink(`lendkeep://add?${query}`, DEFAULTS), matchingPeople }, locale);
  }

  test('leaves out what the link omits, so that the form keeps its defaults', () => {
    expect(buildPrefill('due=none')).toStrictEqual({ kind: 'money', currency: 'EUR' });
  });

  test('writes the amount with the decimal mark of the device', () => {
    expect(buildPrefill('amount=1.234&currency=KWD', [], 'de-DE').amountText).toBe('1,234');
  });

  test('selects the only matching person', () => {
    expect(buildPrefill('person=sam', [{ id: '1', name: 'Sam Berg' }]).person).toEqual({ id: '1', name: 'Sam Berg' });
  });

  test('leaves a name with several matches as typed text', () => {
    expect(buildPrefill('person=Sam', [{ id: '1' }, { id: '2' }]).person).toEqual({ name: 'Sam', isTyped: true });
  });
});
