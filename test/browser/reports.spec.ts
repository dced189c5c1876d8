import {expect, test} from '@playwright/test';
import {
  openFile,
  openPreview,
  pressButton,
  WINDOW_SIZES,
} from '../../dev/screenshots/scene';
import {enterStatement} from '../../dev/screenshots/scenes/reconcileScenes';
import {openReports} from '../../dev/screenshots/scenes/reportsScenes';

test('the chart library is fetched when Reports opens, not at launch', async ({
  page,
}) => {
  const scriptTexts: Promise<string>[] = [];
  page.on('response', response => {
    if (response.request().resourceType() === 'script') {
      scriptTexts.push(response.text());
    }
  });
  const hasFetchedEcharts = async () =>
    (await Promise.all(scriptTexts)).some(text =>
      text.includes('_echarts_instance_'),
    );
  await openPreview(page, {sample: 'studio'});
  await openFile(page);
  expect(await hasFetchedEcharts()).toBe(false);

  await pressButton(page, 'Reports');

  await expect.poll(hasFetchedEcharts).toBe(true);
});

test('axis labels stay inside their chart with the largest amounts and text', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.smallPhone);
  await openPreview(page, {sample: 'extreme', textScale: '2'});
  await openReports(page);

  const overflows = await page.locator('svg text').evaluateAll(labels =>
    labels.map(label => {
      const box = label.getBoundingClientRect();
      const chart = label.closest('svg').getBoundingClientRect();
      return box.left < chart.left || box.right > chart.right;
    }),
  );

  expect(new Set(overflows)).toEqual(new Set([false]));
});

test('a tablet shows the categories beside the monthly bars', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.tablet);
  await openPreview(page, {sample: 'studio'});
  await openReports(page);

  const categories = await page.getByText('Where it went').boundingBox();
  const trend = await page.getByText('In and out by month').boundingBox();

  expect(trend.x).toBeGreaterThan(categories.x + categories.width);
});

test('a tick that finishes Reconcile leaves its row in position', async ({
  page,
}) => {
  await page.setViewportSize(WINDOW_SIZES.smallPhone);
  await openPreview(page, {sample: 'studio'});
  await openFile(page);
  await enterStatement('2667.92')(page);
  const checkbox = page.getByRole('checkbox', {name: 'Cleared, City Power'});
  const expectedBox = await checkbox.boundingBox();

  await checkbox.click();
  await page.getByText('Reconciled').waitFor();

  expect(await checkbox.boundingBox()).toEqual(expectedBox);
});
