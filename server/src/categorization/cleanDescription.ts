import { normalizeText } from "../utils/text.ts";
import cities from "./lexicon/cities.json" with { type: "json" };

/** Replaces a CPF, a CNPJ or bank details; a counterparty's name never continues past it. */
export const NAME_TERMINATOR = "¦";

// Bounds the cost of every pattern in this directory.
const MAX_DESCRIPTION_LENGTH = 240;
const CITY_COLUMN_WIDTH = 13;
const MAX_CITY_LENGTH = 24;
const MIN_CONCATENATED_CITY_LENGTH = 8;

const CITY_SPELLINGS = new Set(
  cities.map(normalizeText).flatMap((city) => [city, city.slice(0, CITY_COLUMN_WIDTH).trim()]),
);

function combinePatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"), "gi");
}

const TERMINATOR_PATTERN = combinePatterns([
  /[\d•*]{2}\.[\d•*]{3}\.[\d•*]{3}\/[\d•*]{4}-[\d•*]{2}/, // CNPJ
  /[\d•*x?]{3}\.[\d•*x]{3}\.[\d•*x]{3}-[\d•*x?]{2}/, // CPF
  / - (?=(?:bco|banco|nu pagamentos|ita[uú] unibanco|caixa econ[oô]mica)\b)/,
  /\(transfer[eê]ncia/,
  /\bag(?:[eê]ncia:|[.:]? ?\d+)/,
]);

const NOISE_PATTERN = combinePatterns([
  /\bparc(?:ela)?[ .=]{0,2}\d{1,3}(?: ?(?:\/|de) ?\d{1,3})?/, // Parcela 2/6, PARC=106
  /\b\d\d de \d\d\b/,
  /(?:\b(?:usd|eur|gbp|ars|clp|cad|brl|us\$)|€) ?-?\d[\d.]*[.,]\d\d\b.*/, // Foreign value and rate
  /\b\d[\d.]*[.,]\d\d (?:usd|eur|gbp|d[oó]lar|euro|peso|libra).*/,
  /\bdoc\.:.*|(?<= )pix_(?:deb|cred)$/, // Document number
  /(?<=\bd[eé]b\. ?)conv\./, // "Convênio", which elsewhere abbreviates "conveniência"
  /\d{1,2}\/\d{1,4}(?:\/\d{2,4})?/, // Date or installment
  /\d\d [01]\d$/, // Itaú's DD MM
  /\bem \d\d (?:jan|fev|mar|abr|mai|jun|jul|ago|set|out|nov|dez)\b/,
  /\d\d[:h]\d\d(?::\d\d)?/,
  /\d[\d.-]{3,}\d/, // Identifier
  /\b(?:cana(?:l|is)|via|pela) (?:internet|celular|telefone)\b/, // Banking channel
  /\bwww\./,
  /\.com(?:\.br?)?\b(?! ?\*)/,
]);

const CONCATENATED_PREFIX_PATTERN =
  /^(?:rshop|rscss|elcss|sisdeb|pix qrs|pix transf(?!er|e\b))(?=[a-z])/i;
const MOJIBAKE_PATTERN = /Ã[\u0080-\u00bf]/g;
const COUNTRY_PATTERN = / (?:(?:sp|rj|mg|rs|pr|sc|df|ba|pe|ce|go|es) )?bra?$/i;
const PADDED_CITY_PATTERN = / {2}[^\s\d*][^\d*]{0,12}$/;

/** Composes combining accents and decodes UTF-8 bytes that were read as Latin-1. */
function repairAccents(text: string): string {
  if (!/Ã|[\u0300-\u036f]/.test(text)) return text;
  return text
    .normalize("NFC")
    .replace(MOJIBAKE_PATTERN, (bytes) => Buffer.from(bytes, "latin1").toString("utf8"));
}

function removeCity(text: string): string {
  const ending = normalizeText(text.slice(-MAX_CITY_LENGTH));
  for (let length = Math.min(ending.length, text.length - 2); length > 2; length--) {
    const isDelimited = text.at(-length - 1) === " " || length >= MIN_CONCATENATED_CITY_LENGTH;
    if (isDelimited && CITY_SPELLINGS.has(ending.slice(-length))) return text.slice(0, -length);
  }
  return text.replace(PADDED_CITY_PATTERN, "");
}

/** A city is removed only before a country code: "Drogaria São Paulo" ends in no location. */
function removeLocation(text: string): string {
  const countryIndex = text.search(COUNTRY_PATTERN);
  if (countryIndex !== -1) return removeCity(text.slice(0, countryIndex).trimEnd());
  // Inter cuts the line before the country, leaving as little as one letter of the city.
  return text.includes("estabelecimento ") ? text.replace(PADDED_CITY_PATTERN, "") : text;
}

/** Removes dates, times, installments, identifiers, domain suffixes and the location. */
export function cleanDescription(description: string): string {
  const text = repairAccents(description.slice(0, MAX_DESCRIPTION_LENGTH))
    .replaceAll('"', "")
    .trim()
    .replace(CONCATENATED_PREFIX_PATTERN, "$& ")
    .replace(TERMINATOR_PATTERN, NAME_TERMINATOR)
    .replace(NOISE_PATTERN, " ");
  return removeLocation(text.trim());
}
