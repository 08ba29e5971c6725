/** Synthesises `assets/horn.wav`, an arena horn: three detuned reeds with their harmonics. */
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 22_050;
const DURATION_SECONDS = 1.6;
const ATTACK_SECONDS = 0.02;
const RELEASE_SECONDS = 0.18;
const REED_FREQUENCIES_HZ = [233, 235.5, 294];
const HARMONIC_COUNT = 24;
/** Harmonics near this frequency are boosted, because a phone's speaker is loudest there. */
const RESONANCE_HZ = 1_400;
const PEAK_AMPLITUDE = 0.95;

function getReedSample(frequencyHz: number, timeSeconds: number): number {
  let sample = 0;
  for (let harmonic = 1; harmonic <= HARMONIC_COUNT; harmonic += 1) {
    const harmonicHz = frequencyHz * harmonic;
    const resonanceGain = 1 + 2 * Math.exp(-(Math.log2(harmonicHz / RESONANCE_HZ) ** 2));
    // The quadratic phase offset spreads the harmonics' peaks, which raises loudness at the same peak level.
    sample += (resonanceGain / harmonic) * Math.sin(2 * Math.PI * harmonicHz * timeSeconds + harmonic ** 2);
  }
  return sample;
}

function getHornSample(timeSeconds: number): number {
  const envelope = Math.min(
    1,
    timeSeconds / ATTACK_SECONDS,
    (DURATION_SECONDS - timeSeconds) / RELEASE_SECONDS,
  );
  const mix = REED_FREQUENCIES_HZ.reduce(
    (sum, frequencyHz) => sum + getReedSample(frequencyHz, timeSeconds),
    0,
  );
  return PEAK_AMPLITUDE * envelope * Math.tanh(mix / 5);
}

/** Mono 16-bit PCM. `samples` are between -1 and 1. */
function encodeWave(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * 0x7fff), index * 2));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

const sampleCount = Math.round(SAMPLE_RATE_HZ * DURATION_SECONDS);
const samples = Array.from({ length: sampleCount }, (_, index) => getHornSample(index / SAMPLE_RATE_HZ));
writeFileSync('assets/horn.wav', encodeWave(samples));
