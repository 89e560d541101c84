import { formatHotspotSsid, formatLabelPayload, type PairingLabel } from '@nightdome/contracts';
import { encodeQR } from 'qr';

/** A quarter of the code may be unreadable, which allows for weathering. */
const QR_OPTIONS = { ecc: 'quartile', border: 4 } as const;

function getCaptionLines({ deviceId, pairingCode }: PairingLabel): string[] {
  return [
    `Device ID ${deviceId}`,
    `Pairing code ${pairingCode}`,
    `Wi-Fi ${formatHotspotSsid(deviceId)}`,
  ];
}

/** For a terminal with light text on a dark background. */
export function formatLabelText(label: PairingLabel): string {
  const qrCode = encodeQR(formatLabelPayload(label), 'ascii', QR_OPTIONS);
  return [qrCode.trimEnd(), ...getCaptionLines(label)].join('\n');
}

/** Prints at 50 by 62 mm. */
export function formatLabelSvg(label: PairingLabel): string {
  const qrCode = encodeQR(formatLabelPayload(label), 'svg', QR_OPTIONS);
  const captions = getCaptionLines(label).map(
    (line, index) => `<text x="25" y="${51 + 4 * index}">${line}</text>`,
  );
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" width="50mm" height="62mm" viewBox="0 0 50 62">',
    '<rect width="50" height="62" fill="white"/>',
    `<svg width="50" height="50">${qrCode}</svg>`,
    `<g font-family="monospace" font-size="2.7" text-anchor="middle">${captions.join('')}</g>`,
    '</svg>',
  ].join('\n');
}
