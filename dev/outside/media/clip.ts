import {diceOf} from '../../dice';

// Looked up once: a global is slow to reach inside Jest.
const {min, sin} = Math;

const RATE = 16_000;
const SECONDS = 30;
const STEPS_PER_BAR = 8;

const SCALES = [
  [0, 2, 4, 5, 7, 9, 11],
  [0, 2, 3, 5, 7, 8, 10],
];
/** One chord a bar, by its degree. Neither scale's diminished chord is used. */
const PROGRESSIONS = [
  [0, 5, 3, 4],
  [0, 4, 5, 3],
  [5, 3, 0, 4],
  [0, 2, 5, 3],
  [0, 3, 0, 4],
];

/** Four bars of plucked bass, chord and tune, whose tails ring into the next round. */
function composeLoop(seed: string): Float32Array {
  const dice = diceOf(seed);
  const scale = dice.pick(SCALES);
  const chords = dice.pick(PROGRESSIONS);
  const key = dice.between(-5, 4);
  const brightness = dice.between(2, 14) / 10;
  const step = Math.round((RATE * 30) / dice.between(84, 132));
  const figure = Array.from({length: STEPS_PER_BAR}, () =>
    dice.pick([0, 2, 4, 7, 9, null]),
  );
  const loop = new Float32Array(step * STEPS_PER_BAR * chords.length);

  function pluck(at: number, degree: number, steps: number, volume: number) {
    const semitones = key + 12 * Math.floor(degree / 7) + scale.at(degree % 7)!;
    const turn = (2 * Math.PI * 220 * 2 ** (semitones / 12)) / RATE;
    const length = steps * step;
    for (let i = 0; i < length; i++) {
      const fade = (1 - i / length) ** 2;
      const tone = sin(turn * i + brightness * fade * sin(turn * i));
      const attack = min(1, i / 120);
      loop[(at * step + i) % loop.length]! += tone * fade * attack * volume;
    }
  }

  chords.forEach((root, bar) => {
    const start = bar * STEPS_PER_BAR;
    pluck(start, root - 7, STEPS_PER_BAR, 0.22);
    pluck(start + 2, root + 2, 6, 0.1);
    pluck(start + 4, root + 4, 5, 0.1);
    figure.forEach((interval, beat) => {
      if (interval !== null) {
        pluck(start + beat, ((root + interval) % 7) + 7, 2, 0.2);
      }
    });
  });
  return loop;
}

/** The header of a 16-bit mono WAV file. */
function wavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF');
  header.writeUInt32LE(36 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

/** Thirty seconds of a tune of its own for each seed, as a WAV file. */
export function renderClip(seed: string): Buffer {
  const loop = composeLoop(seed);
  const samples = new Int16Array(RATE * SECONDS);
  for (let i = 0; i < samples.length; i++) {
    const fade = min(1, i / 400, (samples.length - i) / RATE);
    samples[i] = loop[i % loop.length]! * fade * 32_767;
  }
  return Buffer.concat([
    wavHeader(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}
