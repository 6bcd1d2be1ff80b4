import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

import { recordingQueryKeys } from "../queryKeys";

export function useBarometerAvailability(): UseQueryResult<boolean> {
  const { pressureSource } = useServices();
  return useQuery({
    queryKey: recordingQueryKeys.barometerAvailability,
    queryFn: () => pressureSource.isAvailable(),
  });
}
