import type { PixelPoint } from '@nightdome/contracts';
import {
  addSpot,
  addStroke,
  type Canvas,
  createArc,
  createVariation,
  drawPoint,
  jitterPoint,
  movePoint,
  type Path,
} from './canvas.ts';

/** An uneven line of scattered light. */
function addGlint({ sampler, structure }: Canvas, arc: Path, sigmaPx: number, peak: number): void {
  const getLight = createVariation(sampler, arc.lengthPx / sampler.drawLogUniform(20, 100));
  addStroke(
    structure,
    arc,
    sigmaPx,
    (fraction) => peak * Math.sin(Math.PI * fraction) * Math.exp(0.4 * getLight(fraction)),
  );
}

function createRingArc(
  center: PixelPoint,
  angleRad: number,
  radiusPx: number,
  turnRad: number,
): Path {
  const middle = movePoint(center, angleRad, radiusPx);
  return createArc(middle, angleRad + Math.PI / 2, radiusPx * turnRad, turnRad);
}

/** The Moon or a lamp, with its spikes, its ghost rings and the scratches that it lights. */
function addGlare(canvas: Canvas): void {
  const { sampler, structure, starSigmaPx, maxLevel } = canvas;
  const center = drawPoint(sampler);
  const coreSigmaPx = sampler.drawLogUniform(1.5, 18);
  const core = createArc(center, sampler.drawAngleRad(), coreSigmaPx * sampler.drawUniform(1, 6));
  const corePeak = maxLevel * sampler.drawLogUniform(1, 30);
  addStroke(structure, core, coreSigmaPx, () => corePeak);
  addSpot(structure, center, 4 * coreSigmaPx, maxLevel * sampler.drawLogUniform(0.05, 0.8));
  for (let spikeCount = sampler.drawUniform(-4, 14); spikeCount > 0; spikeCount--) {
    const angleRad = sampler.drawAngleRad();
    const lengthPx = coreSigmaPx * sampler.drawLogUniform(5, 18);
    const peak = maxLevel * sampler.drawLogUniform(0.05, 1);
    addStroke(
      structure,
      createArc(movePoint(center, angleRad, lengthPx / 2), angleRad, lengthPx),
      starSigmaPx * sampler.drawLogUniform(1, 3),
      (fraction) => peak * (1 - fraction) ** 3,
    );
  }
  const blurSigmaPx = Math.hypot(starSigmaPx, sampler.drawLogUniform(0.8, 3));
  for (let ringCount = sampler.drawUniform(-2, 4); ringCount > 0; ringCount--) {
    const ring = createRingArc(
      jitterPoint(sampler, center, 60),
      sampler.drawAngleRad(),
      sampler.drawLogUniform(8, 160),
      sampler.drawUniform(1, 5),
    );
    addGlint(canvas, ring, blurSigmaPx, sampler.drawLogUniform(2, 40));
  }
  if (sampler.drawBoolean(0.5)) return;
  const scratchAngleRad = sampler.drawAngleRad();
  for (let scratchCount = sampler.drawUniform(20, 90); scratchCount > 0; scratchCount--) {
    const radiusPx = sampler.drawUniform(50, 180);
    const turnRad = (blurSigmaPx * sampler.drawLogUniform(2, 16)) / radiusPx;
    const angleRad = scratchAngleRad + sampler.drawFraction();
    const scratch = createRingArc(center, angleRad, radiusPx, turnRad);
    addGlint(canvas, scratch, blurSigmaPx, 3 / sampler.drawUniform(0.05, 1));
  }
}

/** A reflection between lens elements: a cone that widens and fades from its tip. */
function addLensFlare({ sampler, structure, starSigmaPx, maxLevel }: Canvas): void {
  const cone = createArc(
    drawPoint(sampler),
    sampler.drawAngleRad(),
    sampler.drawLogUniform(20, 120),
  );
  const growth = sampler.drawUniform(2, 8);
  const peak = sampler.drawLogUniform(8, maxLevel);
  addStroke(
    structure,
    cone,
    starSigmaPx * sampler.drawUniform(1, 2),
    (fraction) => (peak * Math.sin(Math.PI * Math.sqrt(fraction))) / (1 + growth * fraction),
    (fraction) => 1 + growth * fraction,
  );
}

