import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export function VoiceContentScreen(): ReactNode {
  return <Screen header={<TabHeader title="VoiceContent" />}>{null}</Screen>;
}
