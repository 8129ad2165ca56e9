/** Renders the SVG layers in this directory to the PNG files of both native projects. */
const fs = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Trocarta/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [2, 3];

const LAYER_SIZE = 108;
const LEGACY_ICON_SIZE = 48;
/** The size at which Android 12 draws a splash screen icon. */
const LAUNCH_IMAGE_SIZE = 288;

/** A launcher shows the central 72 units of each layer. */
const FLATTENED_ICON = {
  layers: ['background', 'foreground'],
  viewBox: '18 18 72 72',
};

const androidImages = Object.entries(ANDROID_SCALES).flatMap(
  ([density, scale]) => [
    ...['background', 'foreground', 'monochrome'].map(layer => ({
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layer}.png`,
      size: LAYER_SIZE * scale,
      layers: [layer],
    })),
    {
      ...FLATTENED_ICON,
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      size: LEGACY_ICON_SIZE * scale,
      borderRadius: '22%',
    },
    {
      outputPath: `${ANDROID_RESOURCES}/drawable-${density}/launch_image.png`,
      size: LAUNCH_IMAGE_SIZE * scale,
      layers: ['foreground'],
    },
  ],
);

const iosImages = [
  {
    ...FLATTENED_ICON,
    outputPath: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    size: 1024,
    // App Store Connect rejects an icon with an alpha channel.
    isOpaque: true,
  },
  ...IOS_SCALES.map(scale => ({
    outputPath: `${IOS_ASSETS}/LaunchCards.imageset/LaunchCards@${scale}x.png`,
    size: LAUNCH_IMAGE_SIZE * scale,
    layers: ['foreground'],
  })),
];

function readLayer(name) {
  return fs.readFileSync(path.join(__dirname, `${name}.svg`), 'utf8');
}

async function renderImage(page, image) {
  const {viewBox = `0 0 ${LAYER_SIZE} ${LAYER_SIZE}`, borderRadius = 0} = image;
  await page.setViewportSize({width: image.size, height: image.size});
  await page.setContent(`
    <svg viewBox="${viewBox}" style="position: fixed; inset: 0; border-radius: ${borderRadius}">
      <svg width="${LAYER_SIZE}" height="${LAYER_SIZE}">${image.layers.map(readLayer).join('')}</svg>
    </svg>`);
  await page.screenshot({
    path: image.outputPath,
    omitBackground: !image.isOpaque,
  });
}

async function renderIcons(executablePath) {
  const browser = await chromium.launch({executablePath});
  const page = await browser.newPage();
  for (const image of [...androidImages, ...iosImages]) {
    await renderImage(page, image);
  }
  await browser.close();
}

renderIcons(process.argv[2]);
