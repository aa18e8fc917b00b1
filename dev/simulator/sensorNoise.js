const WARP_CELL_PX = 28;
const DARK_PATCH_CELL_PX = 14;
const DARK_PATCH_THRESHOLD = 0.6;
const DROPOUT_THRESHOLD = 1.2;
const DARK_PATCH_NOISE_M = 0.01;
// Smear fades with the height of a depth step: full below a few centimetres, almost none above 60 cm.
const SMEAR_FALLOFF_M = 0.3;
const MEDIUM_CONFIDENCE_STEP_M = 0.35;
const LOW_CONFIDENCE_STEP_M = 0.6;
const MEDIUM_CONFIDENCE_DEPTH_M = 4;
const LOW_CONFIDENCE_DEPTH_M = 5;

/** Noise models. `warpM` is the RMS of the smooth depth error at 1 m, and `smearSigmaPx` the blur of edges. */
export const SENSORS = {
  lidar: { warpM: 0.0028, pixelNoiseM: 0.0005, smearSigmaPx: 1.5, hasConfidence: true },
  sharp: { warpM: 0.0015, pixelNoiseM: 0.0012, smearSigmaPx: 0, hasConfidence: false },
};

/** A smooth random image of about unit variance, interpolated from a lattice of `cellPx` spacing. */
function createSmoothField({ width, height }, cellPx, random) {
  const latticeWidth = Math.ceil(width / cellPx) + 2;
  const latticeHeight = Math.ceil(height / cellPx) + 2;
  const lattice = Float32Array.from({ length: latticeWidth * latticeHeight }, () => 1.35 * random.nextNormal());
  const phase = random.nextUniform(0, 1);
  const ease = (fraction) => fraction * fraction * (3 - 2 * fraction);
  const field = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const y = row / cellPx + phase;
    const weightY = ease(y % 1);
    for (let column = 0; column < width; column++) {
      const x = column / cellPx + phase;
      const weightX = ease(x % 1);
      const upper = Math.floor(y) * latticeWidth + Math.floor(x);
      const lower = upper + latticeWidth;
      const upperValue = lattice[upper] + weightX * (lattice[upper + 1] - lattice[upper]);
      const lowerValue = lattice[lower] + weightX * (lattice[lower + 1] - lattice[lower]);
      field[row * width + column] = upperValue + weightY * (lowerValue - upperValue);
    }
  }
  return field;
}

/** Convolves each row and transposes the result, so that two calls make a separable 2D filter. */
function convolveAndTranspose(image, width, height, kernel) {
  const radius = (kernel.length - 1) / 2;
  const output = new Float32Array(image.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      for (let tap = 0; tap < kernel.length; tap++) {
        const source = Math.min(width - 1, Math.max(0, column + tap - radius));
        sum += kernel[tap] * image[row * width + source];
      }
      output[column * height + row] = sum;
    }
  }
  return output;
}

function blurImage(image, { width, height }, sigmaPx) {
  const radius = Math.ceil(2.5 * sigmaPx);
  const weights = Array.from({ length: 2 * radius + 1 }, (_, tap) => Math.exp(-0.5 * ((tap - radius) / sigmaPx) ** 2));
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  const kernel = weights.map((weight) => weight / weightSum);
  return convolveAndTranspose(convolveAndTranspose(image, width, height, kernel), height, width, kernel);
}

/** The depth range among each pixel and its four neighbours at `radius`. */
function computeDepthSteps(depth, { width, height }, radius) {
  const steps = new Float32Array(depth.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const left = depth[column >= radius ? index - radius : index];
      const right = depth[column < width - radius ? index + radius : index];
      const above = depth[row >= radius ? index - radius * width : index];
      const below = depth[row < height - radius ? index + radius * width : index];
      const center = depth[index];
      steps[index] = Math.max(center, left, right, above, below) - Math.min(center, left, right, above, below);
    }
  }
  return steps;
}

function smearEdges(depth, camera, sigmaPx) {
  const blurred = blurImage(depth, camera, sigmaPx);
  const steps = computeDepthSteps(depth, camera, Math.ceil(2.5 * sigmaPx));
  return depth.map((value, index) => value + (blurred[index] - value) / (1 + (steps[index] / SMEAR_FALLOFF_M) ** 2));
}

function computeConfidence(depth, camera) {
  const steps = computeDepthSteps(depth, camera, 1);
  return new Uint8Array(depth.length).map((_, index) => {
    if (steps[index] > LOW_CONFIDENCE_STEP_M || depth[index] > LOW_CONFIDENCE_DEPTH_M) return 0;
    return steps[index] > MEDIUM_CONFIDENCE_STEP_M || depth[index] > MEDIUM_CONFIDENCE_DEPTH_M ? 1 : 2;
  });
}

function addDarkPatches({ depthMm, confidence }, camera, random) {
  createSmoothField(camera, DARK_PATCH_CELL_PX, random).forEach((darkness, index) => {
    if (darkness < DARK_PATCH_THRESHOLD || depthMm[index] === 0) return;
    const isDropout = !confidence || darkness > DROPOUT_THRESHOLD;
    depthMm[index] = isDropout ? 0 : depthMm[index] + 1000 * DARK_PATCH_NOISE_M * random.nextNormal();
    if (confidence) confidence[index] = 0;
  });
}

/** Converts exact depth in metres to the `depthMm` and `confidence` images that `sensor` would report. */
export function applySensorNoise(exactDepth, camera, { sensor, hasDarkPatches, maxDepthM, random }) {
  const depth = sensor.smearSigmaPx > 0 ? smearEdges(exactDepth, camera, sensor.smearSigmaPx) : exactDepth;
  const warp = createSmoothField(camera, WARP_CELL_PX, random);
  const depthMm = new Uint16Array(depth.length);
  for (let index = 0; index < depth.length; index++) {
    if (exactDepth[index] >= maxDepthM) continue;
    const warpM = warp[index] * sensor.warpM * (0.7 + 0.3 * depth[index]);
    depthMm[index] = Math.round(1000 * (depth[index] + warpM + sensor.pixelNoiseM * random.nextNormal()));
  }
  const images = { depthMm, confidence: sensor.hasConfidence ? computeConfidence(exactDepth, camera) : null };
  if (hasDarkPatches) addDarkPatches(images, camera, random);
  return images;
}
