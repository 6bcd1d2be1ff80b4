import type { ReactNode } from "react";

import { Screen } from "@/components/common/Screen";
import { TabHeader } from "@/components/common/TabHeader";

export function LiveScreen(): ReactNode {
  return <Screen header={<TabHeader title="Live" />}>{null}</Screen>;
}
