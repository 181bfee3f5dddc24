const MIN_SLAB_BYTES = 2 ** 20;
/** Above glibc's largest mmap threshold, so that a collected slab goes back to the system. */
const MAX_SLAB_BYTES = 2 ** 26;

/** Packs small byte arrays in large slabs. Allocated one by one, they would stay resident once freed. */
export class ByteArena {
  private slab = new Uint8Array();
  private offset = 0;

  copyBytes(bytes: Uint8Array): Uint8Array {
    if (this.offset + bytes.length > this.slab.length) {
      const slabBytes = Math.min(Math.max(4 * this.slab.length, MIN_SLAB_BYTES), MAX_SLAB_BYTES);
      this.slab = new Uint8Array(Math.max(slabBytes, bytes.length));
      this.offset = 0;
    }
    const copy = this.slab.subarray(this.offset, (this.offset += bytes.length));
    copy.set(bytes);
    return copy;
  }
}
