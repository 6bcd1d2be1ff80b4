import type { ReactNode } from "react";

import { RowGroup } from "@/components/common/RowGroup";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Text } from "@/components/ui/Text";
import { REQUEST_TIMEOUT_MS } from "@/services/cloud/cloudClient";

import { apiUrl, cloudSelection, fakeCloudClient } from "../devCloud";
import { FlagRow } from "./FlagRow";

const LATENCY_OPTIONS = [
  { value: 0, label: "None" },
  { value: 2000, label: "2 s" },
  { value: REQUEST_TIMEOUT_MS, label: "Timeout" },
];

const ERROR_OPTIONS = [
  { value: "none", label: "None" },
  { value: "unauthorized", label: "401" },
  { value: "quotaExceeded", label: "409" },
  { value: "rateLimited", label: "429" },
  { value: "serverError", label: "500" },
] as const;

export function CloudControls(): ReactNode {
  const { isFake } = cloudSelection;
  return (
    <>
      <RowGroup title="Cloud" caption={isFake ? "A reload empties the fake." : apiUrl}>
        <FlagRow label="Use the in-memory fake" fake={cloudSelection} property="isFake" />
        {isFake && <FlagRow label="Offline" fake={fakeCloudClient} property="isOffline" />}
      </RowGroup>
      {isFake && (
        <>
          <Text variant="label">Latency</Text>
          <SegmentedControl
            label="Latency"
            options={LATENCY_OPTIONS}
            value={fakeCloudClient.latencyMs}
            onChange={(latencyMs) => Object.assign(fakeCloudClient, { latencyMs })}
          />
          <Text variant="label">Error</Text>
          <SegmentedControl
            label="Error"
            options={ERROR_OPTIONS}
            value={fakeCloudClient.errorCode ?? "none"}
            onChange={(value) =>
              Object.assign(fakeCloudClient, { errorCode: value === "none" ? null : value })
            }
          />
        </>
      )}
    </>
  );
}
