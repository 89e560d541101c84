import type { Image, LocalTimeRules } from '@nightdome/contracts';
import { formatExposure, formatFileStem, formatLocalTime } from '../../format/time.ts';
import { t } from '../../i18n/index.ts';

export interface ViewerItem {
  id: string;
  url: string;
  /** Shown while `url` loads. */
  thumbUrl: string;
  title: string;
  caption: string;
  /** The shared file's name without its extension. */
  fileStem: string;
}

const MIME_TYPES: Record<string, string | undefined> = { jpg: 'image/jpeg', mp4: 'video/mp4' };

export function describeSharedFile(
  url: string,
  fileStem: string,
): { fileName: string; mimeType: string } {
  const extension = /\.(\w+)(\?|$)/.exec(url)?.[1] ?? 'jpg';
  return {
    fileName: `${fileStem}.${extension}`,
    mimeType: MIME_TYPES[extension] ?? `image/${extension}`,
  };
}

export function createImageItem(image: Image, rules: LocalTimeRules): ViewerItem {
  const { id, url, thumbUrl, takenAt, width, height, exposureMs } = image;
  const details = [`${width} × ${height}`];
  if (exposureMs !== null)
    details.unshift(t('gallery.exposure', { exposure: formatExposure(exposureMs) }));
  return {
    id,
    url,
    thumbUrl,
    title: formatLocalTime(takenAt, rules, 'd MMM yyyy, HH:mm:ss'),
    caption: details.join(' · '),
    fileStem: formatFileStem('image', takenAt, rules),
  };
}
