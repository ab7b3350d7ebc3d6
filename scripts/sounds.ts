// Renders the timer's beeps to frontend/assets/sounds. Run `npx tsx scripts/sounds.ts` after changing a tone.
import { writeFileSync } from 'node:fs';
import { FADE_SECONDS, TONES, VOLUME } from '../frontend/src/platform/soundTones.ts';

const SAMPLE_RATE = 16_000;

function sine(hertz: number, seconds: number): Buffer {
  const samples = Int16Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const fade = Math.min(1, time / FADE_SECONDS, (seconds - time) / FADE_SECONDS);
    return 0x7fff * VOLUME * fade * Math.sin(2 * Math.PI * hertz * time);
  });
  return Buffer.from(samples.buffer);
}

function chunk(name: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), Buffer.from(Uint32Array.of(body.length).buffer), body]);
}

// PCM and one channel; samples and bytes a second; bytes and bits a sample.
const format = [Uint16Array.of(1, 1), Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE * 2), Uint16Array.of(2, 16)];
const formatChunk = chunk('fmt ', ...format.map(({ buffer }) => Buffer.from(buffer)));

for (const [name, { hertz, seconds }] of Object.entries(TONES)) {
  const wave = chunk('RIFF', Buffer.from('WAVE'), formatChunk, chunk('data', sine(hertz, seconds)));
  writeFileSync(new URL(`../frontend/assets/sounds/${name}.wav`, import.meta.url), wave);
}
