'worklet';

import { BOARD_LIMITS, SHAPES, THREAD_COLOURS } from '../board/boardSettings';
import { IMAGE_SIZE } from './luminance';

const INTEGER_SETTINGS = ['nailCount', 'maxLines'];

function assertOneOf(name, value, allowedValues) {
  if (!allowedValues.includes(value)) {
    throw new RangeError(`${name} must be ${allowedValues.join(' or ')}, received ${value}`);
  }
}

function assertInRange(name, value, { min, max }) {
  const isInteger = INTEGER_SETTINGS.includes(name);
  if (typeof value !== 'number') {
    throw new TypeError(`${name} must be a number, received ${typeof value} ${value}`);
  }
  if (!(value >= min && value <= max) || (isInteger && !Number.isInteger(value))) {
    const kind = isInteger ? 'an integer' : 'a number';
    throw new RangeError(`${name} must be ${kind} from ${min} to ${max}, received ${value}`);
  }
}

/** Throws a TypeError or RangeError that names the first invalid field of `settings`. */
export function assertSettings(settings) {
  if (typeof settings !== 'object' || settings === null) {
    throw new TypeError(`settings must be an object, received ${settings}`);
  }
  assertOneOf('shape', settings.shape, SHAPES);
  assertOneOf('threadColour', settings.threadColour, THREAD_COLOURS);
  Object.keys(BOARD_LIMITS).forEach((name) => assertInRange(name, settings[name], BOARD_LIMITS[name]));
}

/** Throws a TypeError or RangeError unless `luminance` holds one byte per pixel of the image. */
export function assertLuminance(luminance) {
  if (!ArrayBuffer.isView(luminance) || luminance.BYTES_PER_ELEMENT !== 1) {
    throw new TypeError(`luminance must be a Uint8Array, received ${Object.prototype.toString.call(luminance)}`);
  }
  if (luminance.length !== IMAGE_SIZE * IMAGE_SIZE) {
    throw new RangeError(`luminance must hold ${IMAGE_SIZE * IMAGE_SIZE} bytes, received length ${luminance.length}`);
  }
}
