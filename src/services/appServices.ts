import type { AudioOutput } from "./audio/audioOutput";
import type { Clipboard } from "./clipboard/clipboard";
import type { Clock } from "./clock/clock";
import type { CloudClient } from "./cloud/cloudClient";
import type { DatabaseDriver } from "./database/databaseDriver";
import type { FileTransfer } from "./fileTransfer/fileTransfer";
import type { Haptics } from "./haptics/haptics";
import type { KeepAwake } from "./keepAwake/keepAwake";
import type { LocationSource } from "./location/locationSource";
import type { TrackMap } from "./map/trackMap";
import type { PressureSource } from "./pressure/pressureSource";
import type { RandomSource } from "./random/randomSource";
import type { RecordingService } from "./recordingService/recordingService";
import type { TiltSource } from "./tilt/tiltSource";
import type { TriggerSource } from "./triggers/triggerSource";

/** Every device and network dependency of the app. An entry point hands them in. */
export interface AppServices {
  audioOutput: AudioOutput;
  clipboard: Clipboard;
  clock: Clock;
  /** Null in a build without a server address. */
  cloudClient: CloudClient | null;
  databaseDriver: DatabaseDriver;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  locationSource: LocationSource;
  pressureSource: PressureSource;
  randomSource: RandomSource;
  recordingService: RecordingService;
  tiltSource: TiltSource;
  TrackMap: TrackMap;
  triggerSource: TriggerSource;
}
