import {waitUntilSettled} from '../../dev/screenshots/scene';

export function getRow(page, rowNumber) {
  return page.getByRole('button', {name: new RegExp(`^Row ${rowNumber},`)});
}

/** Lists the rows that are wholly inside the list's viewport, from top to bottom. */
export async function listVisibleRows(page) {
  await waitUntilSettled(page);
  return page.getByTestId('row-list').evaluate(list => {
    const viewport = list.getBoundingClientRect();
    return Array.from(list.querySelectorAll('[aria-label^="Row "]'), row => {
      const {top, bottom, left} = row.getBoundingClientRect();
      return {
        rowNumber: parseInt(row.ariaLabel.slice('Row '.length), 10),
        top,
        bottom,
        left,
      };
    })
      .filter(
        row => row.top >= viewport.top - 1 && row.bottom <= viewport.bottom + 1,
      )
      .sort((first, second) => first.top - second.top);
  });
}

export async function scrollRows(page, distance) {
  await page
    .getByTestId('row-list')
    .evaluate((list, offset) => (list.scrollTop += offset), distance);
  await waitUntilSettled(page);
}
