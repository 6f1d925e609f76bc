const MM_PER_UNIT = { mm: 1, cm: 10 };

export const UNITS = Object.keys(MM_PER_UNIT);

// Sizes are rounded to a micrometre, which removes the binary error of a division by 10.
const MICROMETRES_PER_MM = 1000;

/** Returns `lengthMm` in `units` ('mm' or 'cm'). */
export function convertFromMm(lengthMm, units) {
  return Math.round(lengthMm * MICROMETRES_PER_MM) / (MICROMETRES_PER_MM * MM_PER_UNIT[units]);
}

/** Returns `length`, given in `units`, in mm. */
export function convertToMm(length, units) {
  return Math.round(length * MM_PER_UNIT[units] * MICROMETRES_PER_MM) / MICROMETRES_PER_MM;
}

/** Returns text such as "500 mm" or "50 cm". */
export function formatLength(lengthMm, units) {
  return `${convertFromMm(lengthMm, units)} ${units}`;
}
