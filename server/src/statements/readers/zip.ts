import { crc32, inflateRawSync } from "node:zlib";
import { StatementError } from "../StatementError.ts";
import { createCorruptFileError } from "./readerError.ts";

export interface ZipEntry {
  name: string;
  unpackedByteCount: number;
  checksum: number;
  /** The archive from this entry's local header onwards. */
  record: Buffer;
}

// Field offsets follow the ZIP specification (APPNOTE 4.3.7, 4.3.12 and 4.3.16).
const END_RECORD = { signature: Buffer.from("504b0506", "hex"), directoryOffset: 16, length: 22 };
const ENTRY = {
  signature: 0x02014b50,
  checksum: 16,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  length: 46,
};
const LOCAL_HEADER = { method: 8, nameLength: 26, extraLength: 28, length: 30 };
const STORED_METHOD = 0;

/** Lists the central directory without unpacking anything. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const endOffset = buffer.lastIndexOf(END_RECORD.signature);
  if (endOffset < 0 || endOffset + END_RECORD.length > buffer.length) {
    throw new StatementError("corrupt_file", "ZIP archive has no end record");
  }
  const entries: ZipEntry[] = [];
  let offset = buffer.readUInt32LE(endOffset + END_RECORD.directoryOffset);
  while (offset + ENTRY.length <= endOffset && buffer.readUInt32LE(offset) === ENTRY.signature) {
    const nameEnd = offset + ENTRY.length + buffer.readUInt16LE(offset + ENTRY.nameLength);
    entries.push({
      name: buffer.toString("latin1", offset + ENTRY.length, nameEnd),
      unpackedByteCount: buffer.readUInt32LE(offset + ENTRY.unpackedSize),
      checksum: buffer.readUInt32LE(offset + ENTRY.checksum),
      record: buffer.subarray(buffer.readUInt32LE(offset + ENTRY.headerOffset)),
    });
    offset =
      nameEnd +
      buffer.readUInt16LE(offset + ENTRY.extraLength) +
      buffer.readUInt16LE(offset + ENTRY.commentLength);
  }
  if (entries.length === 0) throw new StatementError("corrupt_file", "ZIP directory is empty");
  return entries;
}

function unpackEntry({ record, unpackedByteCount }: ZipEntry): Buffer {
  try {
    const content = record.subarray(
      LOCAL_HEADER.length +
        record.readUInt16LE(LOCAL_HEADER.nameLength) +
        record.readUInt16LE(LOCAL_HEADER.extraLength),
    );
    return record.readUInt16LE(LOCAL_HEADER.method) === STORED_METHOD
      ? content.subarray(0, unpackedByteCount)
      : inflateRawSync(content, { maxOutputLength: unpackedByteCount + 1 });
  } catch (error) {
    throw createCorruptFileError("ZIP", error);
  }
}

/** SheetJS verifies no checksum, and its inflater can loop forever on damaged data. */
export function assertEntryIntact(entry: ZipEntry): void {
  if (crc32(unpackEntry(entry)) !== entry.checksum) {
    throw new StatementError("corrupt_file", "ZIP entry fails its checksum");
  }
}
