import type {Page} from '@playwright/test';
import {
  defineScene,
  openFile,
  pressButton,
  waitForText,
  waitUntilSettled,
} from '../scene';

/** Opens Reconcile for the active ledger and enters the statement's balance. */
export function enterStatement(balance: string) {
  return async (page: Page) => {
    await pressButton(page, 'Reconcile');
    const input = page.getByRole('textbox', {name: 'Statement balance'});
    await input.fill(balance);
    await waitUntilSettled(page);
    await input.blur();
    // A small window takes the statement in a sheet.
    const continueButton = page.getByRole('button', {name: 'Continue'});
    if ((await continueButton.count()) > 0) {
      await continueButton.click();
    }
  };
}

export const RECONCILE_SCENES = [
  defineScene(
    'reconcile',
    'studio',
    openFile,
    enterStatement('2667.92'),
    waitForText('matches the difference'),
  ),
  defineScene(
    'reconcile-start',
    'studio',
    openFile,
    'Reconcile',
    waitForText('Statement balance'),
  ),
  defineScene(
    'reconcile-wrong-sign',
    'studio',
    openFile,
    enterStatement('2953.42'),
    waitForText('Make deposit'),
  ),
  defineScene(
    'reconcile-missing-fee',
    'studio',
    openFile,
    page => page.getByRole('tab', {name: 'Savings'}).click(),
    enterStatement('8346.47'),
    waitForText('Add fee'),
  ),
  defineScene(
    'reconcile-finished',
    'studio',
    openFile,
    enterStatement('2667.92'),
    page => page.getByRole('checkbox', {name: 'Cleared, City Power'}).click(),
    waitForText('Reconciled'),
  ),
  defineScene(
    'reconcile-extreme',
    'extreme',
    openFile,
    enterStatement('0'),
    waitForText('matches the difference'),
  ),
];
