import { useServices } from "@/services/ServicesContext";

import { getCalendarDate, type CalendarDate } from "../climbDates";

export function useCurrentDate(): CalendarDate {
  const { clock } = useServices();
  return getCalendarDate(clock.getEpochMs(), clock.getUtcOffsetMin());
}
