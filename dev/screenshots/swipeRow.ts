import type {Locator, Page} from '@playwright/test';
import {waitUntilSettled} from './scene';

export async function swipeRowLeft(page: Page, row: Locator): Promise<void> {
  await waitUntilSettled(page);
  const y = await row.evaluate(element => {
    const {top, height} = element.getBoundingClientRect();
    return top + height / 2;
  });
  await page.mouse.move(280, y);
  await page.mouse.down();
  await page.mouse.move(70, y, {steps: 8});
  await page.mouse.up();
  await waitUntilSettled(page);
}
