/** Groups the non-zero `cells` of a grid into 8-connected regions of indices, and clears them. */
export function extractRegions(cells: Uint8Array, columnCount: number): number[][] {
  const regions: number[][] = [];
  for (let first = cells.indexOf(1); first >= 0; first = cells.indexOf(1, first)) {
    const region = [first];
    cells[first] = 0;
    for (const cell of region) {
      const column = cell % columnCount;
      const firstOffset = column > 0 ? -1 : 0;
      const lastOffset = column < columnCount - 1 ? 1 : 0;
      for (let center = cell - columnCount; center <= cell + columnCount; center += columnCount) {
        if (center < 0 || center >= cells.length) continue;
        for (let neighbor = center + firstOffset; neighbor <= center + lastOffset; neighbor++) {
          if (cells[neighbor] === 0) continue;
          cells[neighbor] = 0;
          region.push(neighbor);
        }
      }
    }
    regions.push(region);
  }
  return regions;
}
