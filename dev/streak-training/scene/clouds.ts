import {
  addSpot,
  addStroke,
  type Canvas,
  createArc,
  createTexture,
  createVariation,
  drawPoint,
  jitterPoint,
  movePoint,
  type Path,
} from './canvas.ts';

/** A layer that wind may have smeared during the exposure, and whose thin parts may shine. */
function addCloudLayer({ sampler, skyLevel, stars, trails, cloud }: Canvas): void {
  const stretch = sampler.drawLogUniform(1, 8);
  const density = createTexture(sampler, sampler.drawLogUniform(200 + 30 * stretch, 1200), stretch);
  const threshold = sampler.drawUniform(-1.5, 1.5);
  const depthGain = sampler.drawLogUniform(0.15, 4);
  const glow = skyLevel * sampler.drawLogUniform(0.08, 3);
  const thickLevel = sampler.drawBoolean(0.75) ? glow : -skyLevel * sampler.drawUniform(0.1, 0.7);
  const rimLevel = sampler.drawBoolean(0.35) ? glow * sampler.drawUniform(0.5, 4) : 0;
  for (let pixel = 0; pixel < cloud.length; pixel++) {
    const excess = density[pixel] - threshold;
    if (excess <= 0) continue;
    const depth = (depthGain * excess * excess) / (excess + 0.5);
    const transmission = 1 / (1 + depth + (depth * depth) / 2);
    cloud[pixel] += thickLevel * (1 - transmission) + rimLevel * depth * transmission;
    stars[pixel] *= transmission;
    trails[pixel] *= transmission;
  }
}

/** A strand whose course, width and brightness wander, often with a veil on one side. */
function addFilament({ sampler, cloud }: Canvas, arc: Path, sigmaPx: number, peak: number): void {
  const cycleCount = arc.lengthPx / sampler.drawLogUniform(30, 150);
  const [getShift, getWidth, getLight] = [0, 1, 2].map(() => createVariation(sampler, cycleCount));
  const roughness = sampler.drawUniform(0.18, 0.45);
  const shiftAngleRad = sampler.drawAngleRad();
  const addStrand = (widthFactor: number, offsetPx: number, strandPeak: number): void =>
    addStroke(
      cloud,
      {
        lengthPx: arc.lengthPx,
        getPoint: (fraction) =>
          movePoint(
            arc.getPoint(fraction),
            shiftAngleRad,
            offsetPx + 3 * roughness * sigmaPx * getShift(fraction),
          ),
      },
      widthFactor * sigmaPx,
      (fraction) =>
        strandPeak * Math.sin(Math.PI * fraction) * Math.exp(roughness * getLight(fraction)),
      (fraction) => Math.exp(roughness * getWidth(fraction)),
    );
  addStrand(1, 0, peak);
  if (sampler.drawBoolean(0.7))
    addStrand(2.5, sampler.drawUniform(0, 4) * sigmaPx, peak * sampler.drawUniform(0.2, 1.2));
}

function addWisps(canvas: Canvas): void {
  const { sampler, skyLevel, starSigmaPx } = canvas;
  const angleRad = sampler.drawAngleRad();
  for (let count = sampler.drawUniform(1, 10); count > 0; count--) {
    const sigmaPx = Math.hypot(starSigmaPx, sampler.drawLogUniform(1, 5));
    const arc = createArc(
      drawPoint(sampler),
      angleRad + 0.4 * sampler.drawNormal(),
      sigmaPx * sampler.drawLogUniform(5, 45),
      0.6 * sampler.drawNormal(),
    );
    addFilament(canvas, arc, sigmaPx, sampler.drawLogUniform(1.5, skyLevel));
  }
}

/** Scraps of cumulus: a few puffs in a loose row, hardly wider than a star on a coarse camera. */
function addCloudlets({ sampler, skyLevel, starSigmaPx, cloud }: Canvas): void {
  for (let count = sampler.drawUniform(4, 24); count > 0; count--) {
    const sigmaPx = Math.hypot(starSigmaPx, sampler.drawLogUniform(0.8, 2.5));
    const peak = sampler.drawLogUniform(2, skyLevel);
    const scatterPx = sigmaPx * sampler.drawUniform(0.3, 1);
    let [center, angleRad] = [drawPoint(sampler), sampler.drawAngleRad()];
    for (let puffCount = sampler.drawLogUniform(1.5, 12); puffCount > 0; puffCount--) {
      angleRad += 0.2 * sampler.drawNormal();
      center = movePoint(center, angleRad, sigmaPx * sampler.drawUniform(1.2, 3.2));
      const size = sampler.drawLogUniform(0.8, 1.4);
      const puffPeak = peak * sampler.drawLogUniform(0.5, 1.5);
      addSpot(cloud, jitterPoint(sampler, center, scatterPx), size * sigmaPx, puffPeak);
    }
  }
}

/** Bundles of rays that converge on the magnetic zenith, over a glow, and folded arcs. */
function addAurora(canvas: Canvas): void {
  const { sampler, skyLevel, starSigmaPx, cloud } = canvas;
  const zenith = jitterPoint(sampler, drawPoint(sampler), 150);
  for (let bundleCount = sampler.drawUniform(0, 3); bundleCount > 0; bundleCount--) {
    const center = drawPoint(sampler);
    const radiusPx = sampler.drawLogUniform(8, 45);
    const lengthPx = sampler.drawLogUniform(20, 150);
    const peak = sampler.drawLogUniform(3, 2 * skyLevel);
    addSpot(cloud, center, 1.5 * radiusPx, peak * sampler.drawLogUniform(0.3, 4));
    for (let count = radiusPx * sampler.drawUniform(0.2, 0.7); count > 0; count--) {
      const middle = movePoint(
        center,
        sampler.drawAngleRad(),
        sampler.drawUniform(0, 1.5) * radiusPx,
      );
      const angleRad = Math.atan2(zenith.y - middle.y, zenith.x - middle.x);
      const rayPeak = peak * sampler.drawLogUniform(0.2, 1);
      addStroke(
        cloud,
        createArc(middle, angleRad, lengthPx * sampler.drawUniform(0.5, 1.3)),
        Math.hypot(starSigmaPx, sampler.drawLogUniform(1.3, 5)),
        (fraction) => rayPeak * Math.sin(Math.PI * fraction ** 0.7),
      );
    }
    const arc = createArc(center, sampler.drawAngleRad(), 3 * lengthPx, sampler.drawNormal());
    addFilament(canvas, arc, sampler.drawLogUniform(1.2, 6), 2 * peak);
  }
}

export function addClouds(canvas: Canvas): void {
  const { sampler } = canvas;
  if (sampler.drawBoolean(0.4)) addCloudLayer(canvas);
  if (sampler.drawBoolean(0.25)) addWisps(canvas);
  if (sampler.drawBoolean(0.25)) addCloudlets(canvas);
  if (sampler.drawBoolean(0.15)) addAurora(canvas);
}
