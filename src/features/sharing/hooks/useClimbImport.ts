import { useMutation, useQueryClient } from "@tanstack/react-query";
import { toast } from "sonner-native";

import { useDatabase } from "@/db/DatabaseContext";
import { decodeGzippedPackage, decodePackage } from "@/features/climbPackage/decodePackage";
import { scaleProgress, type ProgressListener } from "@/features/climbPackage/slices";
import { climbQueryKeys } from "@/features/climbs/queryKeys";
import { useShareDownload } from "@/features/cloud/hooks/useShareDownload";
import type { ClimbRecord } from "@/features/tracking/types";
import { useProgressMutation } from "@/lib/useProgressMutation";
import { useServices } from "@/services/ServicesContext";

import { describeImportError, OUTCOME_MESSAGES, type ImportFailure } from "../importMessages";
import { InvalidShareLinkError, type ImportSource } from "../importSource";
import { readPackageFile } from "../readPackageFile";
import { storeSharedClimb, type ImportOutcome } from "../sharedClimbs";

interface ImportResult {
  climbId: string;
  outcome: ImportOutcome;
}

interface ClimbImport {
  importClimb: (source: ImportSource) => void;
  /** Opens the file picker and imports the chosen file. */
  pickFile: () => void;
  /** Null unless an import is running. */
  progressFraction: number | null;
  failure: ImportFailure | null;
}

/** An import that outlives its component completes without calling `onImported`. */
export function useClimbImport(onImported: (result: ImportResult) => void): ClimbImport {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const { fileTransfer } = useServices();
  const downloadShare = useShareDownload();

  async function loadRecord(
    source: ImportSource,
    onProgress: ProgressListener,
  ): Promise<ClimbRecord> {
    if ("fileUri" in source) {
      return decodePackage(await readPackageFile(fileTransfer, source.fileUri), onProgress);
    }
    if (source.shareCode === null) throw new InvalidShareLinkError("shareCode is null");
    return decodeGzippedPackage(await downloadShare(source.shareCode), onProgress);
  }

  const mutation = useProgressMutation(
    async (source: ImportSource, onProgress): Promise<ImportResult> => {
      const record = await loadRecord(source, scaleProgress(onProgress, 0, 0.7));
      const outcome = await database.runTransaction((transaction) =>
        storeSharedClimb(transaction, record, scaleProgress(onProgress, 0.7, 1)),
      );
      return { climbId: record.climb.id, outcome };
    },
    {
      meta: { showsOwnError: true },
      async onSuccess({ climbId, outcome }) {
        await queryClient.invalidateQueries({ queryKey: climbQueryKeys.overviews });
        await queryClient.invalidateQueries({ queryKey: climbQueryKeys.getRecordKey(climbId) });
        toast.info(OUTCOME_MESSAGES[outcome]);
      },
    },
  );
  const picker = useMutation({
    mutationFn: () => fileTransfer.pickFile(),
    meta: { showsOwnError: true },
    onError: () => toast.error("That file couldn't be opened", { description: "Try again." }),
  });

  function importClimb(source: ImportSource): void {
    mutation.mutate(source, { onSuccess: onImported });
  }

  function pickFile(): void {
    // Both platforms reject a second picker while one is open.
    if (picker.isPending) return;
    picker.mutate(undefined, { onSuccess: (fileUri) => fileUri && importClimb({ fileUri }) });
  }

  return {
    importClimb,
    pickFile,
    progressFraction: mutation.isPending ? mutation.progressFraction : null,
    failure: mutation.error && describeImportError(mutation.error),
  };
}
