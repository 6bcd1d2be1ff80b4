import type { EventSubscription } from "expo";

import type { Listener } from "@/lib/emitter";

import type { TriggerEvent } from "./triggerSource";
import type {
  AndroidRecordingModule,
  RecordingModule,
} from "../../../modules/recording-service/types";

/** A held key repeats sooner than this, so a later key-down means that the key-up was lost. */
const KEY_REPEAT_TIMEOUT_MS = 2000;

export function addMediaButtonListener(
  nativeModule: RecordingModule,
  listener: Listener<TriggerEvent>,
): EventSubscription {
  return nativeModule.addListener("onMediaButton", ({ timestampMs, button }) =>
    listener({ timestampMs, type: button === "next" ? "doublePress" : "press" }),
  );
}

/** Calls `listener` once per physical press, however often the key-down is reported. */
export function addVolumeUpListener(
  nativeModule: AndroidRecordingModule,
  listener: Listener<TriggerEvent>,
): EventSubscription {
  let repeatDeadlineMs = -Infinity;
  return nativeModule.addListener("onVolumeUpKey", ({ timestampMs, isDown }) => {
    const isNewPress = isDown && timestampMs > repeatDeadlineMs;
    repeatDeadlineMs = isDown ? timestampMs + KEY_REPEAT_TIMEOUT_MS : -Infinity;
    if (isNewPress) listener({ timestampMs, type: "press" });
  });
}
