const BIT_COUNT = 2 ** 27;

function toBitIndex(id: string): number {
  return Number(id.slice(2, -1)) % BIT_COUNT;
}

/** A 16 MB set of Open Library ids. It may give false positives, which the SQL join discards. */
export class IdFilter {
  private readonly bits = Buffer.alloc(BIT_COUNT / 8);

  add(id: string): void {
    const index = toBitIndex(id);
    this.bits.writeUInt8(this.bits.readUInt8(index >> 3) | (1 << (index % 8)), index >> 3);
  }

  mayContain(id: string): boolean {
    const index = toBitIndex(id);
    return (this.bits.readUInt8(index >> 3) & (1 << (index % 8))) !== 0;
  }
}
