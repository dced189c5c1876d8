/**
 * Without options, regenerates the pictures in docs/screenshots. With `--scene`
 * (a regular expression), captures those scenes into build/screenshots:
 *
 *   npm run screenshots -- --scene '^ledger' --size phone,tablet --theme light,dark --text-scale 2
 */
import {parseArgs} from 'node:util';
import {chromium, type Browser} from '@playwright/test';
import {z} from 'zod';
import {getChromiumLaunchOptions} from '../chromium';
import {serveProductionPreview} from '../servePreview';
import {ALL_SCENES} from './allScenes';
import {showScene, WINDOW_SIZES} from './scene';

type SizeName = keyof typeof WINDOW_SIZES;
type Shot = readonly [
  sceneName: string,
  size: SizeName,
  theme: 'light' | 'dark',
];

const DOCUMENTATION_SHOTS: Shot[] = [
  ['ledger', 'phone', 'light'],
  ['entry', 'phone', 'light'],
  ['export', 'phone', 'light'],
  ['reports', 'phone', 'dark'],
  ['reconcile', 'phone', 'light'],
  ['import', 'phone', 'light'],
  ['files', 'phone', 'light'],
  ['ledger', 'tabletLandscape', 'light'],
];

const {values: options} = parseArgs({
  options: {
    scene: {type: 'string'},
    size: {type: 'string', default: 'phone'},
    theme: {type: 'string', default: 'light'},
    'text-scale': {type: 'string'},
  },
});

function listRequestedShots(scenePattern: RegExp): Shot[] {
  const sizes = z
    .array(z.enum(Object.keys(WINDOW_SIZES) as SizeName[]))
    .parse(options.size.split(','));
  const themes = z
    .array(z.enum(['light', 'dark']))
    .parse(options.theme.split(','));
  return ALL_SCENES.filter(({name}) => scenePattern.test(name)).flatMap(
    ({name}) =>
      sizes.flatMap(size => themes.map((theme): Shot => [name, size, theme])),
  );
}

async function captureShot(
  browser: Browser,
  baseURL: string,
  shot: Shot,
  outputDirectory: string,
) {
  const [sceneName, size, colorScheme] = shot;
  const scene = ALL_SCENES.find(({name}) => name === sceneName);
  if (!scene) {
    throw new RangeError(
      `sceneName must name a scene, received "${sceneName}"`,
    );
  }
  const page = await browser.newPage({
    baseURL,
    colorScheme,
    viewport: WINDOW_SIZES[size],
    deviceScaleFactor: 2,
  });
  page.on('pageerror', error =>
    console.error(`${sceneName}: ${error.message}`),
  );
  await showScene(page, scene, options['text-scale']);
  const path = `${outputDirectory}/${shot.join('-')}.png`;
  await page.screenshot({path});
  await page.close();
  console.log(path);
}

async function captureScreenshots() {
  const {baseUrl, closeServer} = await serveProductionPreview();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const shot of options.scene
      ? listRequestedShots(new RegExp(options.scene))
      : DOCUMENTATION_SHOTS) {
      await captureShot(
        browser,
        baseUrl,
        shot,
        options.scene ? 'build/screenshots' : 'docs/screenshots',
      );
    }
  } finally {
    await browser.close();
    await closeServer();
  }
}

captureScreenshots();
