import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { setPalette } from './app-state.ts';

/** A red channel that varies less than this belongs to a blank screen, which proves nothing. */
const MIN_RED_RANGE = 64;

const SCREENSHOT_VARIANTS = [
  { suffix: 'light', palette: 'light', width: 390, height: 844 },
  { suffix: 'dark', palette: 'dark', width: 390, height: 844 },
  { suffix: 'narrow', palette: 'light', width: 360, height: 1500 },
  { suffix: 'desktop', palette: 'light', width: 1280, height: 844 },
  { suffix: 'red', palette: 'red', width: 390, height: 844 },
] as const;

async function measureChannels(page: Page) {
  const {
    channels: [red, green, blue],
  } = await sharp(await page.screenshot()).stats();
  return { hasContent: red.max - red.min >= MIN_RED_RANGE, maxGreen: green.max, maxBlue: blue.max };
}

/** The viewport shows something, and no pixel has any green or blue. */
export async function expectRedOnly(page: Page) {
  await expect
    .poll(() => measureChannels(page))
    .toEqual({ hasContent: true, maxGreen: 0, maxBlue: 0 });
}

/**
 * With `SCREENSHOT_DIRECTORY` set, saves the open screen in each palette and width for review.
 * `prepareScreen` runs after each reload, to restore the screen's state and wait for its content.
 */
export async function saveScreenshots(
  page: Page,
  name: string,
  prepareScreen: () => Promise<unknown>,
) {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (!directory) return;
  const originalViewport = page.viewportSize()!;
  for (const { suffix, palette, width, height } of SCREENSHOT_VARIANTS) {
    await page.setViewportSize({ width, height });
    await setPalette(page, palette);
    if (palette === 'red') await prepareScreen();
    // Layout after a resize and image decoding have no event to wait for.
    await page.waitForTimeout(500);
    await page.screenshot({ path: path.join(directory, `${name}-${suffix}.png`) });
  }
  await page.setViewportSize(originalViewport);
  await setPalette(page, 'light');
  await prepareScreen();
}
