import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { ask, toast } from '../../components/prompts';
import { useOutbox } from '../../queries/outbox';
import { counted } from '../../utils/format';

const DELETE = {
  title: 'Delete this log?',
  message: 'It has not been sent, so its text and files will be gone for good.',
  yes: 'Delete log',
};
const DISCARD = {
  title: 'Discard the unsent files?',
  message: 'The log stays, with whatever has been sent.',
  yes: 'Discard files',
};

/** How far a log that is not yet wholly on the server has got. `unsent` are its outbox items. */
export const SyncState = ({ unsent }) => {
  const outbox = useOutbox();
  const navigation = useNavigation();
  const refused = unsent.filter((item) => item.state === 'refused');
  const failed = unsent.find((item) => item.state === 'failed');
  const moving = unsent.map((item) => outbox.progress[item.id]).find((fraction) => fraction !== undefined);
  const isTextSent = unsent.every((item) => item.file);
  const left = isTextSent
    ? `${counted(unsent.length, 'file')} still on this phone.`
    : 'Saved on this phone. It will go when there is signal.';

  const ids = (items) => items.map((item) => item.id);
  const question = isTextSent ? DISCARD : DELETE;
  const remove = async () => {
    if (!(await ask({ ...question, danger: true }))) return;
    const hasGone = !isTextSent && !outbox.getSnapshot().items.some((item) => item.id === unsent[0].id);
    if (hasGone) toast('The log reached the office before it could be deleted.', 'danger');
    else outbox.discard(ids(refused.length ? refused : unsent));
  };

  const banner = () => {
    if (refused.length)
      return {
        tone: 'danger',
        title: isTextSent ? `${refused[0].label.title} not accepted` : 'Not accepted',
        message: refused[0].error,
      };
    if (failed) return { tone: 'danger', title: 'Failed, tap to retry', message: failed.error, onPress: outbox.retry };
    return { title: moving === undefined ? 'Pending' : `Uploading · ${Math.round(moving * 100)}%`, message: left };
  };

  return (
    <>
      <Banner {...banner()} />
      <Across $wrap>
        {refused.length > 0 && (
          <Button grow look="secondary" label="Send again" onPress={() => outbox.replace(ids(refused), refused)} />
        )}
        {refused.length > 0 && !isTextSent && (
          <Button
            grow
            look="secondary"
            label="Send to another job"
            onPress={() => navigation.navigate('RefusedLog', { id: refused[0].body.id })}
          />
        )}
        <Button grow look="danger" label={question.yes} onPress={remove} />
      </Across>
    </>
  );
};
