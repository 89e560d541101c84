import { median } from 'd3-array';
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
}

export function sumProducts(a: readonly number[], b: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index] * b[index];
  return total;
}

/** Weighted least squares. Returns null when `equations` do not determine every coefficient. */
export function solveEquations(equations: Equation[]): LinearFit | null {
  const size = equations[0].terms.length;
  const normalRows = Array.from({ length: size }, () => new Float64Array(size));
  const rightSide = new Float64Array(size);
  for (const { terms, value, weight } of equations) {
    for (let row = 0; row < size; row++) {
      rightSide[row] += terms[row] * value * weight;
      for (let column = 0; column < size; column++) {
        normalRows[row][column] += terms[row] * terms[column] * weight;
      }
    }
  }
  if (!normalRows.every((row) => row.every(Number.isFinite))) return null;
  const decomposition = new CholeskyDecomposition(normalRows);
  if (!decomposition.isPositiveDefinite()) return null;
  const covariance = decomposition.solve(Matrix.eye(size));
  return { coefficients: covariance.mmul(Matrix.columnVector(rightSide)).to1DArray(), covariance };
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
