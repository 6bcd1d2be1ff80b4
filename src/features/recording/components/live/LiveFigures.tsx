import type { ReactNode } from "react";

import { HeightProfile } from "@/features/chart/components/HeightProfile";
import { useSettings } from "@/features/settings/hooks/useSettings";

import { RopeGaugePanel } from "./RopeGaugePanel";
import { RopeWarningPanel } from "./RopeWarningPanel";
import { useSnapshot } from "../../hooks/useRecording";
import { formatActiveWarning } from "../../snapshotText";
import { FigureRow } from "../figures/FigureRow";
import { HeightFigure } from "../figures/HeightFigure";
import { TotalsTable } from "../figures/TotalsTable";

export function LiveHeight(): ReactNode {
  const { units } = useSettings();
  const heightM = useSnapshot(({ figures }) => figures.heightM);
  return <HeightFigure heightM={heightM} units={units} />;
}

export function LiveProfile(): ReactNode {
  const points = useSnapshot(({ profile }) => profile);
  return <HeightProfile points={points} hasFill hasEndMarker className="h-24 flex-1" />;
}

function useWarningText(): string | null {
  const { units } = useSettings();
  return useSnapshot((snapshot) => formatActiveWarning(snapshot, units));
}

/** Replaces `LiveRopeGauge`. It belongs in the fixed header, where scrolling cannot hide it. */
export function LiveRopeWarning(): ReactNode {
  const warningText = useWarningText();
  return warningText !== null && <RopeWarningPanel text={warningText} />;
}

export function LiveRopeGauge(): ReactNode {
  return useWarningText() === null && <RopeGaugePanel />;
}

export function LiveTotals(): ReactNode {
  const { units } = useSettings();
  const figures = useSnapshot((snapshot) => snapshot.figures);
  return (
    <>
      <TotalsTable figures={figures} units={units} />
      <FigureRow figures={figures} units={units} />
    </>
  );
}
