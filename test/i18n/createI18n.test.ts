import {createI18n} from '../../src/i18n/createI18n';

test('the nonBreaking format replaces only the spaces of its value', () => {
  const {t} = createI18n({decimalSeparator: '.', groupingSeparator: ','});

  expect(t('files.modifiedOn', {date: 'Mar 12, 2027'})).toBe(
    'Modified Mar\u00a012,\u00a02027',
  );
});
