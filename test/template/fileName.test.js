import * as fc from 'fast-check';

import { createFileName } from '../../src/template/fileName';

it.each([
  ['The General', 'The-General-nails.txt'],
  ['Zoë’s café', 'Zoës-café-nails.txt'],
  ['Бабушка', 'Бабушка-nails.txt'],
  ['दादी माँ', 'दादी-माँ-nails.txt'],
  ['Anna ❤️', 'Anna-nails.txt'],
  ['../../etc/passwd', 'etc-passwd-nails.txt'],
  ['100% #1? a:b\\c', '100-1-a-b-c-nails.txt'],
  ['🎁', 'Threadlight-nails.txt'],
  ['..', 'Threadlight-nails.txt'],
  [`${'a'.repeat(39)} b`, `${'a'.repeat(39)}-nails.txt`],
])('turns %j into %j', (designName, expected) => {
  expect(createFileName(designName, 'nails.txt')).toBe(expected);
});

it('returns one URI-safe path segment of at most 255 bytes for any name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (designName) => {
      const fileName = createFileName(designName, 'template-Letter.pdf');
      expect(fileName).toMatch(/^[^./\\:*?"<>|#%\s\p{C}]+\.pdf$/u);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    }),
    { seed: 5, numRuns: 300 },
  );
});
