import type {Page} from '@playwright/test';

export const WINDOW_SIZES = {
  smallPhone: {width: 320, height: 568},
  phone: {width: 390, height: 844},
  phoneLandscape: {width: 844, height: 390},
  tablet: {width: 768, height: 1024},
  tabletLandscape: {width: 1180, height: 820},
  desktop: {width: 1440, height: 900},
};

/** One state of the app, for screenshots and for the accessibility and layout checks. */
export interface Scene {
  name: string;
  /** A name from dev/samples/samples.ts. Without one, the app starts empty. */
  sample?: string;
  /** Drives the app from launch to the state, and waits for it. Must work at every window size. */
  reachState(page: Page): Promise<void>;
}

export async function openPreview(
  page: Page,
  {sample, textScale}: {sample?: string; textScale?: string} = {},
): Promise<void> {
  const parameters = new URLSearchParams({
    today: '2027-03-18',
    ...(sample && {sample}),
    ...(textScale && {textScale}),
  });
  await page.goto(`/?${parameters}`);
}

/** A string must be the button's whole name. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', {name, exact: true}).click();
}

/** Opens the first file of the list, or the one whose name starts with `fileName`. */
export async function openFile(page: Page, fileName = ''): Promise<void> {
  await page
    .getByRole('button', {name: new RegExp(`^${fileName}.*Modified`)})
    .first()
    .click();
  await page.getByRole('group', {name: /current balance/}).waitFor();
}

/** Resolves when no animation runs and the document has not changed for ten frames. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      childList: true,
      characterData: true,
      subtree: true,
    });
    while (stableFrameCount < 10) {
      await new Promise(requestAnimationFrame);
      const isAnimating = document
        .getAnimations()
        .some(
          animation =>
            animation.playState === 'running' &&
            animation.effect?.getTiming().iterations !== Infinity,
        );
      stableFrameCount = isAnimating ? 0 : stableFrameCount + 1;
    }
    observer.disconnect();
  });
}

export async function showScene(
  page: Page,
  scene: Scene,
  textScale?: string,
): Promise<void> {
  await openPreview(page, {sample: scene.sample, textScale});
  await scene.reachState(page);
  await waitUntilSettled(page);
}

/** A button name to press, or any other step. */
type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export function defineScene(
  name: string,
  sample: string | undefined,
  ...steps: Step[]
): Scene {
  return {
    name,
    sample,
    async reachState(page) {
      for (const step of steps) {
        await (typeof step === 'function'
          ? step(page)
          : pressButton(page, step));
      }
    },
  };
}

export function fillField(label: string, text: string): Step {
  return page =>
    page.getByRole('textbox', {name: label, exact: true}).fill(text);
}

export function waitForText(text: string | RegExp): Step {
  return page => page.getByText(text).first().waitFor();
}
