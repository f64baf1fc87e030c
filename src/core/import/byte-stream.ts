/** A file read front to back, with look-ahead. Only what has been peeked at is held in memory. */
export class ByteStream {
  private ahead: Uint8Array = new Uint8Array(0);
  private readonly source: AsyncIterator<Uint8Array>;

  constructor(chunks: AsyncIterable<Uint8Array>) {
    this.source = chunks[Symbol.asyncIterator]();
  }

  /** The next `count` bytes, or fewer at the end of the file, without moving on. */
  async peek(count: number): Promise<Uint8Array> {
    const parts = [this.ahead];
    let length = this.ahead.length;
    while (length < count) {
      const next = await this.source.next();
      if (next.done) break;
      parts.push(next.value);
      length += next.value.length;
    }
    if (parts.length > 1) {
      this.ahead = new Uint8Array(length);
      let offset = 0;
      for (const part of parts) {
        this.ahead.set(part, offset);
        offset += part.length;
      }
    }
    return this.ahead.subarray(0, count);
  }

  async take(count: number): Promise<Uint8Array> {
    const bytes = await this.peek(count);
    this.ahead = this.ahead.subarray(bytes.length);
    return bytes;
  }

  async *rest(pieceSize: number): AsyncGenerator<Uint8Array> {
    for (let piece; (piece = await this.take(pieceSize)).length > 0;) yield piece;
  }

  async close(): Promise<void> {
    await this.source.return?.();
  }
}
