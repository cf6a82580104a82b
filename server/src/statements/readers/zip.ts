import { StatementError } from "../StatementError.ts";

export interface ZipEntry {
  name: string;
  unpackedByteCount: number;
}

// Field offsets follow the ZIP specification (APPNOTE 4.3.12 and 4.3.16).
const END_RECORD = { signature: Buffer.from("504b0506", "hex"), directoryOffset: 16, length: 22 };
const ENTRY = {
  signature: 0x02014b50,
  unpackedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  length: 46,
};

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
    });
    offset =
      nameEnd +
      buffer.readUInt16LE(offset + ENTRY.extraLength) +
      buffer.readUInt16LE(offset + ENTRY.commentLength);
  }
  if (entries.length === 0) throw new StatementError("corrupt_file", "ZIP directory is empty");
  return entries;
}
