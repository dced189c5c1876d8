/** Each audit returns one line for each problem that it finds. */
import axe from 'axe-core';

export async function findAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const {violations} = await page.evaluate(() =>
    window.axe.run('#root', {
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      rules: {
        // Experimental, and contrary to a row that reads as one sentence.
        'label-content-name-mismatch': {enabled: false},
        // These two concern the browser's Tab order, which only the preview has.
        'aria-hidden-focus': {enabled: false},
        'scrollable-region-focusable': {enabled: false},
      },
    }),
  );
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.replace(/ class="[^"]*"/g, '')}`),
  );
}

export function findSmallTouchTargets(page) {
  const controls = ['button', 'checkbox', 'radio', 'tab']
    .map(role => page.getByRole(role))
    .reduce((all, next) => all.or(next));
  return controls.evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.closest('#root') &&
          Math.min(element.offsetWidth, element.offsetHeight) < 44,
      )
      .map(
        element =>
          `${element.offsetWidth}x${element.offsetHeight} target: ${element.ariaLabel ?? element.textContent}`,
      ),
  );
}

/** Finds amounts cut by an ellipsis, and any text that a view clips sideways or that leaves the window. */
export function findClippedText(page) {
  return page
    .locator('#root [dir="auto"]:not(input, textarea)')
    .evaluateAll(elements => {
      function isClippedByAncestor(element) {
        const {left, right} = element.getBoundingClientRect();
        for (
          let ancestor = element.parentElement;
          ancestor;
          ancestor = ancestor.parentElement
        ) {
          const {overflowX} = getComputedStyle(ancestor);
          if (overflowX === 'auto') {
            return false;
          }
          const bounds = ancestor.getBoundingClientRect();
          if (
            overflowX !== 'visible' &&
            (left < bounds.left - 1 || right > bounds.right + 1)
          ) {
            return true;
          }
        }
        return false;
      }

      const isTruncatedAmount = element =>
        /^[+−]?(\p{Sc}|[A-Z]{3}\s)[\d.,]+$/u.test(element.textContent) &&
        element.scrollWidth > element.clientWidth;
      const isInSwipedRow = element =>
        element.closest('[style*="translateX(-"]');

      return elements
        .filter(element => element.checkVisibility() && !isInSwipedRow(element))
        .filter(
          element => isTruncatedAmount(element) || isClippedByAncestor(element),
        )
        .map(element => `clipped: ${element.textContent}`);
    });
}

/** Starts recording errors, warnings and requests to other origins. Returns the growing list. */
export function recordPageProblems(page, baseURL) {
  const problems = [];
  page.on('pageerror', error => problems.push(`exception: ${error.message}`));
  page.on(
    'console',
    message =>
      ['error', 'warning'].includes(message.type()) &&
      // React logs the error that the recovery scenes provoke.
      !/^(UnusableDatabase|StorageFull)Error/.test(message.text()) &&
      problems.push(`console: ${message.text()}`),
  );
  page.on(
    'request',
    request =>
      request.url().startsWith('http') &&
      !request.url().startsWith(baseURL) &&
      problems.push(`request: ${request.url()}`),
  );
  return problems;
}
