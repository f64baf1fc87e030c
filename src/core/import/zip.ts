import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';
import { causeOf, Refusal } from '../wording';
import type { ByteStream } from './byte-stream';

// fflate's streaming Unzip ends an entry of unknown length, which is how Apple writes them, at the first four
// bytes that look like a zip signature. By chance that happens in 1 of 30 exports of 50 MB. So entries are
// found here, and only the inflating is fflate's.

const FILE_HEADER = [0x50, 0x4b, 3, 4];
const END_RECORD = [0x50, 0x4b, 5, 6];
const FILE_HEADER_BYTES = 30;
const END_RECORD_BYTES = 22;
const STORED = 0;
const DEFLATED = 8;
const HAS_PASSWORD = 1;
/** The entry's checksum and length come after its data. */
const IS_STREAMED = 8;
const LENGTH_GIVEN_ELSEWHERE = 0xffffffff;
const SEARCH_BYTES = 65_536;
/** Small, because a piece can inflate a thousandfold. */
const PIECE_BYTES = 16_384;
/** A deflate block that gives no output until it is whole is at most 64 KB. */
const MOST_PIECES_WITHOUT_OUTPUT = 6;

export interface ZipEntry {
  name: string;
  /** False when it has a password or a rare kind of compression. */
  isReadable: boolean;
  /** The start of the content, without moving on. */
  preview(): Promise<Uint8Array>;
  /** Ends with a Refusal unless the content matches its checksum. */
  content(): AsyncIterable<Uint8Array>;
}

function holdsAt(bytes: Uint8Array, index: number, signature: number[]): boolean {
  return signature.every((byte, offset) => bytes[index + offset] === byte);
}

export function isZip(head: Uint8Array): boolean {
  return holdsAt(head, 0, FILE_HEADER) || holdsAt(head, 0, END_RECORD);
}

function indexOf(bytes: Uint8Array, signature: number[]): number {
  const [first = 0] = signature;
  let index = bytes.indexOf(first);
  while (index >= 0 && !holdsAt(bytes, index, signature)) index = bytes.indexOf(first, index + 1);
  return index;
}

async function moveTo(stream: ByteStream, signature: number[]): Promise<boolean> {
  for (;;) {
    const bytes = await stream.peek(SEARCH_BYTES);
    const index = indexOf(bytes, signature);
    if (index < 0 && bytes.length < SEARCH_BYTES) return false;
    await stream.take(index < 0 ? bytes.length - signature.length : index);
    if (index >= 0) return true;
  }
}

type Unpack = (piece: Uint8Array) => Uint8Array;

function storedBytes(length: number): Unpack {
  let left = length;
  return (piece) => {
    const own = piece.subarray(0, left);
    left -= own.length;
    return own;
  };
}

function inflater(): Unpack {
  let output: Uint8Array;
  const inflate = new Inflate((bytes) => (output = bytes));
  return (piece) => {
    try {
      inflate.push(piece);
    } catch (error) {
      throw new Refusal(`This zip file is damaged (${causeOf(error)}). Export or copy it again.`);
    }
    return output;
  };
}

async function firstOutput(stream: ByteStream, dataStart: number, unpack: Unpack): Promise<Uint8Array> {
  const data = (await stream.peek(dataStart + PIECE_BYTES * MOST_PIECES_WITHOUT_OUTPUT)).subarray(dataStart);
  const output = unpack(data.subarray(0, PIECE_BYTES));
  return (output.length > 0 ? output : unpack(data.subarray(PIECE_BYTES))).subarray(0, SEARCH_BYTES);
}

async function* unpacked(
  stream: ByteStream,
  dataStart: number,
  unpack: Unpack,
  statedChecksum: Uint8Array | null,
): AsyncGenerator<Uint8Array> {
  await stream.take(dataStart);
  let checksum = 0;
  // The stream stays at the last piece that gave output, since what follows the entry may begin inside it.
  let ahead = 0;
  while (ahead <= PIECE_BYTES * MOST_PIECES_WITHOUT_OUTPUT) {
    const piece = (await stream.peek(ahead + PIECE_BYTES)).subarray(ahead);
    if (piece.length === 0) break;
    const output = unpack(piece);
    if (output.length > 0) {
      await stream.take(ahead);
      ahead = 0;
      checksum = crc32(output, checksum);
      yield output;
    }
    ahead += piece.length;
  }
  const written = [0, 8, 16, 24].map((shift) => (checksum >>> shift) & 0xff);
  if (indexOf(statedChecksum ?? (await stream.peek(2 * PIECE_BYTES)), written) < 0)
    throw new Refusal('This zip file is cut off or damaged. Export or copy it again.');
}

/** Bytes inside an entry can pass for another entry, so callers pick theirs by name and content. */
export async function* zipEntries(stream: ByteStream): AsyncGenerator<ZipEntry> {
  while (await moveTo(stream, FILE_HEADER)) {
    const header = await stream.peek(FILE_HEADER_BYTES);
    const field = (offset: number): number => (header[offset] ?? 0) + 256 * (header[offset + 1] ?? 0);
    const [flags, method, nameEnd] = [field(6), field(8), FILE_HEADER_BYTES + field(26)];
    const name = new TextDecoder().decode((await stream.peek(nameEnd)).subarray(FILE_HEADER_BYTES));
    const dataStart = nameEnd + field(28);
    const isStreamed = (flags & IS_STREAMED) !== 0;
    const length = field(18) + 65_536 * field(20);
    const hasLength = !isStreamed && length !== LENGTH_GIVEN_ELSEWHERE;
    const unpacker = (): Unpack => (method === STORED ? storedBytes(length) : inflater());
    yield {
      name,
      // Nothing marks the end of a stored entry whose length is not given first.
      isReadable: (flags & HAS_PASSWORD) === 0 && (method === DEFLATED || (method === STORED && hasLength)),
      preview: () => firstOutput(stream, dataStart, unpacker()),
      content: () => unpacked(stream, dataStart, unpacker(), isStreamed ? null : header.slice(14, 18)),
    };
    await stream.take(FILE_HEADER.length);
  }
}

/** Reads on to the record that closes every whole zip file. */
export async function expectZipEnd(stream: ByteStream): Promise<void> {
  const isWhole =
    (await moveTo(stream, END_RECORD)) && (await stream.peek(END_RECORD_BYTES)).length === END_RECORD_BYTES;
  if (!isWhole) throw new Refusal('This zip file is cut off before its end. Export or copy it again.');
}
