const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the 32-bit FNV-1a hash of `sequence`, one nail a step, in hex. It is part of the stored format. */
export function getSequenceChecksum(sequence) {
  const hash = sequence.reduce((value, nail) => Math.imul(value ^ nail, FNV_PRIME), FNV_OFFSET_BASIS);
  return (hash >>> 0).toString(16).padStart(8, '0');
}
