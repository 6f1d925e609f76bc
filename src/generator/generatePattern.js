'worklet';

import { assertLuminance, assertSettings } from './assertArguments';
import { createResidual } from './residual';
import { getEstimatedHours, getThreadLengthM } from './statistics';
import { createTarget } from './target';
import { walkNails } from './walk';

/** Stored with each pattern. Raise it when a change gives another sequence for the same input. */
export const GENERATOR_VERSION = 1;

function createPattern({ sequence, stopReason }, settings) {
  const lineCount = sequence.length - 1;
  return {
    sequence,
    lineCount,
    stopReason,
    threadLengthM: getThreadLengthM(sequence, settings),
    estimatedHours: getEstimatedHours(lineCount),
    generatorVersion: GENERATOR_VERSION,
  };
}

/**
 * Returns the pattern for a photo, or null once `isCancelled()` is true. Synchronous and deterministic.
 *
 * - `luminance`: Uint8Array of 500 × 500, row-major, 0 = black. It spans the whole board.
 * - `settings`: `{ shape, boardSizeMm, nailCount, threadMm, threadColour, maxLines }`.
 * - `onProgress({ lineCount, nails })`: called at most 40 times with the nails appended since its previous call.
 *   Nail 0, where the sequence starts, is not sent, and every nail that is sent stays in the pattern.
 */
export function generatePattern({ luminance, settings, onProgress, isCancelled }) {
  assertLuminance(luminance);
  assertSettings(settings);
  if (isCancelled?.()) return null;

  const target = createTarget(luminance, settings);
  if (!target) return createPattern({ sequence: [0], stopReason: 'noImprovement' }, settings);

  const walk = walkNails({ residual: createResidual(target, settings), settings, onProgress, isCancelled });
  return walk && createPattern(walk, settings);
}
