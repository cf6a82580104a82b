import { z } from "zod";

function calculateCheckDigit(digits: number[]): number {
  const sum = digits.reduce(
    (total, digit, index) => total + digit * (digits.length + 1 - index),
    0,
  );
  return ((sum * 10) % 11) % 10;
}

function isValidCpf(cpf: string): boolean {
  // Eleven equal digits pass the check, but are never issued.
  if (!/^\d{11}$/.test(cpf) || /^(\d)\1+$/.test(cpf)) return false;
  const digits = [...cpf].map(Number);
  return [9, 10].every((index) => calculateCheckDigit(digits.slice(0, index)) === digits[index]);
}

/** Accepts a CPF with or without its mask, and returns its digits. */
export const cpfSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s.-]/g, ""))
  .min(1)
  .refine(isValidCpf);
