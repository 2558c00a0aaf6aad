// The library has its own browser half, which the browser build swaps in.
import Sound from 'react-native-nitro-sound';
import { keepFile } from './files';

// Five minutes at this rate is 2.4 MB.
const SPEECH = { AudioChannels: 1, AudioSamplingRate: 44_100, AudioEncodingBitRate: 64_000 };

let onPlayerStopped = null;

export const stopPlaying = async () => {
  const notify = onPlayerStopped;
  onPlayerStopped = null;
  notify?.();
  await Sound.stopPlayer();
};

/** One note plays at a time. `onStopped` is called when this one ends or gives way. */
export const play = async (uri, onStopped) => {
  await stopPlaying();
  Sound.addPlaybackEndListener(stopPlaying);
  await Sound.startPlayer(uri);
  onPlayerStopped = onStopped;
};

/** `onSeconds` gets the length so far, a few times a second. */
export const startRecording = async (onSeconds) => {
  await stopPlaying();
  Sound.setSubscriptionDuration(0.25);
  Sound.addRecordBackListener(({ currentPosition }) => onSeconds(currentPosition / 1000));
  await Sound.startRecorder(undefined, SPEECH);
};

/** Resolves with the recording as a kept file. */
export const stopRecording = async () => {
  Sound.removeRecordBackListener();
  return keepFile(await Sound.stopRecorder(), 'm4a');
};
