import { describePackageError, PackageError } from "@/features/climbPackage/packageError";
import { describeShareDownloadError } from "@/features/cloud/cloudMessages";
import { CloudError } from "@/services/cloud/cloudError";

import { InvalidShareLinkError } from "./importSource";
import { FileAccessError } from "./readPackageFile";
import type { ImportOutcome } from "./sharedClimbs";

export const OUTCOME_MESSAGES: Record<ImportOutcome, string> = {
  inserted: "Added to your climbs",
  replaced: "Updated to your partner's latest version",
  duplicate: "You already have this climb",
  olderRevision: "You already have a newer version",
  ownClimb: "This is your own climb, so nothing changed",
  ownRecording: "You're still recording this climb",
};

export interface ImportFailure {
  title: string;
  message: string;
}

export function describeImportError(error: Error): ImportFailure {
  const title = "This file can't be read";
  if (error instanceof PackageError) return { title, message: describePackageError(error) };
  if (error instanceof FileAccessError) {
    return { title, message: "It couldn't be opened. Save it to your phone, then choose it here." };
  }
  if (error instanceof CloudError) return describeShareDownloadError(error);
  if (error instanceof InvalidShareLinkError) {
    return {
      title: "This link is incomplete",
      message: "Type its share code, or ask for it again.",
    };
  }
  return {
    title: "The climb wasn't saved",
    message: "Check that your phone has free storage, then try again.",
  };
}
