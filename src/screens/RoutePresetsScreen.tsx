import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export function RoutePresetsScreen(): ReactNode {
  return <Screen header={<TabHeader title="RoutePresets" />}>{null}</Screen>;
}
