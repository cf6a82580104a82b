import { IANAZone } from "luxon";
import { z } from "zod";
import { normalizeText } from "../../utils/text.ts";

const MIN_PASSWORD_LENGTH = 10;
const MIN_UNPREDICTABLE_CHARACTER_COUNT = 5;
const PREDICTABLE_PATTERN =
  /password|senha|prumo|brasil|qwerty(uiop)?|asdfg(hjkl)?|abc(de?f?g?h?i?j?)?|0?123(45?6?7?8?9?0?)?|0?987654(321)?/g;

export const passwordInputSchema = z.string().min(1).max(200);

function isStrongPassword(password: string): boolean {
  const unpredictableCharacters = new Set(normalizeText(password).replace(PREDICTABLE_PATTERN, ""));
  return (
    password.length >= MIN_PASSWORD_LENGTH &&
    unpredictableCharacters.size >= MIN_UNPREDICTABLE_CHARACTER_COUNT
  );
}

export const newPasswordSchema = passwordInputSchema.refine(isStrongPassword, "weak_password");

export const timeZoneSchema = z.string().refine((timeZone) => IANAZone.isValidZone(timeZone));
