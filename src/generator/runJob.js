'worklet';

import { assertSettings } from './assertArguments';
import { generatePattern } from './generatePattern';
import { getLuminance } from './luminance';
import { renderThumbnail } from './thumbnail';

/**
 * The part of a job that runs in the worker. `pixels` is RGBA, 500 × 500.
 * Returns `{ pattern, thumbnailPixels }` for createJobResult, or null when cancelled.
 */
export function runJob({ pixels, settings, onProgress, isCancelled }) {
  assertSettings(settings);
  if (isCancelled?.()) return null;
  const luminance = getLuminance(pixels, settings.threadColour);
  const pattern = generatePattern({ luminance, settings, onProgress, isCancelled });
  return pattern && { pattern, thumbnailPixels: renderThumbnail(pattern.sequence, settings) };
}
