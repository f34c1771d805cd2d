import { i18n } from '../../src/locales/i18n';

const THREATENING_WORDS =
  /\b(debts?|debtor|delinquent|default|demand|must|immediately|urgent|final|warning|legal|lawyer|court|police|sue|consequences?|penalty|interest|fees?|fail|or else|otherwise|last chance)\b/i;

function listTemplates(resource) {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listTemplates);
}

function getTemplates(key) {
  return listTemplates(i18n.getResource('en', 'translation', key));
}

test.each(['message', 'statement', 'documents'])('no %s template has a threatening word', (key) => {
  expect(getTemplates(key).filter((template) => THREATENING_WORDS.test(template))).toEqual([]);
});

test.each(['friendly', 'neutral', 'direct'])('the %s templates use only placeholders that are filled', (tone) => {
  const unknownPlaceholder = /{{(?!(name|subject|date|amount)}})/;

  expect(getTemplates(`message.${tone}`).filter((template) => unknownPlaceholder.test(template))).toEqual([]);
});
