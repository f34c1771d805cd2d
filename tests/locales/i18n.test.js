import { i18n } from '../../src/locales/i18n';

test.each(['Tom & Jerry', '{{amount}}', '$t(x)', '$&', '<b>Sam</b>'])('interpolates the value %s as typed', (name) => {
  const text = i18n.t('missingKey', { defaultValue: 'Hi {{name}}, {{amount}}', name, amount: '5.00 EUR' });

  expect(text).toBe(`Hi ${name}, 5.00 EUR`);
});
