import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { describe, expect, it } from 'vitest';
import { darkPalette, lightPalette, redPalette } from '../index.ts';

extend([a11yPlugin]);

function expectContrast(foregrounds, backgrounds, minRatio) {
  for (const foreground of foregrounds) {
    for (const background of backgrounds) {
      const ratio = colord(foreground).contrast(background);
      expect.soft(ratio, `${foreground} on ${background}`).toBeGreaterThanOrEqual(minRatio);
    }
  }
}

function listColors(value) {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listColors);
}

describe.each(Object.entries({ lightPalette, darkPalette, redPalette }))('%s', (_name, palette) => {
  const { chart, map, media, sky, text, textSecondary } = palette;
  const surfaces = [
    palette.background,
    ...(palette.backgroundGradient ?? []),
    palette.surface,
    palette.surfaceRaised,
    palette.surfaceInset,
  ];

  it('gives text a contrast of 4.5', () => {
    expectContrast([text, textSecondary, palette.accent, chart.label], surfaces, 4.5);
    expectContrast([palette.onAccent], [palette.accent, palette.tones.danger.foreground], 4.5);
    expectContrast([sky.label, sky.cardinal], [sky.background], 4.5);
    expectContrast([media.text, media.textSecondary], [media.background, media.control], 4.5);
    expectContrast([map.label], [map.land, map.water], 4.5);
    for (const { foreground, background } of Object.values(palette.tones)) {
      expectContrast([foreground, text, textSecondary], [background, ...surfaces], 4.5);
    }
  });

  it('gives controls and data marks a contrast of 3', () => {
    expectContrast([palette.controlBorder, ...chart.series], [palette.surface], 3);
    expectContrast([sky.constellation, sky.satellite, sky.meteor], [sky.background], 3);
    expectContrast([map.track, map.marker, map.areaStroke], [map.land, map.water], 3);
  });
});

it('has no green or blue in the red palette', () => {
  for (const color of listColors(redPalette)) {
    expect(colord(color).toRgb()).toMatchObject({ g: 0, b: 0 });
  }
});
