// Renders every app icon from the logo token. The output files are committed.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { logo } from '@nightdome/design-tokens';
import sharp from 'sharp';

/** Keeps the artwork within the central 66/108 of an adaptive icon, which no launcher mask cuts. */
const ADAPTIVE_ICON_SCALE = 0.7;

function renderSvg(cornerRadius) {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${logo.size} ${logo.size}">`,
    `  <rect width="100%" height="100%" rx="${cornerRadius}" fill="${logo.background}"/>`,
    ...logo.shapes.map((shape) => `  <path fill="${shape.fill}" d="${shape.path}"/>`),
    '</svg>\n',
  ].join('\n');
}

/** Opaque and square, as the App Store requires. */
function renderPng(sizePx) {
  return sharp(Buffer.from(renderSvg(0)))
    .resize(sizePx)
    .removeAlpha()
    .png()
    .toBuffer();
}

function renderVectorDrawable(shapes, sizeDp, scale) {
  const center = logo.size / 2;
  return [
    '<vector xmlns:android="http://schemas.android.com/apk/res/android"',
    `    android:width="${sizeDp}dp" android:height="${sizeDp}dp"`,
    `    android:viewportWidth="${logo.size}" android:viewportHeight="${logo.size}">`,
    `    <group android:pivotX="${center}" android:pivotY="${center}" android:scaleX="${scale}" android:scaleY="${scale}">`,
    ...shapes.map(
      (shape) =>
        `        <path android:fillColor="${shape.fill}" android:pathData="${shape.path}" />`,
    ),
    '    </group>',
    '</vector>\n',
  ].join('\n');
}

// Android draws a notification icon as a silhouette, which the sky fill would make solid.
const silhouetteShapes = logo.shapes.slice(1);

const outputs = {
  '../web/public/icon.svg': renderSvg(logo.cornerRadius),
  '../web/public/icon-512.png': await renderPng(512),
  'ios/Nightdome/Images.xcassets/AppIcon.appiconset/icon.png': await renderPng(1024),
  'ios/Nightdome/Images.xcassets/LaunchLogo.imageset/logo.png': await renderPng(420),
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml': renderVectorDrawable(
    logo.shapes,
    108,
    ADAPTIVE_ICON_SCALE,
  ),
  'android/app/src/main/res/drawable/ic_notification.xml': renderVectorDrawable(
    silhouetteShapes,
    24,
    1.2,
  ),
};

for (const [relativePath, content] of Object.entries(outputs)) {
  const outputPath = path.resolve(import.meta.dirname, '..', relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}
