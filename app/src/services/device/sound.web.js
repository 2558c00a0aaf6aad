import { VOICE_BITS_PER_SECOND } from '../../../../rules/siteLogs/attachments.js';
import { keepFile } from './files';

// AAC first, since every phone can play it.
const FORMATS = ['audio/mp4;codecs=mp4a.40.2', 'audio/webm'];

// Safari plays only through an element that was loaded during a tap, and a slow download outlasts the tap.
export const readyToPlay = () => {
  const player = new Audio();
  player.load();
  return (uri, { onEnd, onFailure }) => {
    const started = Object.assign(player, { src: uri, onended: onEnd }).play().catch(onFailure);
    return () => started.then(() => player.pause());
  };
};

export const record = async (onSeconds) => {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: { channelCount: 1 } });
  const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
  const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: VOICE_BITS_PER_SECOND });
  const recording = new Promise((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  const startedAt = performance.now();
  const timer = setInterval(() => onSeconds((performance.now() - startedAt) / 1000), 250);
  return async () => {
    clearInterval(timer);
    recorder.stop();
    for (const track of stream.getTracks()) track.stop();
    return keepFile(URL.createObjectURL(await recording), 'audio');
  };
};
