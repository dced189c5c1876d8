/** Renders the SVG layers in icon/ to every PNG of the native projects. Run from the project root. */
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {getChromiumLaunchOptions} from '../chromium';

type Layer = 'background' | 'foreground' | 'monochrome';

interface IconImage {
  outputPath: string;
  layers: Layer[];
  /** In pixels. */
  imageSize: number;
  /** Side of the centered tile that clips the layers, as a fraction of `imageSize`. */
  tileFraction: number;
  /** Side of each layer, as a multiple of the tile's. */
  layerScale: number;
  isRounded: boolean;
}

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Counterfoil/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

/** An adaptive layer measures 108 dp, of which a launcher shows the central 72 dp. */
const LAYER_DP = 108;
const VISIBLE_LAYER_DP = 72;
const LEGACY_ICON_DP = 48;
const LAUNCH_ICON_DP = 120;
/** Android's splash screen scales its drawable to this size. */
const SPLASH_DRAWABLE_DP = 288;

const FLATTENED_ICON: Omit<IconImage, 'outputPath' | 'imageSize'> = {
  layers: ['background', 'foreground'],
  tileFraction: 1,
  layerScale: LAYER_DP / VISIBLE_LAYER_DP,
  isRounded: true,
};

function listLauncherImages(density: string, scale: number): IconImage[] {
  const pathPrefix = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
  const adaptiveLayers: Layer[] = ['background', 'foreground', 'monochrome'];
  return [
    {
      ...FLATTENED_ICON,
      outputPath: `${pathPrefix}.png`,
      imageSize: LEGACY_ICON_DP * scale,
      tileFraction: 44 / LEGACY_ICON_DP,
    },
    ...adaptiveLayers.map(layer => ({
      outputPath: `${pathPrefix}_${layer}.png`,
      layers: [layer],
      imageSize: LAYER_DP * scale,
      tileFraction: 1,
      layerScale: 1,
      isRounded: false,
    })),
  ];
}

const ICON_IMAGES: IconImage[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    listLauncherImages(density, scale),
  ),
  {
    ...FLATTENED_ICON,
    outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_icon.png`,
    imageSize: SPLASH_DRAWABLE_DP * ANDROID_DENSITIES.xxxhdpi,
    tileFraction: LAUNCH_ICON_DP / SPLASH_DRAWABLE_DP,
  },
  {
    ...FLATTENED_ICON,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    imageSize: 1024,
    // The App Store requires an opaque square, and applies its own mask.
    isRounded: false,
  },
  ...[2, 3].map(scale => ({
    ...FLATTENED_ICON,
    outputPath: `${IOS_ASSETS}/LaunchIcon.imageset/LaunchIcon@${scale}x.png`,
    imageSize: LAUNCH_ICON_DP * scale,
  })),
];

function buildIconHtml(image: IconImage): string {
  const backgrounds = image.layers.map(layer => {
    const svg = readFileSync(`dev/release/icon/${layer}.svg`, 'base64');
    return `url(data:image/svg+xml;base64,${svg}) center / ${image.layerScale * 100}%`;
  });
  // CSS lists the top background first.
  return `<div style="
    position: fixed;
    inset: ${(1 - image.tileFraction) * 50}%;
    border-radius: ${image.isRounded ? 22.5 : 0}%;
    background: ${backgrounds.reverse().join(', ')}"></div>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const image of ICON_IMAGES) {
      const {imageSize, outputPath} = image;
      await page.setViewportSize({width: imageSize, height: imageSize});
      await page.setContent(buildIconHtml(image));
      await page.screenshot({path: outputPath, omitBackground: true});
    }
  } finally {
    await browser.close();
  }
  console.log(`Wrote ${ICON_IMAGES.length} images.`);
}

void generateIcons();
