import { useFocusEffect } from '@react-navigation/native';
import { Play, Square } from 'lucide-react-native';
import { useCallback, useId } from 'react';
import { create } from 'zustand';
import { Button } from '../../components/Button';
import { toast } from '../../components/prompts';
import { uriOfAttachment } from '../../queries/siteLogs';
import { readyToPlay } from '../../services/device/sound';
import { dotted } from '../../utils/format';
import { minutesAndSeconds } from './minutesAndSeconds';

// Shared, so that one note plays at a time.
const usePlaying = create(() => ({ player: null, uri: null, play: null }));

const stop = () => usePlaying.setState({ player: null });

// An iPhone, for one, may not play what a browser recorded.
const onFailure = () => {
  stop();
  toast('This device cannot play that voice note. Try it in a browser such as Chrome.', 'danger');
};

export const VoiceNote = ({ note, ...props }) => {
  const player = useId();
  const uri = usePlaying((playing) => playing.player === player && playing.uri);
  useFocusEffect(
    useCallback(() => {
      if (!uri) return undefined;
      const silence = usePlaying.getState().play(uri, { onEnd: stop, onFailure });
      return () => {
        silence();
        if (usePlaying.getState().player === player) stop();
      };
    }, [player, uri]),
  );

  const start = async () => {
    const play = readyToPlay();
    usePlaying.setState({ player, play, uri: await uriOfAttachment(note) });
  };
  const label = dotted(`${uri ? 'Stop' : 'Play'} voice note`, note.duration_s && minutesAndSeconds(note.duration_s));
  return <Button look="secondary" Icon={uri ? Square : Play} label={label} onPress={uri ? stop : start} {...props} />;
};
