import type { Page } from '@playwright/test';

/**
 * Gives the page a camera that films a blue and green gradient. It refuses access while
 * `deviceCamera.isDenied` is set, and lists the tracks that it has opened in `deviceCamera.tracks`.
 */
export async function installDeviceCamera(page: Page, { isDenied = false } = {}) {
  await page.addInitScript((isDenied) => {
    const deviceCamera = { isDenied, tracks: [] as MediaStreamTrack[] };
    Object.assign(globalThis, { deviceCamera });
    navigator.mediaDevices.getUserMedia = async () => {
      if (deviceCamera.isDenied) throw new DOMException('Permission denied', 'NotAllowedError');
      const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
      const context = canvas.getContext('2d')!;
      const gradient = context.createLinearGradient(0, 0, 0, canvas.height);
      gradient.addColorStop(0, '#050a20');
      gradient.addColorStop(1, '#1c4440');
      context.fillStyle = gradient;
      const stream = canvas.captureStream();
      context.fillRect(0, 0, canvas.width, canvas.height);
      deviceCamera.tracks.push(...stream.getTracks());
      return stream;
    };
  }, isDenied);
}
