import {foldCase, normalizeText, truncateText} from '../../src/domain/text';

test.each([
  ['STUDIO', 'studio'],
  ['MÜLLER', 'müller'],
  ['Mu\u0308ller', 'müller'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Kadıköy', 'kadiköy'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ＡＴＭ', 'atm'],
])('foldCase maps %s to %s', (text, expectedKey) => {
  expect(foldCase(text)).toBe(expectedKey);
});

test('normalizeText trims the text and removes NUL', () => {
  expect(normalizeText('\0 Paint,\0 brushes\n')).toBe('Paint, brushes');
});

test('truncateText keeps a surrogate pair whole', () => {
  expect(truncateText('a🎨🎨', 2)).toBe('a🎨');
});
