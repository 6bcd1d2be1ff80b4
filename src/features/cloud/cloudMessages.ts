import { describePackageError, PackageError } from "@/features/climbPackage/packageError";
import { CloudError, hasCloudErrorCode, type CloudErrorCode } from "@/services/cloud/cloudError";

import type { SyncNotice } from "./types";

interface NoticeText {
  title: string;
  message: string;
}

export const CLOUD_FAILURES: Record<CloudErrorCode, NoticeText> = {
  notConfigured: {
    title: "Cloud storage is not set up",
    message: "This version of Halfrope has no cloud or share codes. Climb files still work.",
  },
  offline: {
    title: "No connection to the cloud",
    message: "Try again when you're back online.",
  },
  timeout: {
    title: "The cloud took too long to answer",
    message: "Try again on a faster connection.",
  },
  unauthorized: {
    title: "Cloud account code not accepted",
    message: "Check your cloud account code in Settings.",
  },
  notFound: {
    title: "That climb is no longer in the cloud",
    message: "It was deleted on another phone.",
  },
  quotaExceeded: {
    title: "Your cloud storage is full",
    message: "Remove a climb from the cloud or stop sharing one, then try again.",
  },
  preconditionFailed: {
    title: "Another phone is saving this climb",
    message: "Try again in a moment.",
  },
  tooLarge: {
    title: "This climb is too large for the cloud",
    message: "Export it as a file instead.",
  },
  invalidRequest: {
    title: "The cloud didn't accept this climb",
    message: "Update Halfrope, or export the climb as a file.",
  },
  rateLimited: { title: "The cloud is busy", message: "Wait a few minutes, then try again." },
  serverError: { title: "The cloud isn't working right now", message: "Try again later." },
  invalidResponse: {
    title: "The cloud's answer couldn't be read",
    message: "If this Wi-Fi has a sign-in page, open it first. Then try again.",
  },
};

/** Any error other than a `CloudError` or a `PackageError` comes from the phone's database. */
export function describeCloudFailure(error: unknown): NoticeText {
  if (error instanceof CloudError) return CLOUD_FAILURES[error.code];
  if (error instanceof PackageError) {
    if (error.code === "tooLarge") return CLOUD_FAILURES.tooLarge;
    return { title: "The cloud copy can't be read", message: describePackageError(error) };
  }
  return {
    title: "Your phone couldn't save the change",
    message: "Check that it has free storage, then try again.",
  };
}

export function describeUploadFailure(error: unknown): NoticeText {
  const { title, message } = describeCloudFailure(error);
  const isTransient = hasCloudErrorCode(error, "offline", "timeout", "rateLimited", "serverError");
  const advice = isTransient ? "Halfrope tries again each time you open it." : message;
  return { title, message: `The climb is safe on this phone. ${advice}` };
}

export function describeShareDownloadError({ code }: CloudError): NoticeText {
  if (code !== "notFound") return CLOUD_FAILURES[code];
  return {
    title: "No climb has this code",
    message: "Check it for typos. A code ends after 30 days, or when its owner stops sharing.",
  };
}

export function describeSyncNotice({ kind, climbName }: SyncNotice): NoticeText {
  if (kind === "conflict") {
    return {
      title: "Both versions were kept",
      message: `The cloud copy had changed too. This phone's version is now “${climbName}”.`,
    };
  }
  return {
    title: "A cloud copy was kept",
    message: `“${climbName}” was edited on another phone, so it wasn't deleted from the cloud.`,
  };
}
