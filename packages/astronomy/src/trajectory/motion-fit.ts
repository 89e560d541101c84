/**
 * Fits time as a function of distance along the path. Drag makes the slowness (1 / speed) a rising,
 * convex function of the air mass M that the body has crossed, so the model is
 *
 *   slowness = c₀ + c₁·M + c₂·M² + c₃·M⁴, with every cᵢ ≥ 0.
 *
 * Its integral is linear in the coefficients and in each station's clock offset. All subsets of
 * the drag terms are fitted and averaged by likelihood, so the uncertainty includes the choice of
 * model. A physical prior keeps the noise of a short track from passing for deceleration.
 */
import { SECOND_MS } from '@nightdome/contracts';
import { cumsum, range, sum } from 'd3-array';
import { getStandardDensityKgM3 } from './atmosphere.ts';
import { interpolateTable } from './interpolation.ts';
import {
  accumulateEquations,
  averageEquations,
  eliminateOffset,
  type Equation,
  estimateRobustSigma,
  getOutlierWeight,
  type NormalEquations,
  solveNormalEquations,
  sumProducts,
} from './least-squares.ts';
import { getLineHeightKm } from './line.ts';
import type { PathFit, PathSample } from './path-fit.ts';
import { getIndependentFraction, type Station } from './station.ts';

const AIR_MASS_EXPONENTS = [0, 1, 2, 4];
/** Indices into `AIR_MASS_EXPONENTS`. */
const TERM_SUBSETS = [[0], [0, 1], [0, 2], [0, 3], [0, 1, 2], [0, 1, 3], [0, 2, 3], [0, 1, 2, 3]];
const GRID_INTERVAL_COUNT = 100;
const REWEIGHTING_COUNT = 4;
/** The cross-track error counts as this many samples of a station's along-track noise. */
const PRIOR_SAMPLE_COUNT = 2;
/** A moving, flaring source is harder to locate along its track than across it. */
const ALONG_TRACK_NOISE_RATIO = 2;
/**
 * A fast body ablates before it can slow down: its relative loss of speed is about 3 / (σ·v²).
 * With the ablation coefficient σ = 0.03 s²/km², this over v² is the prior scale of each cᵢ / c₀.
 */
const DRAG_PRIOR_KM2_S2 = 100;

export interface SpeedEstimate {
  speedKmS: number;
  sigmaKmS: number;
}

/** Motion over the ground between the first and the last observed point. */
export interface MotionFit {
  initial: SpeedEstimate;
  final: SpeedEstimate;
  durationS: number;
  /** The time at which each timed station's clock places the start of the path. */
  startTimesMs: Map<Station, number>;
}

/** The timed points of one station, as seconds after the start of its observation. */
interface TimeSeries {
  station: Station;
  samples: PathSample[];
  equations: Equation[];
}

interface Model {
  /** One for each of `AIR_MASS_EXPONENTS`; 0 for a term that the model omits. */
  coefficients: number[];
  initialVariance: number;
  finalVariance: number;
}

interface Basis {
  getSlownessTerms(distanceKm: number): number[];
  getTimeTerms(distanceKm: number): number[];
}

/** Tabulates the air mass, scaled to run from 0 to 1, and the integrals of its powers. */
function createBasis({ path, last }: PathFit): Basis {
  const stepKm = last.distanceKm / GRID_INTERVAL_COUNT;
  const gridKm = range(GRID_INTERVAL_COUNT + 1).map((index) => index * stepKm);
  const integrate = (values: ArrayLike<number>): Float64Array =>
    cumsum(gridKm, (_km, index) => (index && (values[index - 1] + values[index]) / 2) * stepKm);
  const columns = integrate(gridKm.map((km) => getStandardDensityKgM3(getLineHeightKm(path, km))));
  const airMasses = columns.map((column) => column / columns[GRID_INTERVAL_COUNT]);
  const integrals = AIR_MASS_EXPONENTS.map((exponent) =>
    integrate(airMasses.map((airMass) => airMass ** exponent)),
  );
  return {
    getSlownessTerms(distanceKm) {
      const airMass = Math.max(0, interpolateTable(gridKm, airMasses, distanceKm));
      return AIR_MASS_EXPONENTS.map((exponent) => airMass ** exponent);
    },
    getTimeTerms: (distanceKm) =>
      integrals.map((integral) => interpolateTable(gridKm, integral, distanceKm)),
  };
}

function createTimeSeries(allSamples: PathSample[], basis: Basis): TimeSeries {
  const { station } = allSamples[0];
  const samples = allSamples.filter(({ sightLine }) => sightLine.timeMs !== null);
  const equations = samples.map(({ distanceKm, kmPerRad, sightLine }) => ({
    terms: basis.getTimeTerms(distanceKm),
    value: (Number(sightLine.timeMs) - station.observation.startMs) / SECOND_MS,
    weight: sightLine.weight / (kmPerRad * station.biasRad) ** 2,
  }));
  return { station, samples, equations };
}

