import type { ReactNode } from "react";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Panel } from "@/components/ui/Panel";
import { Text } from "@/components/ui/Text";
import { DATE_PATTERNS } from "@/lib/formatDate";

import { useRecordingCommands, useSnapshot } from "../../hooks/useRecording";
import { formatRecordingDate } from "../../recordingTime";

export function PitchMarkRow(): ReactNode {
  const { undoPitchMark } = useRecordingCommands();
  const climb = useSnapshot((snapshot) => snapshot.climb);
  const markT = useSnapshot((snapshot) => snapshot.undoableMarkT);
  if (markT === null) return null;
  return (
    <Panel className="flex-row items-center gap-2.5 py-0 pr-0">
      <Icon name="anchor" size={18} />
      <Text className="flex-1">
        Pitch marked at {formatRecordingDate(climb, markT, DATE_PATTERNS.time)}
      </Text>
      <Button label="Undo" variant="ghost" size="pill" color="accent" onPress={undoPitchMark} />
    </Panel>
  );
}
