import { useMutation, useQuery } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useIsForeground } from "@/lib/useIsForeground";
import { useServices } from "@/services/ServicesContext";

import { settingsQueryKeys } from "../queryKeys";

interface AccessibilityService {
  isEnabled: boolean;
  openSystemSettings: () => void;
}

export function useAccessibilityService(): AccessibilityService {
  const { triggerSource } = useServices();
  const { data: isEnabled = false, refetch } = useQuery({
    queryKey: settingsQueryKeys.accessibilityService,
    queryFn: () => triggerSource.isAccessibilityServiceEnabled(),
    // The user changes the setting in another app, so each return to the foreground refetches it.
    enabled: useIsForeground(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => triggerSource.openAccessibilitySettings(),
    meta: { showsOwnError: true },
    onSuccess: () => refetch(),
    onError: () =>
      toast.error("Android's settings didn't open", {
        description: "Open Settings, then Accessibility, and look for Halfrope volume button.",
      }),
  });

  return { isEnabled, openSystemSettings: () => mutate() };
}
