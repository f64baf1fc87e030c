import { CUE_NOTES, type Cue } from './contract';

const SAMPLE_RATE = 11_025;
const NOTE_SAMPLES = Math.round(SAMPLE_RATE * 0.22);
const ATTACK_SAMPLES = 60;
const HEADER_BYTES = 44;
const PEAK = 22_000;

/** The cue as a 16-bit mono WAV in a data address. Each note fades in and out, so it does not click. */
export function toneAddress(cue: Cue): string {
  const notes = CUE_NOTES[cue];
  const dataBytes = notes.length * NOTE_SAMPLES * 2;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const wav = new DataView(bytes.buffer);

  bytes.set(new TextEncoder().encode('RIFF....WAVEfmt ....................data'));
  wav.setUint32(4, bytes.length - 8, true);
  wav.setUint32(16, 16, true); // length of the format chunk
  wav.setUint16(20, 1, true); // PCM
  wav.setUint16(22, 1, true); // channels
  wav.setUint32(24, SAMPLE_RATE, true);
  wav.setUint32(28, SAMPLE_RATE * 2, true); // bytes a second
  wav.setUint16(32, 2, true); // bytes a sample
  wav.setUint16(34, 16, true); // bits a sample
  wav.setUint32(40, dataBytes, true);

  notes.forEach((hertz, note) => {
    for (let sample = 0; sample < NOTE_SAMPLES; sample++) {
      const loudness = Math.min(1, sample / ATTACK_SAMPLES) * (1 - sample / NOTE_SAMPLES);
      const level = Math.sin((2 * Math.PI * hertz * sample) / SAMPLE_RATE) * loudness * PEAK;
      wav.setInt16(HEADER_BYTES + (note * NOTE_SAMPLES + sample) * 2, level, true);
    }
  });
  return `data:audio/wav;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
}
