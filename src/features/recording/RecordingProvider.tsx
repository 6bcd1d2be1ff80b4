import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";

import { useDatabase } from "@/db/DatabaseContext";
import { climbQueryKeys } from "@/features/climbs/queryKeys";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { useAnnouncer } from "@/features/voice/AnnouncerProvider";
import { useIsForeground } from "@/lib/useIsForeground";
import { useServices } from "@/services/ServicesContext";

import { RecordingContext } from "./hooks/useRecording";
import { createRecordingController } from "./recordingController";

/** Belongs above the error boundary, so that a recording outlives a screen that throws. */
export function RecordingProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const database = useDatabase();
  const announcer = useAnnouncer();
  const queryClient = useQueryClient();
  const settings = useSettings();
  const isForeground = useIsForeground();
  const [controller] = useState(() =>
    createRecordingController({
      services,
      database,
      announcer,
      settings,
      onClimbFinished: () =>
        void queryClient.invalidateQueries({ queryKey: climbQueryKeys.overviews }),
    }),
  );

  useEffect(() => {
    void controller.loadInterruptedRecording();
    return controller.releaseRecording;
  }, [controller]);
  useEffect(() => controller.setSettings(settings), [controller, settings]);
  useEffect(() => controller.setForeground(isForeground), [controller, isForeground]);

  return <RecordingContext value={controller}>{children}</RecordingContext>;
}
