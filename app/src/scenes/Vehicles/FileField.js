import { Paperclip } from 'lucide-react-native';
import { v4 as uuid } from 'uuid';
import { ATTACHMENT_TYPES, checkFileSize, megabytes } from '../../../../rules/siteLogs/attachments.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { Button } from '../../components/Button';
import { useBinding, useFormState } from '../../components/form/context';
import { Labelled } from '../../components/form/Labelled';
import { pickDocument } from '../../services/device/documents';

const { described, maxBytes } = ATTACHMENT_TYPES.document;

const problemWith = (file) => file && refusalOf(() => checkFileSize('document', file.size))?.message;

/** Its value is { id, uri, name }. The id stays with the file, so that sending it again stores it once. */
export const FileField = ({ name, label }) => {
  const { values, setFieldError } = useFormState();
  const { value, error, change } = useBinding(name, label, problemWith(values[name]));
  const choose = async () => {
    const file = await pickDocument();
    if (!file) return;
    change({ ...file, id: uuid() });
    setFieldError(name, problemWith(file));
  };
  return (
    <Labelled label={label} hint={`Choose ${described}, up to ${megabytes(maxBytes)}.`} error={error}>
      <Button label={value?.name ?? 'Choose a file'} Icon={Paperclip} look="secondary" onPress={choose} />
    </Labelled>
  );
};