/** Rain and dew: drops that each show a crescent of the brightest part of the sky. */
function addDrops(canvas: Canvas): void {
  const { sampler, structure, skyLevel } = canvas;
  const [center, angleRad] = [drawPoint(sampler), sampler.drawAngleRad()];
  const spreadPx = sampler.drawLogUniform(25, 150);
  const sigmaPx = sampler.drawLogUniform(0.8, 3);
  const level = sampler.drawLogUniform(3, 2 * skyLevel);
  for (let count = sampler.drawLogUniform(8, 300); count > 0; count--) {
    const drop = jitterPoint(sampler, center, spreadPx);
    const radiusPx = sigmaPx * sampler.drawLogUniform(1.5, 6);
    const peak = level * sampler.drawLogUniform(0.3, 2);
    const turnRad = sampler.drawUniform(1.2, 3.5);
    const crescent = createRingArc(drop, angleRad + 0.3 * sampler.drawNormal(), radiusPx, turnRad);
    addGlint(canvas, crescent, sigmaPx, peak);
    addSpot(structure, drop, 0.6 * radiusPx, -0.2 * Math.min(peak, skyLevel));
  }
}

/** Rows of letter-like strokes, as cameras burn into their pictures. */
function addCaption({ sampler, structure, maxLevel }: Canvas): void {
  const origin = drawPoint(sampler);
  const heightPx = sampler.drawLogUniform(5, 24);
  const level = maxLevel * sampler.drawLogUniform(0.15, 1.5);
  const columnCount = Math.ceil(sampler.drawLogUniform(1, 16));
  const letterCount = columnCount * sampler.drawUniform(1, 3);
  for (let letter = 0; letter < letterCount; letter++) {
    const center = {
      x: origin.x + 0.8 * heightPx * (letter % columnCount),
      y: origin.y + 1.6 * heightPx * Math.floor(letter / columnCount),
    };
    for (let count = sampler.drawUniform(1, 3); count > 0; count--) {
      const angleRad = sampler.drawElement([0, 0, Math.PI / 2, Math.PI / 2, 1.1, 2]);
      const offsetPx = sampler.drawElement([-1, 0, 1]) * (angleRad === 0 ? 0.5 : 0.25) * heightPx;
      const stroke = createArc(
        movePoint(center, angleRad + Math.PI / 2, offsetPx),
        angleRad,
        (angleRad === 0 ? 0.55 : 1) * heightPx,
        sampler.drawElement([0, 0, -2, 2]),
      );
      addStroke(structure, stroke, 0.45 + heightPx / 25, () => level);
    }
  }
}

/** A lightning channel or a thread of a web: straight pieces that meet at angles. */
function addZigzag({ sampler, structure, starSigmaPx, maxLevel }: Canvas): void {
  const meanAngleRad = sampler.drawAngleRad();
  const sigmaPx = starSigmaPx * sampler.drawLogUniform(1, 2.5);
  let level = sampler.drawLogUniform(8, 2 * maxLevel);
  let start = drawPoint(sampler);
  for (let count = sampler.drawUniform(6, 30); count > 0; count--) {
    const angleRad = meanAngleRad + 0.6 * sampler.drawNormal();
    const lengthPx = sampler.drawLogUniform(4, 22);
    const piece = createArc(movePoint(start, angleRad, lengthPx / 2), angleRad, lengthPx);
    addStroke(structure, piece, sigmaPx, () => level);
    start = piece.getPoint(1);
    level *= sampler.drawUniform(0.8, 1.05);
  }
}

export function addStrayLight(canvas: Canvas): void {
  const { sampler } = canvas;
  if (sampler.drawBoolean(0.2)) addGlare(canvas);
  if (sampler.drawBoolean(0.2)) addLensFlare(canvas);
  if (sampler.drawBoolean(0.08)) addDrops(canvas);
  if (sampler.drawBoolean(0.1)) addCaption(canvas);
  if (sampler.drawBoolean(0.1)) addZigzag(canvas);
}
