'worklet';

import { blurGrid, getDarkness, getHistogram, getPercentile, GRID_SIZE, MAX_DARKNESS } from './grid';
import { getDarknessBudget } from './opacity';
import { getTuning } from './tuning';

const MAX_BLANK_DARKNESS = 0.04;
const MIN_SUBJECT_DARKNESS = 0.15;
const MAX_CONTRAST_GAIN = 4;
// Radii are in grid cells.
const SMOOTHING_RADIUS = 1;
const UNSHARP_RADIUS = 6;
const SHADOW_EXPONENT = 5;
// Standard deviation of the weight around the centre, as a fraction of the board's radius.
const CENTRE_SIGMA = 0.45;
const EDGE_WEIGHT = 0.05;
const FEATURE_WEIGHT = 0.5;
// A target somewhat above the budget keeps more contrast than one that the thread can fully supply.
const MAX_BUDGET_RATIO = 1.6;

/** A photo is blank when it is within sensor noise of the bare board and has no small subject either. */
function isBlank(histogram) {
  return getPercentile(histogram, 0.99) < MAX_BLANK_DARKNESS && getPercentile(histogram, 0.999) < MIN_SUBJECT_DARKNESS;
}

/** Stretches the 1st–99th percentile to 0–1. The gain is capped, and a flat photo keeps its tone. */
function stretchContrast(darkness, histogram) {
  const low = getPercentile(histogram, 0.01);
  const range = getPercentile(histogram, 0.99) - low;
  const gain = Math.min(MAX_CONTRAST_GAIN, 1 / range);
  const stretchedLow = range * gain < 1 ? (low * (1 - range * gain)) / (1 - range) : 0;
  const tones = Float32Array.from(histogram, (_, value) =>
    Math.min(1, Math.max(0, stretchedLow + gain * (value / MAX_DARKNESS - low))),
  );
  return new Float32Array(darkness).map((value) => tones[value]);
}

/** Returns each cell's importance, which is highest at the centre, where the face is. */
function getCentreWeights(shape) {
  const falloffs = Float32Array.from({ length: GRID_SIZE }, (_, cell) => {
    const distance = (2 * cell + 1) / GRID_SIZE - 1;
    return Math.exp(-((distance / CENTRE_SIGMA) ** 2) / 2);
  });
  const weights = new Float32Array(GRID_SIZE * GRID_SIZE);
  for (let y = 0, index = 0; y < GRID_SIZE; y++) {
    for (let x = 0; x < GRID_SIZE; x++, index++) {
      weights[index] =
        EDGE_WEIGHT + (shape === 'round' ? falloffs[x] * falloffs[y] : Math.min(falloffs[x], falloffs[y]));
    }
  }
  return weights;
}

function getWeightedMean(values, weights) {
  let sum = 0;
  let weightSum = 0;
  for (let index = 0, cellCount = values.length; index < cellCount; index++) {
    sum += values[index] * weights[index];
    weightSum += weights[index];
  }
  return sum / weightSum;
}

/** Returns the darkness that thread should supply: the tone curve plus an unsharp mask. */
function getTargetDarkness(tones, localMeans, { minDarkness, midtoneGain, shadowGain, detailGain, detailDamping }) {
  return tones.map((tone, index) => {
    const detail = tone - localMeans[index];
    const dampedDetail = detail / (1 + detailDamping * (detail < 0 ? -detail : detail));
    return minDarkness + midtoneGain * tone + shadowGain * tone ** SHADOW_EXPONENT + detailGain * dampedDetail;
  });
}

/** Returns the factor that brings the target near the budget, so that thread is not all spent on its darkest part. */
function getBudgetScale(darkness, centreWeights, settings) {
  return Math.min(1, (MAX_BUDGET_RATIO * getDarknessBudget(settings)) / getWeightedMean(darkness, centreWeights));
}

/** Returns how much an error in each cell counts, relative to the other cells. */
function getWeights(tones, localMeans, centreWeights, { shadowWeight }) {
  return centreWeights.map((weight, index) => {
    // A small dark feature on a light ground, such as an eye, is no shadow: it keeps part of its ground's weight.
    const featureContrast = tones[index] > localMeans[index] ? tones[index] - localMeans[index] : 0;
    return weight * (1 - (1 - shadowWeight) * (tones[index] - FEATURE_WEIGHT * featureContrast));
  });
}

/** Returns `{ darkness, weights }` per grid cell, or null for a blank photo. Every weight is positive. */
export function createTarget(luminance, settings) {
  // Smoothing removes sensor noise, and detail that the sparse samples of a line would hit or miss by chance.
  const photoDarkness = new Uint8ClampedArray(
    blurGrid(getDarkness(luminance, settings.threadColour), SMOOTHING_RADIUS),
  );
  const histogram = getHistogram(photoDarkness, settings.shape);
  if (isBlank(histogram)) return null;

  const tuning = getTuning(settings);
  const tones = stretchContrast(photoDarkness, histogram);
  const localMeans = blurGrid(blurGrid(tones, UNSHARP_RADIUS), UNSHARP_RADIUS);
  const centreWeights = getCentreWeights(settings.shape);
  const darkness = getTargetDarkness(tones, localMeans, tuning);
  const weights = getWeights(tones, localMeans, centreWeights, tuning);

  // The weights undo both their own mean and the scale, so the early stop's threshold means the same on every board.
  const scale = getBudgetScale(darkness, centreWeights, settings);
  const meanWeight = weights.reduce((sum, weight) => sum + weight, 0) / weights.length;
  return {
    darkness: darkness.map((value) => value * scale),
    weights: weights.map((weight) => weight / (meanWeight * scale)),
  };
}
