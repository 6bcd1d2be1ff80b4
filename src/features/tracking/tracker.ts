import { getUsableRopeLength, isMultiPitchRoute } from "./rope/usableRopeLength";
import { findWarning, getWarningZones } from "./rope/warningZones";
import { calculateRouteDistance } from "./routeDistance";
import { createSampler, MAX_SAMPLE_INTERVAL_MS, type Sampler } from "./sampler";
import type { RopeGauge, RunKind, Tracker, TrackerConfig, TrackingEvent } from "./trackerTypes";
import type { Sample, Segment, SegmentType } from "./types";

const MIN_MOVEMENT_M = 0.65;
const MIN_RUN_HEIGHT_M = 4;
const WARNING_INTERVAL_MS = 15_000;

export function createTracker(initialConfig: TrackerConfig): Tracker {
  let config = initialConfig;
  const settings = config.detectionSettings;
  const counts = { pitch: 0, rappel: 0 };
  let settled: Segment[] = [];
  let open: Segment[] = [];
  let window: Sample[] = [];
  let last = { t: 0, heightM: 0 };
  let run: { kind: RunKind; first: Segment; last: Segment; isConfirmed: boolean } | null = null;
  let lastWarning = { t: -Infinity, ropeOutM: 0, count: 0 };
  let isMuted = false;
  let pauseSampler: Sampler | null = null;

  function numberSegments(includesProvisional: boolean): Segment[] {
    return open.map((segment, index) => {
      const isInRun =
        run && (run.isConfirmed || includesProvisional) && segment.startT >= run.first.startT;
      const kind = isInRun && run && segment.endT <= run.last.endT ? run.kind : null;
      return {
        ...segment,
        id: settled.length + index + 1,
        type: kind && segment.type === run?.first.type ? segment.type : "rest",
        pitchNo: kind === "pitch" ? counts.pitch + 1 : null,
        rappelNo: kind === "rappel" ? counts.rappel + 1 : null,
      };
    });
  }

  function closeRun(): void {
    if (run?.isConfirmed) {
      const segmentCount = open.indexOf(run.last) + 1;
      settled = [...settled, ...numberSegments(false).slice(0, segmentCount)];
      open = open.slice(segmentCount);
      counts[run.kind]++;
      isMuted = false;
    }
    run = null;
    lastWarning = { ...lastWarning, count: 0 };
  }

  function extendSegments(type: SegmentType, sample: Sample): Segment {
    const previous = open.at(-1);
    const end = { endT: sample.t, endHeightM: sample.heightM };
    const isAdjacent = previous?.endT === last.t;
    if (isAdjacent && previous.type === type) return Object.assign(previous, end);
    let onset = last;
    if (isAdjacent && type !== "rest") {
      const sign = type === "climb" ? 1 : -1;
      for (const point of window) {
        if (
          point.t > previous.startT &&
          sign * point.heightM <= sign * onset.heightM &&
          point !== sample
        )
          onset = point;
      }
      Object.assign(previous, { endT: onset.t, endHeightM: onset.heightM });
    }
    const segment = {
      id: 0,
      type,
      startT: onset.t,
      startHeightM: onset.heightM,
      ...end,
      slopeDeg: null,
      pitchNo: null,
      rappelNo: null,
      manual: false,
    };
    open.push(segment);
    return segment;
  }

  function updateRun(segment: Segment): TrackingEvent[] {
    const belayRestS =
      isMultiPitchRoute(config.routeType) && run?.isConfirmed
        ? settings.minBelayRestS
        : settings.minAnchorRestS;
    const isHang = run?.kind === "pitch" && run.isConfirmed && !isMultiPitchRoute(config.routeType);
    const restS = run?.kind === "pitch" ? belayRestS : settings.minAnchorRestS;
    if (run && !isHang && segment.endT - run.last.endT >= restS * 1000) closeRun();
    if (segment.type === "rest") return [];
    const kind = segment.type === "climb" ? "pitch" : "rappel";
    const isLong = Math.abs(segment.endHeightM - segment.startHeightM) >= 2 * MIN_RUN_HEIGHT_M;
    if (run && run.kind !== kind && (isLong || !run.isConfirmed)) closeRun();
    run ??= { kind, first: segment, last: segment, isConfirmed: false };
    if (run.kind !== kind) return [];
    run.last = segment;
    if (run.isConfirmed || Math.abs(segment.endHeightM - run.first.startHeightM) < MIN_RUN_HEIGHT_M)
      return [];
    run.isConfirmed = true;
    return kind === "pitch"
      ? [{ type: "pitchConfirmed", pitchNo: counts.pitch + 1 }]
      : [{ type: "rappelConfirmed", rappelNo: counts.rappel + 1 }];
  }

  function getGauge(): RopeGauge {
    const kind = run?.kind ?? "pitch";
    const ropeOutM = run
      ? calculateRouteDistance(Math.abs(last.heightM - run.first.startHeightM), config.slopeDeg)
      : 0;
    const warningZones = getWarningZones(kind, config);
    const warning = run && findWarning(warningZones, ropeOutM, 0);
    return {
      kind: run?.kind ?? null,
      ropeOutM,
      usableLengthM: getUsableRopeLength(kind, config),
      warningZones,
      warning,
      isMuted,
      isOff: false,
    };
  }

  function addSample(sample: Sample): TrackingEvent[] {
    if (sample.t - last.t > MAX_SAMPLE_INTERVAL_MS) window = [];
    window = [...window.filter(({ t }) => t >= sample.t - settings.restWindowS * 1000), sample];
    const changeM = sample.heightM - (window[0] ?? sample).heightM;
    const movingType = changeM > 0 ? "climb" : "rappel";
    const type = Math.abs(changeM) > MIN_MOVEMENT_M ? movingType : "rest";
    const events = window.length > 1 ? updateRun(extendSegments(type, sample)) : [];
    last = sample;
    const { warning, ropeOutM } = getGauge();
    const isDue =
      sample.t - lastWarning.t >= WARNING_INTERVAL_MS &&
      (lastWarning.count < 2 || ropeOutM >= lastWarning.ropeOutM + 2);
    if (warning && isDue && !isMuted) {
      lastWarning = { t: sample.t, ropeOutM, count: lastWarning.count + 1 };
      events.push({ type: "ropeWarning", ...warning });
    }
    return events;
  }

  let restoreBeforeMark: (() => void) | null = null;

  return {
    addSample,
    markPitch: () => {
      const saved = { settled, run, counts: { ...counts }, open: [...open] };
      restoreBeforeMark = () => {
        open = [...new Set([...saved.open, ...open])];
        ({ settled, run } = saved);
        Object.assign(counts, saved.counts);
      };
      closeRun();
      return last.t;
    },
    undoPitchMark: () => restoreBeforeMark?.(),
    startGap: () => {
      window = [];
      pauseSampler = createSampler(null);
      return last.t;
    },
    addPausedReading: (reading) => {
      if (Math.abs(pauseSampler?.addReading(reading)?.heightM ?? 0) < MIN_RUN_HEIGHT_M) return [];
      pauseSampler = null;
      return [{ type: "movedWhilePaused" }];
    },
    updateRopeSetup: (changes) => {
      config = { ...config, ...changes };
    },
    setWarningsMuted: (value) => {
      isMuted = value;
    },
    getState: () => ({
      t: last.t,
      heightM: last.heightM,
      activity: open.at(-1)?.type ?? "rest",
      activitySinceT: open.at(-1)?.startT ?? last.t,
      noiseM: 0,
      isNoisy: false,
      rope: getGauge(),
      settledSegments: settled,
      openSegments: numberSegments(true),
    }),
    finish: () => [...settled, ...numberSegments(false)],
  };
}
