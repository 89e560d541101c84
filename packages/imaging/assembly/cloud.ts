// A record is four f32: a unit vector and a value. Pointers are byte offsets.

/**
 * Sets the value of each sample to the mean value of the probes, weighted by
 * (`squaredWidth` + squared distance)⁻³. The lanes hold four samples at a time.
 */
export function interpolateProbes(
  probes: usize,
  probeCount: usize,
  samples: usize,
  sampleCount: usize,
  squaredWidth: f32,
): void {
  for (const end = samples + sampleCount * 16; samples < end; samples += 64) {
    const x = loadComponent(samples);
    const y = loadComponent(samples + 4);
    const z = loadComponent(samples + 8);
    let weightSums = f32x4.splat(0);
    let valueSums = weightSums;
    for (let probe = probes; probe < probes + probeCount * 16; probe += 16) {
      const squares = f32x4.add(
        f32x4.add(getSquaredOffsets(x, probe), getSquaredOffsets(y, probe + 4)),
        f32x4.add(getSquaredOffsets(z, probe + 8), f32x4.splat(squaredWidth)),
      );
      const weights = f32x4.div(f32x4.splat(1), f32x4.mul(f32x4.mul(squares, squares), squares));
      weightSums = f32x4.add(weightSums, weights);
      valueSums = f32x4.add(valueSums, f32x4.mul(weights, v128.load32_splat(probe, 12)));
    }
    const means = f32x4.div(valueSums, weightSums);
    v128.store32_lane(samples, means, 0, 12);
    v128.store32_lane(samples, means, 1, 28);
    v128.store32_lane(samples, means, 2, 44);
    v128.store32_lane(samples, means, 3, 60);
  }
}

/** The same component of four consecutive records. */
function loadComponent(first: usize): v128 {
  return f32x4(load<f32>(first), load<f32>(first, 16), load<f32>(first, 32), load<f32>(first, 48));
}

function getSquaredOffsets(components: v128, probeComponent: usize): v128 {
  const offsets = f32x4.sub(components, v128.load32_splat(probeComponent));
  return f32x4.mul(offsets, offsets);
}
