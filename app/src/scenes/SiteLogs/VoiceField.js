import { Mic, Square, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useBinding, useFormState } from '../../components/form/context';
import { Labelled } from '../../components/form/Labelled';
import { IconButton } from '../../components/IconButton';
import { Across } from '../../components/Layout';
import { useNewFiles } from '../../queries/siteLogs';
import { mayUse } from '../../services/device/permissions';
import { minutesAndSeconds } from './minutesAndSeconds';
import { PermissionNotice } from './PermissionNotice';
import { useRecorder } from './useRecorder';
import { VoiceNote } from './VoiceNote';

const CUT_OFF = { title: 'Your voice note was not kept', message: 'The recording was cut off. Record it again.' };

export const VoiceField = () => {
  // The draft cannot hold a recording that is under way, but it does hold `voice_begun`.
  const form = useFormState();
  const accept = useNewFiles();
  const [denied, setDenied] = useState(false);
  const { seconds, start, finish } = useRecorder((file, duration) => {
    if (accept('voice', file)) change({ file, duration_s: duration });
    form.change('voice_begun', null);
  });
  const recording = seconds !== null;
  const {
    value: note,
    error,
    change,
  } = useBinding('voice', 'Voice note', recording && 'Stop the recording, then save.');

  const begin = async () => {
    const allowed = await mayUse('microphone');
    setDenied(!allowed);
    if (!allowed) return;
    await start();
    form.change('voice_begun', true);
  };

  return (
    <Labelled label="Voice note" hint={!note && 'Up to 5 minutes.'} error={error}>
      {recording && (
        <Button look="danger" Icon={Square} label={`Stop recording · ${minutesAndSeconds(seconds)}`} onPress={finish} />
      )}
      {!recording && form.values.voice_begun && <Banner {...CUT_OFF} />}
      {!recording && !note && <Button look="secondary" Icon={Mic} label="Record voice note" onPress={begin} />}
      {note && (
        <Across>
          <VoiceNote grow note={note} />
          <IconButton Icon={Trash2} tone="danger" label="Remove voice note" onPress={() => change(null)} />
        </Across>
      )}
      {denied && <PermissionNotice device="microphone" />}
    </Labelled>
  );
};
