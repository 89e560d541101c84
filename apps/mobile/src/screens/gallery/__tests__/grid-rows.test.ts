import { buildGridRows } from '../grid-rows.ts';

it('starts each night on a new row with a heading, at exact offsets', () => {
  const images = [...'aaaabb'].map((nightId) => ({ nightId }));
  const rows = buildGridRows(images, { columnCount: 3, rowHeight: 100, headingHeight: 30 });
  expect(rows.map((row) => [row.images.length, row.hasHeading, row.offset, row.length])).toEqual([
    [3, true, 0, 130],
    [1, false, 130, 100],
    [2, true, 230, 130],
  ]);
});
