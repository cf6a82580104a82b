export type FileFormat = "pdf" | "image" | "zip" | "compound" | "text";

const HEADER_BYTE_COUNT = 1024;
const HEX_SIGNATURES: [FileFormat, RegExp][] = [
  ["image", /^(ffd8ff|89504e47|52494646.{8}57454250)/], // JPEG, PNG, WebP
  ["zip", /^504b0304/], // XLSX, ODS
  ["compound", /^d0cf11e0/], // XLS, encrypted XLSX
];

/** Identifies the container by its signature; a file's name is never trusted. */
export function detectFileFormat(bytes: Uint8Array): FileFormat {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT));
  const signature = HEX_SIGNATURES.find(([, pattern]) =>
    pattern.test(header.toString("hex", 0, 12)),
  );
  return signature?.[0] ?? (header.includes("%PDF-") ? "pdf" : "text");
}
