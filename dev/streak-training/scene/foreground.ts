import { clampValue } from '@nightdome/astronomy';
import type { PixelPoint } from '@nightdome/contracts';
import type { Sampler } from '../sampler.ts';
import {
  addStroke,
  blurRaster,
  type Canvas,
  createArc,
  createRaster,
  createTexture,
  createVariation,
  drawPoint,
  jitterPoint,
  movePoint,
  type Path,
  type Raster,
  SIZE_PX,
} from './canvas.ts';

/** The opacity of a roof, the rim of the lens or, with a rough outline, foliage. */
function createSkyline(sampler: Sampler): Raster {
  const opacity = createTexture(
    sampler,
    sampler.drawLogUniform(30, 250),
    sampler.drawLogUniform(1, 3),
  );
  const roughnessPx = sampler.drawBoolean(0.6) ? sampler.drawLogUniform(3, 40) : 0;
  const softnessPx = Math.max(1, roughnessPx * sampler.drawLogUniform(0.3, 5));
  const radiusPx = sampler.drawLogUniform(200, 800);
  const center = movePoint(
    { x: SIZE_PX / 2, y: SIZE_PX / 2 },
    sampler.drawAngleRad(),
    radiusPx - sampler.drawUniform(30, 170),
  );
  for (let y = 0, pixel = 0; y < SIZE_PX; y++) {
    for (let x = 0; x < SIZE_PX; x++, pixel++) {
      const depthPx = Math.sqrt((x - center.x) ** 2 + (y - center.y) ** 2) - radiusPx;
      opacity[pixel] = clampValue((depthPx + roughnessPx * opacity[pixel]) / softnessPx, 0, 1);
    }
  }
  return opacity;
}

/** A branch, a mast or the leg of an insect, which a lamp may light along one side. */
function addBranch(
  canvas: Canvas,
  opacity: Raster,
  base: PixelPoint,
  angleRad: number,
  sigmaPx: number,
): void {
  const { sampler, structure, starSigmaPx, skyLevel } = canvas;
  const lengthPx = sampler.drawLogUniform(15, 90);
  const middle = movePoint(base, angleRad, lengthPx / 2);
  const turnRad = 0.3 * sampler.drawNormal();
  const arc = createArc(middle, angleRad, lengthPx, turnRad);
  addStroke(opacity, arc, sigmaPx, () => 0.7 * sigmaPx);
  if (sigmaPx > 1.5 && sampler.drawBoolean(0.15)) {
    const side = movePoint(middle, angleRad + Math.PI / 2, sampler.drawUniform(-2, 2) * sigmaPx);
    const getLight = createVariation(sampler, lengthPx / 30);
    const level = skyLevel * sampler.drawLogUniform(0.2, 3);
    addStroke(
      structure,
      createArc(side, angleRad, lengthPx, turnRad),
      starSigmaPx * sampler.drawUniform(1, 2),
      (fraction) => level * Math.exp(0.3 * getLight(fraction)),
    );
  }
  for (let count = sigmaPx > 0.9 ? sampler.drawUniform(0, 3) : 0; count > 0.3; count--) {
    const forkAngleRad = angleRad + 0.5 * sampler.drawNormal();
    addBranch(canvas, opacity, arc.getPoint(sampler.drawFraction()), forkAngleRad, 0.65 * sigmaPx);
  }
}

/** A building: rectangular faces of different brightness, with lit edges and railings. */
function addBuilding({ sampler, structure, skyLevel, starSigmaPx }: Canvas, opacity: Raster): void {
  const [center, baseAngleRad] = [drawPoint(sampler), sampler.drawAngleRad()];
  for (let faceCount = sampler.drawUniform(2, 7); faceCount > 0; faceCount--) {
    const middle = jitterPoint(sampler, center, 25);
    const angleRad = baseAngleRad + sampler.drawElement([0, 1.5]) + 0.15 * sampler.drawNormal();
    const [lengthPx, heightPx] = [sampler.drawLogUniform(12, 90), sampler.drawLogUniform(4, 40)];
    const createRow = (offsetPx: number): Path =>
      createArc(movePoint(middle, angleRad + Math.PI / 2, offsetPx), angleRad, lengthPx);
    const faceOpacity = sampler.drawLogUniform(0.08, 1);
    for (let offsetPx = 0; offsetPx < heightPx; offsetPx++)
      addStroke(opacity, createRow(offsetPx), 0.8, () => faceOpacity / 2);
    const getLight = createVariation(sampler, lengthPx / 40);
    const level = faceOpacity * skyLevel * sampler.drawUniform(-0.3, 1.5);
    addStroke(
      structure,
      createRow(0),
      starSigmaPx,
      (fraction) => level * Math.exp(0.3 * getLight(fraction)),
    );
  }
}

/** Hides part of the sky, which leaves bright gaps between dark shapes. */
export function addForeground(canvas: Canvas): void {
  const { sampler, skyLevel, stars, cloud, trails, structure } = canvas;
  const opacity = sampler.drawBoolean(0.7) ? createSkyline(sampler) : createRaster();
  const [base, angleRad] = [drawPoint(sampler), sampler.drawAngleRad()];
  for (let count = sampler.drawUniform(-1, 4); count > 0; count--) {
    const sigmaPx = sampler.drawLogUniform(0.8, 6);
    addBranch(canvas, opacity, jitterPoint(sampler, base, 25), angleRad, sigmaPx);
  }
  for (let wireCount = sampler.drawUniform(-8, 3); wireCount > 0; wireCount--) {
    const wire = createArc(jitterPoint(sampler, base, 6), angleRad, 2 * SIZE_PX, 0.4);
    addStroke(opacity, wire, sampler.drawUniform(0.8, 2), () => 0.4);
  }
  if (sampler.drawBoolean(0.4)) addBuilding(canvas, opacity);
  blurRaster(opacity, sampler.drawUniform(0.1, 0.33));
  const reflectedLevel = skyLevel * sampler.drawLogUniform(0.1, 1.6);
  for (let pixel = 0; pixel < opacity.length; pixel++) {
    const hiddenFraction = Math.min(1, opacity[pixel]);
    structure[pixel] += hiddenFraction * (reflectedLevel - skyLevel - cloud[pixel]);
    stars[pixel] *= 1 - hiddenFraction;
    trails[pixel] *= 1 - hiddenFraction;
  }
}
