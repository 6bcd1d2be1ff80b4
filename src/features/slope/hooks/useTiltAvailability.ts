import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/services/ServicesContext";

export function useTiltAvailability(): UseQueryResult<boolean> {
  const { tiltSource } = useServices();
  return useQuery({ queryKey: ["tiltAvailability"], queryFn: () => tiltSource.isAvailable() });
}
