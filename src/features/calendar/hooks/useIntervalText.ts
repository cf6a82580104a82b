import { useDateFormatter, useUser } from "@/shared/hooks";
import { getLocalDateTime } from "@/shared/utils";
import type { Interval } from "../utils/meetings";

interface IntervalText {
  day: string;
  startTime: string;
  times: string;
}

/** Returns a function that words an interval in the educator's time zone. */
export function useIntervalText(): (interval: Interval) => IntervalText {
  const { timeZone } = useUser();
  const formatDate = useDateFormatter();
  return ({ start, end }) => {
    const localStart = getLocalDateTime(start, timeZone);
    const startTime = localStart.slice(-5);
    return {
      day: formatDate(localStart, "dayHeading"),
      startTime,
      times: `${startTime}–${getLocalDateTime(end, timeZone).slice(-5)}`,
    };
  };
}
