import { useServices } from "@/services/ServicesContext";

import { getCalendarDate } from "../climbDates";

export function useCurrentYear(): number {
  const { clock } = useServices();
  return getCalendarDate(clock.getEpochMs(), clock.getUtcOffsetMin()).year;
}
