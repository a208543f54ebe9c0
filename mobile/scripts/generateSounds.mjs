// Synthesizes the notification sounds into assets/sounds. Usage: node mobile/scripts/generateSounds.mjs
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 0.7;
const ATTACK_SECONDS = 0.004;
const FADE_OUT_SECONDS = 0.12;

// Each partial is [frequency ratio, amplitude, decay rate per second].
const MARIMBA_PARTIALS = [
  [1, 1, 11],
  [4, 0.25, 36],
  [9.2, 0.04, 70],
];
const CHIME_PARTIALS = [
  [1, 1, 6],
  [2, 0.12, 10],
  [2.76, 0.08, 14],
];
const BELL_PARTIALS = [
  [0.5, 0.25, 2.5],
  [1, 1, 3],
  [1.006, 0.3, 3],
  [2, 0.45, 4.5],
  [2.4, 0.22, 6],
  [3, 0.18, 8],
  [4.2, 0.08, 12],
];

// Each note is [start in seconds, frequency in Hz].
const SOUNDS = {
  default: {
    durationSeconds: 0.55,
    partials: MARIMBA_PARTIALS,
    notes: [
      [0, 659.3],
      [0.12, 880],
    ],
  },
  chime: {
    durationSeconds: 0.95,
    partials: CHIME_PARTIALS,
    notes: [
      [0, 1046.5],
      [0.09, 1318.5],
      [0.18, 1568],
      [0.27, 2093],
    ],
  },
  bell: { durationSeconds: 1.2, partials: BELL_PARTIALS, notes: [[0, 987.8]] },
};

function calculateNoteAmplitude(partials, frequency, time) {
  if (time < 0) return 0;
  let amplitude = 0;
  for (const [ratio, gain, decayRate] of partials) {
    amplitude += gain * Math.exp(-decayRate * time) * Math.sin(2 * Math.PI * frequency * ratio * time);
  }
  return amplitude * Math.min(1, time / ATTACK_SECONDS);
}

function synthesizeSamples({ durationSeconds, partials, notes }) {
  const samples = Array.from({ length: Math.round(durationSeconds * SAMPLE_RATE_HZ) }, (_, index) => {
    const time = index / SAMPLE_RATE_HZ;
    const amplitudes = notes.map(([start, frequency]) => calculateNoteAmplitude(partials, frequency, time - start));
    return (
      amplitudes.reduce((sum, amplitude) => sum + amplitude) * Math.min(1, (durationSeconds - time) / FADE_OUT_SECONDS)
    );
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

/** Encodes `samples`, in the range -1 to 1, as a mono 16-bit PCM WAV file. */
function encodeWav(samples) {
  const dataLength = samples.length * 2;
  const file = Buffer.alloc(44 + dataLength);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Format chunk length
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per frame
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(dataLength, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2));
  return file;
}

for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`../assets/sounds/${name}.wav`, import.meta.url), encodeWav(synthesizeSamples(sound)));
}
