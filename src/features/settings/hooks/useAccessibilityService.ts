import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { toast } from "sonner-native";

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

  // The user changes the setting in another app.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => void refetch());
    return () => subscription.remove();
  }, [refetch]);

  return { isEnabled, openSystemSettings: () => mutate() };
}
