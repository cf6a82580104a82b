import type { TFunction } from "i18next";
import type { Tone } from "@/constants/theme";
import type { Schema } from "@/services/api";
import type { BadgeProps } from "@/shared/design";
import { maskPhone } from "@/shared/utils";

export type Lead = Schema<"Lead">;
export type LeadStage = Schema<"LeadStage">;

export const STAGES: LeadStage[] = ["new", "contacted", "booked", "proposal", "won", "lost"];

/** The sources with a translated name. Any other one is shown as it came. */
const KNOWN_SOURCES = [
  "manual",
  "capture_page",
  "booking_page",
  "referral",
  "instagram",
  "whatsapp",
  "event",
] as const;

const TONE_BY_STAGE: Partial<Record<LeadStage, Tone>> = { won: "positive", lost: "neutral" };

export function getSourceLabel(source: string, t: TFunction): string {
  const knownSource = KNOWN_SOURCES.find((candidate) => candidate === source);
  return knownSource ? t(`leads.sources.${knownSource}`) : source;
}

export function getStageBadge(stage: LeadStage, t: TFunction): BadgeProps {
  return { label: t(`leads.stages.${stage}`), tone: TONE_BY_STAGE[stage] ?? "info" };
}

function removeCaseAndDiacritics(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Matches name, e-mail, phone and notes. */
export function searchLeads(leads: Lead[], search: string): Lead[] {
  const searchText = removeCaseAndDiacritics(search.trim());
  return leads.filter(({ name, email, phone, notes }) =>
    removeCaseAndDiacritics([name, email, phone, maskPhone(phone), notes].join(" ")).includes(
      searchText,
    ),
  );
}
