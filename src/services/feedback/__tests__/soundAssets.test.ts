import { readdirSync, readFileSync } from 'node:fs';

test.each(readdirSync('assets/sounds'))(
  '%s is short, starts at once without a click, and has the common loudness',
  (fileName) => {
    const file = readFileSync(`assets/sounds/${fileName}`);
    const sampleRate = file.readUInt32LE(24);
    const amplitudes = Array.from(
      { length: (file.length - 44) / 2 },
      (_, index) => Math.abs(file.readInt16LE(44 + 2 * index)) / 0x7fff,
    );
    expect(amplitudes.length / sampleRate).toBeLessThan(0.2);
    expect(amplitudes.findIndex((amplitude) => amplitude > 0.05) / sampleRate).toBeLessThan(0.003);
    expect(Math.max(amplitudes[0], amplitudes.at(-1))).toBeLessThan(0.001);
    expect(Math.max(...amplitudes)).toBeLessThan(1);
    expect(amplitudes.reduce((sum, amplitude) => sum + amplitude ** 2, 0) / sampleRate).toBeCloseTo(0.008, 4);
  },
);
