import type { Frame } from '@nightdome/imaging';
import escapeHtml from 'escape-html';
import sharp, { type Sharp } from 'sharp';

function openFrame({ width, height, channelCount, pixels }: Frame): Sharp {
  return sharp(pixels, { raw: { width, height, channels: channelCount } }).toColourspace(
    channelCount === 1 ? 'b-w' : 'srgb',
  );
}

/** Burns `lines` into the top left corner of the 8-bit `frame`, as capture programs do. */
export async function drawText(frame: Frame, lines: readonly string[]): Promise<Frame> {
  const fontSizePx = Math.max(9, Math.round(frame.height / 48));
  const elements = lines.map(
    (line, index) =>
      `<text x="${fontSizePx}" y="${(1.8 + 1.3 * index) * fontSizePx}">${escapeHtml(line)}</text>`,
  );
  const height = Math.min(frame.height, Math.ceil((1.3 * lines.length + 1.5) * fontSizePx));
  const svg = `<svg width="${frame.width}" height="${height}" font-family="monospace"
    font-size="${fontSizePx}" fill="#d8d8d8">${elements.join('')}</svg>`;
  const pixels = await openFrame(frame)
    .composite([{ input: Buffer.from(svg), left: 0, top: 0 }])
    .removeAlpha()
    .raw()
    .toBuffer();
  return { ...frame, pixels };
}

export function compressFrame(frame: Frame, quality: number): Promise<Buffer> {
  return openFrame(frame).jpeg({ quality, optimiseCoding: false }).toBuffer();
}