/** Returns null when the terms in `subset` are undetermined or imply an acceleration. */
function fitSubset(
  normal: NormalEquations,
  subset: number[],
): (Model & { logLikelihood: number }) | null {
  const fit = solveNormalEquations(normal, subset);
  if (!fit?.coefficients.every((coefficient) => coefficient > 0)) return null;
  return {
    coefficients: AIR_MASS_EXPONENTS.map(
      (_exponent, index) => fit.coefficients[subset.indexOf(index)] ?? 0,
    ),
    initialVariance: fit.covariance.get(0, 0),
    finalVariance: fit.covariance.sum(),
    logLikelihood: fit.explainedSquareSum / 2,
  };
}

function createDragPriors(meanSlowness: number): Equation[] {
  const scale = DRAG_PRIOR_KM2_S2 * meanSlowness ** 3;
  return AIR_MASS_EXPONENTS.slice(1).map((dragExponent) => ({
    terms: AIR_MASS_EXPONENTS.map((exponent) => Number(exponent === dragExponent)),
    value: scale / 2,
    weight: scale ** -2,
  }));
}

function fitAveragedModel(series: TimeSeries[]): Model | null {
  const equations = series.flatMap((entry) => eliminateOffset(entry.equations, Infinity));
  const uniformModel = fitSubset(accumulateEquations(equations), [0]);
  if (!uniformModel) return null;
  const normal = accumulateEquations([
    ...equations,
    ...createDragPriors(uniformModel.coefficients[0]),
  ]);
  const models = TERM_SUBSETS.flatMap((subset) => fitSubset(normal, subset) ?? []);

  const maxLogLikelihood = Math.max(...models.map(({ logLikelihood }) => logLikelihood));
  const weights = models.map(({ logLikelihood }) => Math.exp(logLikelihood - maxLogLikelihood));
  const average = (measure: (model: Model) => number): number =>
    sumProducts(weights, models.map(measure)) / sum(weights);
  const coefficients = AIR_MASS_EXPONENTS.map((_exponent, index) =>
    average((model) => model.coefficients[index]),
  );
  return {
    coefficients,
    initialVariance: average(
      (model) => model.initialVariance + (model.coefficients[0] - coefficients[0]) ** 2,
    ),
    finalVariance: average(
      (model) => model.finalVariance + (sum(model.coefficients) - sum(coefficients)) ** 2,
    ),
  };
}

function getStartOffsetS({ equations }: TimeSeries, { coefficients }: Model): number {
  const { terms, value } = averageEquations(equations);
  return value - sumProducts(terms, coefficients);
}

/** Weights each time by the station's along-track scatter about `model`, demoting outliers. */
function reweightSeries(series: TimeSeries, model: Model, basis: Basis): TimeSeries {
  const { station, samples } = series;
  const offsetS = getStartOffsetS(series, model);
  const secondsPerRad = samples.map(
    ({ distanceKm, kmPerRad }) =>
      kmPerRad * sumProducts(basis.getSlownessTerms(distanceKm), model.coefficients),
  );
  const residualsRad = series.equations.map(
    ({ terms, value }, index) =>
      (value - offsetS - sumProducts(terms, model.coefficients)) / secondsPerRad[index],
  );
  const sigmaRad = Math.sqrt(
    (samples.length * estimateRobustSigma(residualsRad) ** 2 +
      PRIOR_SAMPLE_COUNT * (ALONG_TRACK_NOISE_RATIO * station.biasRad) ** 2) /
      (samples.length - 1 + PRIOR_SAMPLE_COUNT),
  );
  const equations = series.equations.map(({ terms, value }, index) => ({
    terms,
    value,
    weight:
      (getIndependentFraction(samples.length) * getOutlierWeight(residualsRad[index], sigmaRad)) /
      (sigmaRad * secondsPerRad[index]) ** 2,
  }));
  return { station, samples, equations };
}

function convertSlownessToSpeed(slowness: number, variance: number): SpeedEstimate {
  return { speedKmS: 1 / slowness, sigmaKmS: Math.sqrt(variance) / slowness ** 2 };
}

/** Returns null when no station has two points with different times. */
export function fitMotion(pathFit: PathFit): MotionFit | null {
  const timedSamples = pathFit.samples.filter(([{ station }]) => station.isTimed);
  if (timedSamples.length === 0) return null;
  const basis = createBasis(pathFit);
  let series = timedSamples.map((samples) => createTimeSeries(samples, basis));
  let model = fitAveragedModel(series);
  for (let iteration = 0; model && iteration < REWEIGHTING_COUNT; iteration++) {
    const previousModel = model;
    series = series.map((entry) => reweightSeries(entry, previousModel, basis));
    model = fitAveragedModel(series);
  }
  if (!model) return null;

  const startTimesMs = new Map<Station, number>();
  for (const entry of series) {
    const offsetMs = getStartOffsetS(entry, model) * SECOND_MS;
    startTimesMs.set(entry.station, entry.station.observation.startMs + offsetMs);
  }
  return {
    initial: convertSlownessToSpeed(model.coefficients[0], model.initialVariance),
    final: convertSlownessToSpeed(sum(model.coefficients), model.finalVariance),
    durationS: sumProducts(basis.getTimeTerms(pathFit.last.distanceKm), model.coefficients),
    startTimesMs,
  };
}
