import { median, range } from 'd3-array';
import { CholeskyDecomposition, Matrix } from 'ml-matrix';

/** Ratio of the standard deviation to the median absolute value of normal errors. */
const SIGMA_PER_MEDIAN = 1.4826;
/** Residuals beyond this many standard deviations lose weight. */
const OUTLIER_THRESHOLD_SIGMAS = 2.5;

/** The equation `terms · coefficients = value`, whose error has the variance `1 / weight`. */
export interface Equation {
  terms: number[];
  value: number;
  weight: number;
}

export interface LinearFit {
  coefficients: number[];
  covariance: Matrix;
  /** The amount by which the fit lowers χ². */
  explainedSquareSum: number;
}

export interface NormalEquations {
  /** Lower triangle of the symmetric matrix. */
  rows: Float64Array[];
  rightSide: Float64Array;
}

export function sumProducts(a: readonly number[], b: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index] * b[index];
  return total;
}

export function accumulateEquations(equations: Equation[]): NormalEquations {
  const size = equations[0].terms.length;
  const rows = Array.from({ length: size }, () => new Float64Array(size));
  const rightSide = new Float64Array(size);
  for (const { terms, value, weight } of equations) {
    for (let row = 0; row < size; row++) {
      const weightedTerm = terms[row] * weight;
      rightSide[row] += weightedTerm * value;
      for (let column = 0; column <= row; column++)
        rows[row][column] += weightedTerm * terms[column];
    }
  }
  return { rows, rightSide };
}

/** Fits only the terms at `termIndices`. Returns null when they are not all determined. */
export function solveNormalEquations(
  normal: NormalEquations,
  termIndices: number[],
): LinearFit | null {
  const rows = termIndices.map((a) =>
    termIndices.map((b) => normal.rows[Math.max(a, b)][Math.min(a, b)]),
  );
  if (!rows.flat().every(Number.isFinite)) return null;
  const decomposition = new CholeskyDecomposition(rows);
  if (!decomposition.isPositiveDefinite()) return null;
  const covariance = decomposition.solve(Matrix.eye(rows.length));
  const rightSide = termIndices.map((index) => normal.rightSide[index]);
  const coefficients = covariance.mmul(Matrix.columnVector(rightSide)).to1DArray();
  return { coefficients, covariance, explainedSquareSum: sumProducts(coefficients, rightSide) };
}

/** Weighted least squares over all terms. */
export function solveEquations(equations: Equation[]): LinearFit | null {
  return solveNormalEquations(accumulateEquations(equations), range(equations[0].terms.length));
}

/** The weighted mean of `equations`, with their total weight. */
export function averageEquations(equations: Equation[]): Equation {
  const weight = equations.reduce((total, equation) => total + equation.weight, 0);
  const terms = equations[0].terms.map(() => 0);
  let value = 0;
  for (const equation of equations) {
    const share = equation.weight / weight;
    value += equation.value * share;
    for (let index = 0; index < terms.length; index++)
      terms[index] += equation.terms[index] * share;
  }
  return { terms, value, weight };
}

/**
 * Eliminates an unknown offset that is common to the values of `equations` and has the prior
 * standard deviation `offsetSigma` (the random-effects transformation). `Infinity` leaves it free.
 */
export function eliminateOffset(equations: Equation[], offsetSigma: number): Equation[] {
  const mean = averageEquations(equations);
  const share = 1 - 1 / Math.sqrt(1 + mean.weight * offsetSigma ** 2);
  return equations.map(({ terms, value, weight }) => ({
    terms: terms.map((term, index) => term - share * mean.terms[index]),
    value: value - share * mean.value,
    weight,
  }));
}

/** Standard deviation of zero-mean `residuals`, unaffected by a minority of outliers. */
export function estimateRobustSigma(residuals: number[]): number {
  return SIGMA_PER_MEDIAN * (median(residuals, Math.abs) ?? 0);
}

/** 1 for an ordinary `residual`, falling with its inverse square for an outlier. */
export function getOutlierWeight(residual: number, sigma: number): number {
  return Math.min(1, ((OUTLIER_THRESHOLD_SIGMAS * sigma) / residual) ** 2);
}
