import { useEffect, useState } from 'react';
import { useOnScreen } from '../utils/useOnScreen';

const AFTER_DRAWING_MS = 300;

const Reader = ({ useData, onDone }) => {
  const { data, error, isFetching } = useData();
  const isDone = !isFetching && Boolean(data || error);
  useEffect(() => {
    if (isDone) onDone();
  }, [isDone, onDone]);
  return null;
};

/**
 * Draws nothing. When its screen comes to the front it runs each of the query hooks in `reads` in turn, so that the screens
 * which use them open with their data.
 */
export const ReadAhead = ({ reads }) => {
  const [turn, setTurn] = useState(-1);
  const onScreen = useOnScreen();
  useEffect(() => {
    const timer = onScreen && setTimeout(setTurn, AFTER_DRAWING_MS, 0);
    return () => clearTimeout(timer);
  }, [onScreen]);
  return onScreen && turn in reads && <Reader key={turn} useData={reads[turn]} onDone={() => setTurn(turn + 1)} />;
};
