import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export function SlopeToolScreen(): ReactNode {
  return <Screen header={<TabHeader title="SlopeTool" />}>{null}</Screen>;
}
