import type { ToneName } from "@/services/audio/audioOutput";

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const HEADER_BYTE_COUNT = 44;
/** Fading each note in and out prevents clicks. */
const FADE_DURATION_S = 0.008;

interface Note {
  startHz: number;
  endHz: number;
  durationS: number;
  /** From 0 to 1. */
  amplitude: number;
}

function createSilence(durationS: number): Note {
  return { startHz: 0, endHz: 0, durationS, amplitude: 0 };
}

// Wind noise lies mostly below 1 kHz. Ears and phone speakers are most efficient from 2 to 4 kHz.
const WARNING_PULSE: Note[] = [
  { startHz: 2000, endHz: 3400, durationS: 0.17, amplitude: 0.95 },
  createSilence(0.05),
];

export const TONE_NOTES: Record<ToneName, Note[]> = {
  warning: [...WARNING_PULSE, ...WARNING_PULSE, ...WARNING_PULSE, ...WARNING_PULSE],
  prompt: [
    { startHz: 880, endHz: 880, durationS: 0.11, amplitude: 0.4 },
    { startHz: 1320, endHz: 1320, durationS: 0.15, amplitude: 0.4 },
    createSilence(0.09),
  ],
};

function synthesizeNote({ startHz, endHz, durationS, amplitude }: Note): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeS = sampleIndex / SAMPLE_RATE_HZ;
    const cycleCount = startHz * timeS + ((endHz - startHz) * timeS ** 2) / (2 * durationS);
    const envelope = Math.min(1, timeS / FADE_DURATION_S, (durationS - timeS) / FADE_DURATION_S);
    return amplitude * envelope * Math.sin(2 * Math.PI * cycleCount);
  });
}

/** Returns a mono 16-bit PCM WAV file. */
export function encodeWav(notes: Note[]): Buffer {
  const samples = notes.flatMap(synthesizeNote);
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + samples.length * BYTES_PER_SAMPLE);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Size of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(wav.length - HEADER_BYTE_COUNT, 40);
  samples.forEach((sample, index) =>
    wav.writeInt16LE(Math.round(sample * 0x7fff), HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE),
  );
  return wav;
}
