import type { BillingAccount } from "./Billing.ts";

const PIX_IDENTIFIER = "br.gov.bcb.pix";
const CRC_POLYNOMIAL = 0x1021;

function encodeField(id: string, value: string): string {
  return `${id}${String(value.length).padStart(2, "0")}${value}`;
}

function convertToAscii(text: string, maxLength: number): string {
  return text
    .normalize("NFD")
    .replace(/[^ -~]/g, "")
    .slice(0, maxLength);
}

/** CRC-16/CCITT-FALSE. */
function calculateChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++)
      crc = ((crc << 1) ^ (crc & 0x8000 ? CRC_POLYNOMIAL : 0)) & 0xffff;
  }
  return crc.toString(16).toUpperCase().padStart(4, "0");
}

/** Builds the code for a payload location, for a bank that returns no `pixCopiaECola`. */
export function createBrCode(
  kind: "immediate" | "subscription",
  location: string,
  merchant: Pick<BillingAccount, "merchantName" | "merchantCity">,
): string {
  const identifier = encodeField("00", PIX_IDENTIFIER);
  const locationTemplate = identifier + encodeField("25", location.replace(/^https:\/\//, ""));
  const isImmediate = kind === "immediate";
  const payload = [
    encodeField("00", "01"),
    isImmediate ? encodeField("01", "12") : "",
    encodeField("26", isImmediate ? locationTemplate : identifier),
    encodeField("52", "0000"),
    encodeField("53", "986"),
    encodeField("58", "BR"),
    encodeField("59", convertToAscii(merchant.merchantName, 25)),
    encodeField("60", convertToAscii(merchant.merchantCity, 15)),
    encodeField("62", encodeField("05", "***")),
    isImmediate ? "" : encodeField("80", locationTemplate),
    "6304",
  ].join("");
  return payload + calculateChecksum(payload);
}
