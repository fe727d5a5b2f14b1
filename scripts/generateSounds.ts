// Usage: npm run generate:sounds
import { mkdirSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'assets/sounds';
const SAMPLE_RATE = 44_100;
/** The ear integrates sounds this short, so equal energy gives equal loudness. Unit: amplitude² × seconds. */
const TARGET_ENERGY = 0.008;
const ATTACK_SECONDS = 0.002;
const RELEASE_SECONDS = 0.012;

interface Note {
  startSeconds: number;
  durationSeconds: number;
  /** The frequency glides linearly from the first value to the second. */
  hertz: [number, number];
  /** Exponential decay per second. */
  decayRate: number;
  /** Pairs of frequency ratio and amplitude. */
  partials: [number, number][];
}

const SINE: Note['partials'] = [[1, 1]];
const BELL: Note['partials'] = [
  [1, 1],
  [2, 0.3],
  [2.76, 0.12],
];
// Phone speakers barely reproduce the fundamental of a low note, so its harmonics carry it.
const BUZZ: Note['partials'] = [
  [1, 0.6],
  [2, 0.8],
  [3, 0.7],
  [4, 0.35],
];
const INHARMONIC: Note['partials'] = [
  [1, 1],
  [1.47, 0.7],
  [2.09, 0.6],
  [2.93, 0.4],
];

const SOUNDS: Record<string, Note[]> = {
  chirp: [
    { startSeconds: 0, durationSeconds: 0.05, hertz: [1700, 2500], decayRate: 8, partials: SINE },
    { startSeconds: 0.06, durationSeconds: 0.07, hertz: [2100, 3200], decayRate: 12, partials: SINE },
  ],
  beep: [{ startSeconds: 0, durationSeconds: 0.1, hertz: [2093, 2093], decayRate: 0, partials: SINE }],
  chime: [
    { startSeconds: 0, durationSeconds: 0.12, hertz: [1319, 1319], decayRate: 20, partials: BELL },
    { startSeconds: 0.055, durationSeconds: 0.135, hertz: [1976, 1976], decayRate: 18, partials: BELL },
  ],
  duplicate: [
    { startSeconds: 0, durationSeconds: 0.07, hertz: [440, 440], decayRate: 4, partials: BUZZ },
    { startSeconds: 0.1, durationSeconds: 0.085, hertz: [349, 330], decayRate: 4, partials: BUZZ },
  ],
  shutter: [
    { startSeconds: 0, durationSeconds: 0.055, hertz: [1250, 950], decayRate: 14, partials: INHARMONIC },
    { startSeconds: 0.085, durationSeconds: 0.08, hertz: [900, 650], decayRate: 14, partials: INHARMONIC },
  ],
};

function sampleNote(
  { startSeconds, durationSeconds, hertz, decayRate, partials }: Note,
  seconds: number,
): number {
  const time = seconds - startSeconds;
  if (time < 0 || time > durationSeconds) return 0;
  const phase = 2 * Math.PI * time * (hertz[0] + ((hertz[1] - hertz[0]) * time) / (2 * durationSeconds));
  const ramp = Math.min(1, time / ATTACK_SECONDS, (durationSeconds - time) / RELEASE_SECONDS);
  const envelope = Math.sin((ramp * Math.PI) / 2) ** 2 * Math.exp(-decayRate * time);
  return (
    envelope * partials.reduce((sum, [ratio, amplitude]) => sum + amplitude * Math.sin(ratio * phase), 0)
  );
}

function renderSound(notes: Note[]): Int16Array {
  const durationSeconds = Math.max(...notes.map((note) => note.startSeconds + note.durationSeconds));
  const samples = Array.from({ length: Math.ceil(durationSeconds * SAMPLE_RATE) }, (_, index) =>
    notes.reduce((sum, note) => sum + sampleNote(note, index / SAMPLE_RATE), 0),
  );
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0) / SAMPLE_RATE;
  const gain = Math.sqrt(TARGET_ENERGY / energy);
  const peak = gain * Math.max(...samples.map(Math.abs));
  if (peak >= 1) throw new Error(`Peak amplitude ${peak.toFixed(2)} clips; lower TARGET_ENERGY`);
  return Int16Array.from(samples, (sample) => Math.round(sample * gain * 0x7fff));
}

/** Encodes mono 16-bit PCM. */
function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, new Uint8Array(samples.buffer)]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.wav`, encodeWav(renderSound(notes)));
}
