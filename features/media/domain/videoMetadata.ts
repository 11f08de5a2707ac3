import type { Bytes } from '@/services/encryption';

import { CaptureError } from './captures';

type ReadRange = (offset: number, byteCount: number) => Promise<Bytes>;
/** An MP4 or QuickTime box. `start`, `contentStart` and `end` are offsets in the file. */
type Box = { type: string; start: number; contentStart: number; end: number };

const TYPE_OFFSET = 4;
const HEADER_BYTE_COUNT = 8;
const LARGE_HEADER_BYTE_COUNT = 16;
/** A fragmented recording of several hours stays well below this. */
const MAX_BOX_COUNT = 50_000;
/** Phones write a location in `udta` or `meta`, and editors in an XMP `uuid` box. */
const METADATA_TYPES = ['udta', 'meta', 'uuid'];
const FREE_TYPE = new TextEncoder().encode('free');

/** Stops at the first malformed header, such as a vendor's trailer. */
async function listBoxes(readRange: ReadRange, start: number, end: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let offset = start; offset + HEADER_BYTE_COUNT <= end; offset = boxes.at(-1)!.end) {
    if (boxes.length >= MAX_BOX_COUNT) throw new CaptureError('unreadable');
    const header = new Uint8Array(LARGE_HEADER_BYTE_COUNT);
    header.set(await readRange(offset, Math.min(header.length, end - offset)));
    const view = new DataView(header.buffer);
    // A size of 1 means that a 64-bit size follows the type, and 0 that the box runs to the end.
    const isLarge = view.getUint32(0) === 1;
    const size = isLarge
      ? view.getUint32(8) * 2 ** 32 + view.getUint32(12)
      : view.getUint32(0) || end - offset;
    const headerByteCount = isLarge ? LARGE_HEADER_BYTE_COUNT : HEADER_BYTE_COUNT;
    if (size < headerByteCount || offset + size > end) break;
    const type = String.fromCharCode(...header.subarray(TYPE_OFFSET, HEADER_BYTE_COUNT));
    boxes.push({ type, start: offset, contentStart: offset + headerByteCount, end: offset + size });
  }
  return boxes;
}

/** `parentTypes` names the box to search at each further depth. */
async function findMetadataBoxes(
  readRange: ReadRange,
  start: number,
  end: number,
  [parentType, ...parentTypes]: string[],
): Promise<Box[]> {
  const boxes = await listBoxes(readRange, start, end);
  const found = boxes.filter((box) => METADATA_TYPES.includes(box.type));
  for (const box of boxes.filter(({ type }) => type === parentType)) {
    found.push(...(await findMetadataBoxes(readRange, box.contentStart, box.end, parentTypes)));
  }
  return found;
}

/** Turns the part of `box` that is in `bytes` into an empty `free` box, which players skip. */
function eraseBox(box: Box, bytes: Bytes, offset: number): void {
  bytes.fill(0, Math.max(0, box.contentStart - offset), Math.max(0, box.end - offset));
  for (const [index, character] of FREE_TYPE.entries()) {
    const byteIndex = box.start + TYPE_OFFSET + index - offset;
    if (byteIndex >= 0 && byteIndex < bytes.length) bytes[byteIndex] = character;
  }
}

/**
 * Returns a reader of the same MP4 or QuickTime file without its metadata. Every box keeps its
 * size, so the sample offsets stay valid and nothing is transcoded.
 */
export async function removeVideoMetadata(
  readRange: ReadRange,
  byteCount: number,
): Promise<ReadRange> {
  const boxes = await findMetadataBoxes(readRange, 0, byteCount, ['moov', 'trak']);
  return async (offset, length) => {
    const bytes = await readRange(offset, length);
    for (const box of boxes) eraseBox(box, bytes, offset);
    return bytes;
  };
}
