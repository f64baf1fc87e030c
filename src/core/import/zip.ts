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
const SEARCH_BYTES = 65_536;
/** Small, because a piece can inflate a thousandfold. */
const PIECE_BYTES = 16_384;
/** A deflate block that gives no output until it is whole is at most 64 KB. */
const MOST_PIECES_WITHOUT_OUTPUT = 5;

export interface ZipEntry {
  name: string;
  /** False when it has a password or a rare kind of compression. */
  isReadable: boolean;
  /** The start of the content, without moving on. */
  preview(): Promise<Uint8Array>;
  /** May run past the entry's end: the reader stops when its document does. */
  content(): AsyncIterable<Uint8Array>;
}

function holdsAt(bytes: Uint8Array, index: number, signature: number[]): boolean {
  return signature.every((byte, offset) => bytes[index + offset] === byte);
}

export function isZip(head: Uint8Array): boolean {
  return holdsAt(head, 0, FILE_HEADER) || holdsAt(head, 0, END_RECORD);
}

async function moveTo(stream: ByteStream, signature: number[]): Promise<boolean> {
  for (;;) {
    const bytes = await stream.peek(SEARCH_BYTES);
    let index = bytes.indexOf(0x50);
    while (index >= 0 && !holdsAt(bytes, index, signature)) index = bytes.indexOf(0x50, index + 1);
    if (index < 0 && bytes.length < SEARCH_BYTES) return false;
    await stream.take(index < 0 ? bytes.length - signature.length : index);
    if (index >= 0) return true;
  }
}

type Unpack = (piece: Uint8Array) => Uint8Array;

function unpacker(method: number): Unpack {
  if (method === STORED) return (piece) => piece;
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

async function* unpacked(stream: ByteStream, dataStart: number, unpack: Unpack): AsyncGenerator<Uint8Array> {
  await stream.take(dataStart);
  let piecesWithoutOutput = 0;
  // Peeked before it is taken, so that a reader that stops leaves the zip's end record unread.
  for (let piece; (piece = await stream.peek(PIECE_BYTES)).length > 0; await stream.take(piece.length)) {
    const output = unpack(piece);
    piecesWithoutOutput = output.length === 0 ? piecesWithoutOutput + 1 : 0;
    if (piecesWithoutOutput > MOST_PIECES_WITHOUT_OUTPUT) return;
    yield output;
  }
}

/** Bytes inside an entry can pass for another entry, so callers pick theirs by name and content. */
export async function* zipEntries(stream: ByteStream): AsyncGenerator<ZipEntry> {
  while (await moveTo(stream, FILE_HEADER)) {
    const header = await stream.peek(FILE_HEADER_BYTES);
    const field = (offset: number): number => (header[offset] ?? 0) + 256 * (header[offset + 1] ?? 0);
    const [flags, method, nameEnd] = [field(6), field(8), FILE_HEADER_BYTES + field(26)];
    const name = new TextDecoder().decode((await stream.peek(nameEnd)).subarray(FILE_HEADER_BYTES));
    const dataStart = nameEnd + field(28);
    yield {
      name,
      isReadable: (flags & 1) === 0 && (method === STORED || method === DEFLATED),
      preview: () => firstOutput(stream, dataStart, unpacker(method)),
      content: () => unpacked(stream, dataStart, unpacker(method)),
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
