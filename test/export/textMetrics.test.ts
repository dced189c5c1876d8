import {estimateLineCount} from '../../src/domain/export/pdf/textMetrics';

describe('estimateLineCount at a line width of 10 em', () => {
  test.each([
    ['empty text', '', 1],
    ['words that fit', 'City Power', 1],
    ['words that wrap', 'Northside Properties', 2],
    ['20 narrow letters', 'i'.repeat(20), 1],
    ['20 wide letters', 'W'.repeat(20), 3],
    ['20 CJK characters', '東'.repeat(20), 3],
    ['20 emoji', '🎨'.repeat(20), 4],
    ['a word whose three parts may each take a line', 'WWWWW-WWWWW-WWWWW', 4],
  ])('for %s', (_, text, expectedLineCount) => {
    expect(estimateLineCount(text, 10)).toBe(expectedLineCount);
  });
});
