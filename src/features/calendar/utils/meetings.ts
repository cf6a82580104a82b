import dayjs from "dayjs";
import type { Schema } from "@/services/api";

export type Meeting = Schema<"Meeting">;
export type Interval = Schema<"Interval">;

/** Has either `clientId` or `leadId`. */
export interface Attendee {
  name: string;
  clientId?: string;
  leadId?: string;
}

const COMMON_DURATIONS_MINUTES = [30, 45, 60, 90, 120];

export function getAttendeeKind({ clientId }: Attendee | Meeting): "client" | "lead" {
  return clientId ? "client" : "lead";
}

export function getDurationMinutes({ start, end }: Interval): number {
  return dayjs(end).diff(start, "minute");
}

/** Includes `currentMinutes`, which can be any value after an edit in Google Calendar. */
export function listDurationOptions(currentMinutes: number): number[] {
  return [...new Set([...COMMON_DURATIONS_MINUTES, currentMinutes])].sort((a, b) => a - b);
}
