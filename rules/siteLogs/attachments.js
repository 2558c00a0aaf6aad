import { LIMITS } from '../basics/limits.js';
import { invalid, tooLarge } from '../basics/refusal.js';

const PICTURES = ['jpg', 'png', 'webp'];

/** `formats` are file extensions, and `described` is the same list in words. */
export const ATTACHMENT_TYPES = {
  photo: { noun: 'photo', maxBytes: LIMITS.photoBytes, formats: PICTURES, described: 'a JPEG, PNG or WebP picture' },
  signature: {
    noun: 'signature',
    maxBytes: LIMITS.photoBytes,
    formats: ['svg', ...PICTURES],
    described: 'a picture or an SVG of plain lines',
  },
  voice: {
    noun: 'voice note',
    maxBytes: LIMITS.voiceBytes,
    formats: ['m4a', 'mp4', 'aac', 'webm', 'ogg', 'opus', 'mp3', 'wav'],
    described: 'a sound recording',
  },
  document: {
    noun: 'document',
    maxBytes: LIMITS.documentBytes,
    formats: ['pdf', 'heic', ...PICTURES],
    described: 'a PDF or a picture',
  },
};

/** The longest side of a photo once it has been shrunk for sending. */
export const PHOTO_PIXELS = 1920;

/** Five minutes at this rate is 2.4 MB. */
export const VOICE_BITS_PER_SECOND = 64_000;

export const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

export const checkFileSize = (type, bytes) => {
  const { noun, maxBytes } = ATTACHMENT_TYPES[type];
  if (!bytes) throw invalid(`That ${noun} is an empty file.`, 'file');
  if (bytes > maxBytes) throw tooLarge(`That ${noun} is larger than ${megabytes(maxBytes)}.`);
};
