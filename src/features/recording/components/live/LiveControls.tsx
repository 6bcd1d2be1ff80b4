import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";

import { StopDialog } from "./StopDialog";
import { useRecordingCommands, useSnapshot } from "../../hooks/useRecording";

export function LiveControls(): ReactNode {
  const commands = useRecordingCommands();
  const isPaused = useSnapshot(({ climb }) => climb.status === "paused");
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  return (
    <>
      <View className="flex-row gap-2.5">
        <Button
          label="Speak now"
          icon="volume-2"
          variant="secondary"
          className="flex-1"
          onPress={commands.speakStatus}
        />
        <Button
          label="Mark pitch"
          icon="anchor"
          variant={isPaused ? "secondary" : "primary"}
          disabled={isPaused}
          className="flex-1"
          onPress={commands.markPitch}
        />
      </View>
      <View className="flex-row gap-2.5">
        <Button
          label={isPaused ? "Resume" : "Pause"}
          icon={isPaused ? "play" : "pause"}
          variant={isPaused ? "primary" : "outline"}
          size="medium"
          className="flex-1"
          onPress={isPaused ? commands.resumeRecording : commands.pauseRecording}
        />
        <Button
          label="Stop"
          icon="square"
          variant="outline"
          size="medium"
          className="flex-1"
          onPress={() => setIsConfirmingStop(true)}
        />
      </View>
      {isConfirmingStop && <StopDialog onCancel={() => setIsConfirmingStop(false)} />}
    </>
  );
}
