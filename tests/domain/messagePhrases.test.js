import {
  forceLeftToRight,
  getGreetingName,
  getItemPhrase,
  getPurposePhrase,
  removeOwnerPrefix,
} from '../../src/domain/messagePhrases';

test.each([
  ['Sam', 'Sam'],
  ['Sam Berg', 'Sam'],
  ['Anne-Marie O’Neill', 'Anne-Marie'],
  ['Νίκος 🎸', 'Νίκος'],
  ['Sam, flatmate', 'Sam'],
  ['محمد (work)', 'محمد'],
  ['Aunt May from Leeds', 'Aunt May'],
  ['Dr. Okafor', 'Dr. Okafor'],
  ['J Smith', 'J Smith'],
  ['Tom & Jerry', 'Tom & Jerry'],
  ['Mum and Dad', 'Mum and Dad'],
  ['عبد الله', 'عبد الله'],
])('greets %s as %s', (name, expectedName) => {
  expect(getGreetingName(name)).toBe(expectedName);
});

test.each([
  ['Concert tickets', 'Concert tickets'],
  ['For pizza', 'pizza'],
  ['Your half of the rent', 'your half of the rent'],
  ['Dinner!', 'Dinner'],
  ['Forest trip', 'Forest trip'],
  ['???', '???'],
])('phrases the purpose %s as %s', (title, expectedPhrase) => {
  expect(getPurposePhrase(title)).toBe(expectedPhrase);
});

test.each([
  ['Ladder', 'Ladder', true],
  ['iPad', 'iPad', true],
  ['A ladder', 'ladder', true],
  ['Thermos.', 'Thermos', true],
  ['My blue tent', 'my blue tent', false],
  ['The Hobbit', 'The Hobbit', false],
  ['A Wizard of Earthsea', 'A Wizard of Earthsea', false],
  ['Dad’s saw', 'Dad’s saw', false],
])('phrases the item %s as %s with needsDeterminer %s', (title, text, needsDeterminer) => {
  expect(getItemPhrase(title)).toEqual({ text, needsDeterminer });
});

test.each([
  ['Priya’s ladder', 'ladder'],
  ["priya's Kindle", 'Kindle'],
  ['Her ladder', 'ladder'],
  ['Dad’s saw', 'Dad’s saw'],
  ['His Dark Materials', 'His Dark Materials'],
])('reduces the title %s of an item that Priya owns to %s', (title, expectedTitle) => {
  expect(removeOwnerPrefix(title, 'Priya Rao')).toBe(expectedTitle);
});

test('removes the name of an owner whose lower case is longer', () => {
  expect(removeOwnerPrefix('İpek’s ladder', 'İpek')).toBe('ladder');
});

test('adds a left-to-right mark only to lines whose first letter is right-to-left', () => {
  expect(forceLeftToRight('محمد, hello\n\n• אוהל\nHi محمد')).toBe('\u200eمحمد, hello\n\n\u200e• אוהל\nHi محمد');
});
