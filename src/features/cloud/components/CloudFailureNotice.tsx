import type { ReactNode } from "react";

import { Notice } from "@/components/common/Notice";

import { describeCloudFailure } from "../cloudMessages";

interface CloudFailureNoticeProps {
  /** Nothing is rendered for null. */
  error: unknown;
  /** A sentence on what the failure means, shown before the advice. */
  consequence?: string;
}

export function CloudFailureNotice({ error, consequence }: CloudFailureNoticeProps): ReactNode {
  if (error === null) return null;
  const { title, message } = describeCloudFailure(error);
  return (
    <Notice
      severity="warning"
      icon="cloud-off"
      title={title}
      message={consequence ? `${consequence} ${message}` : message}
    />
  );
}
