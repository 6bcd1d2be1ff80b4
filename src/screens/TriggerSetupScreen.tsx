import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export function TriggerSetupScreen(): ReactNode {
  return <Screen header={<TabHeader title="TriggerSetup" />}>{null}</Screen>;
}
