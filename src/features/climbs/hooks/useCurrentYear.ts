import { useServices } from "@/services/ServicesContext";

import { getCalendarMonth } from "../climbDates";

export function useCurrentYear(): number {
  const { clock } = useServices();
  return getCalendarMonth(clock.getEpochMs(), clock.getUtcOffsetMin()).year;
}
