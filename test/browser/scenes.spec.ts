import {expect, test} from '@playwright/test';
import {ALL_SCENES} from '../../dev/screenshots/allScenes';
import {
  showScene,
  waitUntilSettled,
  WINDOW_SIZES,
} from '../../dev/screenshots/scene';
import {
  findAccessibilityViolations,
  findClippedText,
  findSmallTouchTargets,
  recordPageProblems,
} from './pageAudits';

async function findClippedTextAtEverySize(page) {
  const problems = [];
  for (const [sizeName, windowSize] of Object.entries(WINDOW_SIZES)) {
    await page.setViewportSize(windowSize);
    await waitUntilSettled(page);
    problems.push(
      ...(await findClippedText(page)).map(problem => `${sizeName} ${problem}`),
    );
  }
  return problems;
}

let pageProblems;

test.beforeEach(({page, baseURL}) => {
  pageProblems = recordPageProblems(page, baseURL);
});

test.afterEach(() => {
  expect(pageProblems).toEqual([]);
});

for (const scene of ALL_SCENES) {
  test.describe(scene.name, () => {
    test('is accessible in both themes', async ({page}) => {
      await showScene(page, scene);
      const problems = [
        ...(await findSmallTouchTargets(page)),
        ...(await findAccessibilityViolations(page)),
      ];

      await page.emulateMedia({colorScheme: 'dark'});
      await waitUntilSettled(page);

      expect([
        ...problems,
        ...(await findAccessibilityViolations(page)),
      ]).toEqual([]);
    });

    for (const textScale of ['1', '2']) {
      test(`clips nothing at any window size, with text scale ${textScale}`, async ({
        page,
      }) => {
        await showScene(page, scene, textScale);

        expect(await findClippedTextAtEverySize(page)).toEqual([]);
      });
    }
  });
}
