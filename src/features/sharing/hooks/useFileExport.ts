import { useMutation } from "@tanstack/react-query";

import { useDatabase } from "@/db/DatabaseContext";
import { loadSettings } from "@/features/settings/repositories/settingsRepository";
import type { ClimbRecord } from "@/features/tracking/types";
import { useProgressMutation } from "@/lib/useProgressMutation";
import type { OutgoingFile } from "@/services/fileTransfer/fileTransfer";
import { useServices } from "@/services/ServicesContext";

import { createExportFile, type ExportFormat } from "../exports/exportFile";

export interface FileExport {
  exportFile: (format: ExportFormat) => void;
  /** True until the system share sheet closes. */
  isPending: boolean;
  /** Null unless the file is being created. */
  progressFraction: number | null;
  error: Error | null;
}

/** Creates a file from `record` and hands it to the system share sheet. */
export function useFileExport(record: ClimbRecord): FileExport {
  const database = useDatabase();
  const { fileTransfer } = useServices();
  const creation = useProgressMutation(
    async (format: ExportFormat, onProgress) => {
      // Unlike the cached settings, this read waits for the write of a switch just turned off.
      const settings = await database.runTransaction(loadSettings);
      return createExportFile(record, format, settings, onProgress);
    },
    { meta: { showsOwnError: true } },
  );
  const transfer = useMutation({
    mutationFn: (file: OutgoingFile) => fileTransfer.shareFile(file),
    meta: { showsOwnError: true },
  });

  return {
    exportFile(format) {
      transfer.reset();
      // A callback of `mutate` doesn't run after an unmount, so closing the sheet cancels.
      creation.mutate(format, { onSuccess: (file) => transfer.mutate(file) });
    },
    isPending: creation.isPending || transfer.isPending,
    progressFraction: creation.isPending ? creation.progressFraction : null,
    error: creation.error ?? transfer.error,
  };
}
