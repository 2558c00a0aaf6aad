import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { toast } from '../../components/prompts';
import { keepScreenOn } from '../../services/device/awake';
import { record } from '../../services/device/sound';

// The last second is left for the recorder to stop in.
const LONGEST = LIMITS.voiceSeconds - 1;

/** `seconds` is null unless it is recording. However a recording ends, `onRecorded(file, seconds)` gets it. */
export const useRecorder = (onRecorded) => {
  const [seconds, setSeconds] = useState(null);
  const take = useRef({ stop: null, seconds: 0, closed: false }).current;

  const finish = async () => {
    const { stop } = take;
    take.stop = null;
    if (!stop) return;
    try {
      onRecorded(await stop(), Math.max(1, Math.min(LIMITS.voiceSeconds, Math.round(take.seconds))));
    } catch {
      toast('The voice note could not be kept. Record it again.', 'danger');
    }
    setSeconds(null);
  };

  const start = async () => {
    take.seconds = 0;
    take.stop = await record((elapsed) => {
      take.seconds = elapsed;
      setSeconds(Math.floor(elapsed));
      if (elapsed >= LONGEST) finish();
    });
    setSeconds(0);
    if (take.closed) finish();
  };

  const isRecording = seconds !== null;
  useEffect(() => (isRecording ? keepScreenOn() : undefined), [isRecording]);

  const latestFinish = useRef();
  latestFinish.current = finish;
  useEffect(() => {
    // In the background no timer runs, so nothing would stop it at the limit.
    const watch = AppState.addEventListener('change', (state) => state === 'background' && latestFinish.current());
    return () => {
      watch.remove();
      take.closed = true;
      latestFinish.current();
    };
  }, [take]);

  return { seconds, start, finish };
};
