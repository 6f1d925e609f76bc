const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const APOSTROPHE_PATTERN = /['’]/g;

// At 4 bytes a code point, this leaves room for a suffix within the file systems' limit of 255 bytes.
const MAX_CODE_POINT_COUNT = 40;
const DEFAULT_STEM = 'Threadlight';

/** Returns the words of `designName`, in any script, joined to `suffix` with hyphens: "Anna-template-A4.pdf". */
export function createFileName(designName, suffix) {
  const words = designName.normalize('NFC').replace(APOSTROPHE_PATTERN, '').match(WORD_PATTERN) ?? [DEFAULT_STEM];
  const stem = [...words.join('-')].slice(0, MAX_CODE_POINT_COUNT).join('').replace(/-$/, '');
  return `${stem}-${suffix}`;
}
