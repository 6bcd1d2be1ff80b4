import type { ReactNode } from "react";

import { LabeledProgress } from "@/components/common/LabeledProgress";
import { Notice } from "@/components/common/Notice";
import { describePackageError, PackageError } from "@/features/climbPackage/packageError";

import type { FileExport } from "../hooks/useFileExport";

/** Shows the progress or the error of `fileExport`, and otherwise nothing. */
export function ExportStatus({ fileExport }: { fileExport: FileExport }): ReactNode {
  const { progressFraction, error } = fileExport;
  if (progressFraction !== null) {
    return <LabeledProgress label="Preparing the file" fraction={progressFraction} />;
  }
  if (error === null) return null;
  const message =
    error instanceof PackageError
      ? describePackageError(error)
      : "Check that your phone has free storage, then try again.";
  return <Notice severity="error" title="The file wasn't sent" message={message} />;
}
