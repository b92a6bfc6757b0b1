import { writeFileSync } from "node:fs";

// Writes assets/sounds/*.wav. Run it with `npm run generate:sounds`.

const SAMPLE_RATE = 16_000;
const FADE_S = 0.008;
const HEADER_BYTE_COUNT = 44;

/** Each tone is a frequency in Hz and a duration in seconds. */
const SOUNDS: Record<string, [number, number][]> = {
  countdown: [[880, 0.14]],
  work: [[1320, 0.6]],
  rest: [
    [880, 0.16],
    [660, 0.36],
  ],
  finished: [
    [1320, 0.18],
    [1320, 0.18],
    [1760, 0.6],
  ],
};

/** A sine with its third harmonic, which carries better over music. */
function synthesizeTone([frequency, durationS]: [number, number]): number[] {
  return Array.from({ length: Math.round(durationS * SAMPLE_RATE) }, (_value, index) => {
    const timeS = index / SAMPLE_RATE;
    const angle = 2 * Math.PI * frequency * timeS;
    const envelope = Math.min(timeS / FADE_S, (durationS - timeS) / (4 * FADE_S), 1);
    return envelope * (Math.sin(angle) + Math.sin(3 * angle) / 4);
  });
}

/** Mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const dataByteCount = samples.length * 2;
  const file = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  file.write("RIFF", 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write("WAVEfmt ", 8);
  file.writeUInt32LE(16, 16); // Format chunk size
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(SAMPLE_RATE, 24);
  file.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per sample
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write("data", 36);
  file.writeUInt32LE(dataByteCount, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), HEADER_BYTE_COUNT + index * 2),
  );
  return file;
}

for (const [name, tones] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, encodeWav(tones.flatMap(synthesizeTone)));
}
