import type { ImageSize } from '@/services/photos';

import { Random } from './random';

const PALETTES = [
  { sky: ['#7FA8CF', '#F2DCBC'], ridges: ['#93A9BC', '#5B7C97', '#2D4858'] },
  { sky: ['#97CBD6', '#EDF4E4'], ridges: ['#A3C7B4', '#66997F', '#33604F'] },
  { sky: ['#4A3F7D', '#F0935F'], ridges: ['#93607A', '#5A4069', '#28233F'] },
  { sky: ['#E9A96B', '#FBEBC8'], ridges: ['#D9A273', '#B06E4B', '#63402F'] },
  { sky: ['#15233F', '#4F74A0'], ridges: ['#3A5479', '#263A58', '#131F33'] },
] as const;

const RIDGE_POINT_COUNT = 60;

/** Returns a JPEG. The same `seed` gives the same picture at every size. */
export function drawLandscape(seed: number, { width, height }: ImageSize): Promise<Blob> {
  const random = new Random((seed + 1) * 104_729);
  const { sky, ridges } = PALETTES[seed % PALETTES.length]!;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;

  const gradient = context.createLinearGradient(0, 0, 0, height * 0.7);
  sky.forEach((color, index) => gradient.addColorStop(index, color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);

  context.fillStyle = '#FFFFFFCC';
  context.arc(width * (0.25 + random.nextFraction() / 2), height * 0.3, height * 0.07, 0, 7);
  context.fill();

  ridges.forEach((color, layer) => {
    const phase = random.nextFraction() * 20;
    context.beginPath();
    context.moveTo(0, height);
    for (let index = 0; index <= RIDGE_POINT_COUNT; index += 1) {
      const x = index / RIDGE_POINT_COUNT;
      const relief = 0.07 * Math.sin(x * (8 - 2 * layer) + phase) + 0.02 * Math.sin(x * 19 - phase);
      context.lineTo(x * width, (0.52 + 0.15 * layer + relief) * height);
    }
    context.lineTo(width, height);
    context.fillStyle = color;
    context.fill();
  });
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

const SAMPLE_RATE = 8000;
const NOTE_FREQUENCIES = [220, 262, 294, 330, 294, 262, 196, 220];

/** Returns a hummed tune as an 8-bit mono WAV file. */
export function createVoiceClip(durationSec: number): Blob {
  const samples = new Uint8Array(durationSec * SAMPLE_RATE).map((_, index) => {
    const noteTime = (index / SAMPLE_RATE) * 2;
    const frequency = NOTE_FREQUENCIES[Math.floor(noteTime) % NOTE_FREQUENCIES.length]!;
    const envelope = Math.sin(Math.PI * (noteTime % 1));
    return 128 + 40 * envelope * Math.sin((2 * Math.PI * frequency * index) / SAMPLE_RATE);
  });
  const riffChunk = ['RIFF', Uint32Array.of(36 + samples.length), 'WAVE'];
  const formatChunk = [
    'fmt ',
    Uint32Array.of(16), // Chunk size
    Uint16Array.of(1, 1), // PCM, one channel
    Uint32Array.of(SAMPLE_RATE, SAMPLE_RATE), // Samples and bytes per second
    Uint16Array.of(1, 8), // Bytes and bits per sample
  ];
  const dataChunk = ['data', Uint32Array.of(samples.length), samples];
  return new Blob([...riffChunk, ...formatChunk, ...dataChunk], { type: 'audio/wav' });
}
