import { useNavigation } from "@react-navigation/native";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useRecordingController } from "./useRecording";

/** Finishes the recording and opens its climb. The caller shows a failure. */
export function useRecordingStop(): UseMutationResult<string | null, Error, void> {
  const controller = useRecordingController();
  const navigation = useNavigation();
  return useMutation({
    mutationFn: controller.stopRecording,
    meta: { showsOwnError: true },
    onSuccess(climbId) {
      if (climbId === null) toast.info("Nothing was recorded, so no climb was saved");
      else navigation.navigate("ClimbDetail", { climbId });
    },
  });
}
