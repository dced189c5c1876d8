import {
  createSuggestionMatcher,
  findNextCheckNumber,
} from '../../src/domain/suggestions';

function listMatches(candidates, typedText) {
  return createSuggestionMatcher(candidates, text => text)(typedText);
}

describe('createSuggestionMatcher', () => {
  test('offers the first eight candidates before any typing', () => {
    expect(listMatches([...'abcdefghij'], '')).toEqual([...'abcdefgh']);
  });

  test('lists prefix matches before other matches', () => {
    expect(listMatches(['Corner Print', 'Rent', 'Print sale'], 'pri')).toEqual([
      'Print sale',
      'Corner Print',
    ]);
  });

  test('ignores case beyond ASCII', () => {
    expect(listMatches(['Café Müller'], 'MÜL')).toEqual(['Café Müller']);
  });
});

test.each([
  ['is undefined without a previous check', [], undefined],
  ['follows the latest check, not the highest', ['1042', '5000'], '1043'],
  ['skips a used number', ['1042', '1043'], '1044'],
  ['keeps leading zeros', ['0099'], '0100'],
  ['grows by a digit', ['999'], '1000'],
])('findNextCheckNumber %s', (_, checkNumbers, expectedNumber) => {
  expect(findNextCheckNumber(checkNumbers)).toBe(expectedNumber);
});
