import { createSound } from 'react-native-nitro-sound';
import { VOICE_BITS_PER_SECOND } from '../../../../rules/siteLogs/attachments.js';
import { keepFile } from './files';

const SPEECH = { AudioChannels: 1, AudioSamplingRate: 44_100, AudioEncodingBitRate: VOICE_BITS_PER_SECOND };

/** Returns the way to stop it. */
const play = (uri, { onEnd, onFailure }) => {
  const player = createSound();
  player.addPlaybackEndListener(onEnd);
  const started = player.startPlayer(uri).catch(onFailure);
  return () => started.then(() => player.stopPlayer());
};

/** Call during the tap, for a browser's sake. Returns `play`. */
export const readyToPlay = () => play;

/** Resolves with the way to stop, which in turn resolves with the kept file. `onSeconds` gets the length so far. */
export const record = async (onSeconds) => {
  const recorder = createSound();
  recorder.setSubscriptionDuration(0.25);
  recorder.addRecordBackListener(({ currentPosition }) => onSeconds(currentPosition / 1000));
  await recorder.startRecorder(undefined, SPEECH);
  return async () => {
    recorder.removeRecordBackListener();
    return keepFile(await recorder.stopRecorder(), 'm4a');
  };
};
