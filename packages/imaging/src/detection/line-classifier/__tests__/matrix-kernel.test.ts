import { range, sum } from 'd3-array';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { allocateFloats, matrixKernel } from '../matrix-kernel.ts';

const [target, left, right] = range(3).map(() => allocateFloats(512));

it('adds the product of a matrix or its transpose to the target', () => {
  const size = fc.integer({ min: 1, max: 5 });
  const values = fc.int8Array({ min: -3, max: 3, minLength: 512, maxLength: 512 });
  const shape = fc.tuple(size, size, fc.constantFrom(32, 96), fc.boolean());
  fc.assert(
    fc.property(shape, values, values, ([rowCount, termCount, columnCount, isTransposed], a, b) => {
      const [rowStride, termStride] = isTransposed ? [1, rowCount] : [termCount, 1];
      left.set(a);
      right.set(b);
      target.fill(7);
      matrixKernel.addProduct(
        target.byteOffset,
        columnCount,
        left.byteOffset,
        rowStride,
        termStride,
        right.byteOffset,
        rowCount,
        termCount,
        columnCount,
      );
      const expected = range(target.length).map((index) => {
        const [row, column] = [Math.floor(index / columnCount), index % columnCount];
        const terms = range(row < rowCount ? termCount : 0);
        return (
          7 +
          sum(
            terms,
            (term) => a[row * rowStride + term * termStride] * b[term * columnCount + column],
          )
        );
      });
      expect([...target]).toEqual(expected);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('keeps only the values whose gate is positive', () => {
  target.set([1, 2, -3, 4, 5]);
  left.set([1, 0, 2, -1, 0]);
  matrixKernel.applyGates(target.byteOffset, left.byteOffset, 4);
  expect([...target.subarray(0, 5)]).toEqual([1, 0, -3, 0, 5]);
});
