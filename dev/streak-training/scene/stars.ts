import type { PixelPoint } from '@nightdome/contracts';
import {
  addSpot,
  addStroke,
  type Canvas,
  createArc,
  createTexture,
  drawPoint,
  jitterPoint,
  movePoint,
  SIZE_PX,
} from './canvas.ts';

const MIN_PEAK_SIGMA = 1.5;
/** The shape of a fainter star is lost in the noise. */
const MIN_RESOLVED_PEAK_SIGMA = 4;

type AddStar = (center: PixelPoint, peak: number) => void;

/** All stars of a patch share their trailing, halo, coma and the smear of the readout. */
function createStarRenderer({ sampler, stars, starSigmaPx }: Canvas): AddStar {
  const angleRad = sampler.drawAngleRad();
  const trailingPx = sampler.drawBoolean(0.5) ? sampler.drawLogUniform(1, 5) : 0;
  const haloRatio = sampler.drawLogUniform(0.005, 0.1);
  const comaPx = sampler.drawBoolean(0.3) ? sampler.drawUniform(2, 7) : 0;
  const smearPx = sampler.drawBoolean(0.1) ? sampler.drawUniform(8, 40) : 0;
  return (center, peak) => {
    const sigmaPx = starSigmaPx * sampler.drawUniform(0.9, 1.15);
    if (peak < MIN_RESOLVED_PEAK_SIGMA || trailingPx === 0) addSpot(stars, center, sigmaPx, peak);
    else addStroke(stars, createArc(center, angleRad, trailingPx), sigmaPx, () => peak);
    const haloPeak = haloRatio * peak;
    if (haloPeak < 0.5) return;
    addSpot(stars, center, 2.5 * sigmaPx, haloPeak);
    const coma = createArc(movePoint(center, angleRad, comaPx / 2), angleRad, comaPx);
    addStroke(stars, coma, sigmaPx, (fraction) => 3 * haloPeak * (1 - fraction));
    const smear = createArc(movePoint(center, 0, smearPx / 2), 0, smearPx);
    addStroke(stars, smear, sigmaPx, (fraction) => 0.2 * haloPeak * (1 - fraction) ** 2);
  };
}

/** Clusters, and far more chance rows than a real sky has, because they are the hard examples. */
function addStarGroups({ sampler, starSigmaPx }: Canvas, addStar: AddStar): void {
  for (let groupCount = sampler.drawUniform(0, 12); groupCount > 1; groupCount--) {
    const angleRad = sampler.drawAngleRad();
    const peak = sampler.drawLogUniform(3, 40);
    const scatterPx = sampler.drawLogUniform(0.5, 2.5);
    let center = drawPoint(sampler);
    for (let count = sampler.drawUniform(1, 3 + 3 * scatterPx); count > 0; count--) {
      center = movePoint(center, angleRad, starSigmaPx * sampler.drawUniform(1.5, 6));
      addStar(jitterPoint(sampler, center, scatterPx), peak * sampler.drawLogUniform(0.4, 2.5));
    }
  }
}

/** Hot pixels and columns, and the tracks of charged particles, none of which the lens blurs. */
function addDefects({ sampler, stars }: Canvas): void {
  const addCharge = ({ x, y }: PixelPoint, charge: number): void => {
    stars[Math.round(y) * SIZE_PX + Math.round(x)] += charge;
  };
  for (let count = sampler.drawLogUniform(1, 1500); count > 1; count--)
    addCharge(drawPoint(sampler), 3 / sampler.drawUniform(0.01, 1));
  if (sampler.drawBoolean(0.3)) {
    const [start, angleRad] = [drawPoint(sampler), sampler.drawAngleRad()];
    const charge = sampler.drawLogUniform(5, 100);
    for (let distancePx = sampler.drawLogUniform(3, 16); distancePx > 0; distancePx--)
      addCharge(movePoint(start, angleRad, distancePx), charge * sampler.drawLogUniform(0.4, 2.5));
  }
  if (sampler.drawBoolean(0.15)) {
    const [start, angleRad] = [drawPoint(sampler), sampler.drawElement([0, Math.PI / 2])];
    const charge = sampler.drawLogUniform(1.5, 20);
    for (let distancePx = 0; distancePx < SIZE_PX; distancePx++)
      addCharge(movePoint(start, angleRad, distancePx), charge);
  }
}

export function addStarField(canvas: Canvas): void {
  const { sampler, stars, pxPerDeg } = canvas;
  const addStar = createStarRenderer(canvas);
  const exponent = -sampler.drawUniform(0.75, 1.1);
  const starCount = sampler.drawLogUniform(100, 12_000);
  for (let index = 0; index < starCount; index++)
    addStar(drawPoint(sampler), MIN_PEAK_SIGMA * sampler.drawUniform(0.0005, 1) ** exponent);
  addStarGroups(canvas, addStar);
  addDefects(canvas);
  if (sampler.drawBoolean(0.5)) return;
  for (let nebulaCount = sampler.drawUniform(-2, 6); nebulaCount > 0; nebulaCount--) {
    const center = drawPoint(sampler);
    const [radiusPx, peak] = [sampler.drawLogUniform(2, 7), sampler.drawLogUniform(1, 8)];
    for (let knotCount = sampler.drawUniform(3, 10); knotCount > 0; knotCount--) {
      const sigmaPx = radiusPx * sampler.drawLogUniform(0.3, 1.2);
      addSpot(stars, jitterPoint(sampler, center, radiusPx), sigmaPx, peak);
      addStar(jitterPoint(sampler, center, radiusPx), peak * sampler.drawLogUniform(0.5, 5));
    }
  }
  const milkyWay = createTexture(
    sampler,
    pxPerDeg * sampler.drawLogUniform(25, 120),
    sampler.drawUniform(1, 2.2),
  );
  const contrast = sampler.drawLogUniform(0.4, 6);
  for (let pixel = 0; pixel < stars.length; pixel++) stars[pixel] += contrast * milkyWay[pixel];
}
