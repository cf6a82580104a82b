import { useCurrentMinute } from "@/shared/hooks";

export function useDayPeriod(): "morning" | "afternoon" | "evening" {
  const [, time = ""] = useCurrentMinute().split("T");
  if (time < "05:00" || time >= "18:00") return "evening";
  return time < "12:00" ? "morning" : "afternoon";
}
