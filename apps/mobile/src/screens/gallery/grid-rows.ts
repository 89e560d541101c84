import type { Image } from '@nightdome/contracts';

export interface GridMetrics {
  columnCount: number;
  rowHeight: number;
  headingHeight: number;
}

/** Up to `columnCount` images of one night, with the layout that FlatList would have to measure. */
export interface GridRow {
  images: Image[];
  /** The first row of a night carries its heading. */
  hasHeading: boolean;
  offset: number;
  length: number;
}

export function buildGridRows(
  images: Image[],
  { columnCount, rowHeight, headingHeight }: GridMetrics,
): GridRow[] {
  const rows: GridRow[] = [];
  let offset = 0;
  for (const image of images) {
    const lastRow: GridRow | undefined = rows[rows.length - 1];
    const hasHeading = lastRow?.images[0].nightId !== image.nightId;
    if (!hasHeading && lastRow.images.length < columnCount) {
      lastRow.images.push(image);
      continue;
    }
    const length = rowHeight + (hasHeading ? headingHeight : 0);
    rows.push({ images: [image], hasHeading, offset, length });
    offset += length;
  }
  return rows;
}
