import fc from 'fast-check';

import vectors from '../../../server/tests/media/segment_vectors.json';
import { computeDigest, decryptSegment, encryptSegment, generateFileKey } from '..';

const decodeBase64 = (text) => new Uint8Array(Buffer.from(text, 'base64'));

async function createCipher() {
  return { fileId: 'first', key: await generateFileKey(), segmentCount: 2 };
}

test.each(vectors)('decrypts the server’s vector for $name', async (vector) => {
  const plaintext = await decryptSegment(vector, vector.index, decodeBase64(vector.segment));

  expect(plaintext).toEqual(decodeBase64(vector.plaintext));
  expect(await computeDigest(plaintext)).toBe(vector.digest);
});

test('any content survives encryption and decryption', async () => {
  const cipher = await createCipher();

  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (plaintext) => {
      const segment = await encryptSegment(cipher, 1, plaintext);
      expect(await decryptSegment(cipher, 1, segment)).toEqual(plaintext);
    }),
  );
});

test.each([
  ['at another index', {}, 1],
  ['in another file', { fileId: 'second' }, 0],
  ['in a truncated file', { segmentCount: 1 }, 0],
])('a segment does not decrypt %s', async (_, change, index) => {
  const cipher = await createCipher();
  const segment = await encryptSegment(cipher, 0, Uint8Array.of(1, 2, 3));

  await expect(decryptSegment({ ...cipher, ...change }, index, segment)).rejects.toThrow();
});
