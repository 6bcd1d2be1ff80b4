import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";

import { Notice } from "@/components/common/Notice";
import { Screen } from "@/components/common/Screen";
import { StackHeader } from "@/components/common/StackHeader";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { useRevisionSave } from "@/features/climbs/hooks/useRevisionSave";
import { useSettings } from "@/features/settings/hooks/useSettings";
import type { ClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import type { ClimbRecord } from "@/features/tracking/types";
import { formatDuration } from "@/lib/formatDuration";
import { formatLength } from "@/lib/formatNumber";

import { LeaveConfirmation } from "./LeaveConfirmation";
import { SelectionControls } from "./selection/SelectionControls";
import { TrimPanel } from "./TrimPanel";
import { WholeClimbControls } from "./WholeClimbControls";
import { moveOrphanedAnnotationsToNote } from "../edits/annotationEdits";
import { useClimbEditor } from "../hooks/useClimbEditor";

export function ClimbEditorView({ storedRecord }: { storedRecord: ClimbRecord }): ReactNode {
  const navigation = useNavigation();
  const editor = useClimbEditor(storedRecord);
  const { mutate: saveRevision, isPending, isSuccess: isSaved } = useRevisionSave();

  // An effect runs after `LeaveConfirmation` has unmounted, so leaving a saved climb doesn't ask.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  // A cloud sync can store another phone's revision while the editor is open.
  const isOutdated =
    storedRecord.climb.revision !== editor.record.climb.revision && !isPending && !isSaved;

  const undoButton = (
    <Button
      label="Undo"
      icon="corner-up-left"
      variant="ghost"
      size="pill"
      className="gap-1 px-3"
      disabled={!editor.hasEdits || isPending}
      onPress={editor.undoEdit}
    />
  );
  const footer = (
    <>
      {isOutdated && (
        <Notice
          severity="warning"
          title="Changed on another phone"
          message="Save keeps both versions."
        />
      )}
      <DraftTotals timeline={editor.timeline} />
      <Button
        label="Save"
        disabled={!editor.hasEdits}
        isBusy={isPending || isSaved}
        onPress={() => saveRevision(moveOrphanedAnnotationsToNote(editor.record))}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Edit climb" isModal trailing={undoButton} />}
      footer={footer}
    >
      {editor.selection ? (
        <>
          <TrimPanel editor={editor} selection={editor.selection} />
          <SelectionControls editor={editor} selection={editor.selection} />
        </>
      ) : (
        <Notice
          title="Nothing to trim or correct"
          message="This climb has no recorded heights. You can still change its name and route."
        />
      )}
      <WholeClimbControls editor={editor} />
      {editor.hasEdits && !isSaved && <LeaveConfirmation />}
    </Screen>
  );
}

function DraftTotals({ timeline }: { timeline: ClimbTimeline }): ReactNode {
  const { units } = useSettings();
  const { elapsedMs, ascentDistanceM, descentDistanceM } = timeline.getFiguresAt(timeline.endT);
  const totals = [
    formatDuration(elapsedMs),
    `${formatLength(ascentDistanceM, units)} up`,
    `${formatLength(descentDistanceM, units)} down`,
  ];
  return (
    <Text variant="detail" color="muted" className="text-center">
      {totals.join(" · ")}
    </Text>
  );
}
