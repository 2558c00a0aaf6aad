import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DateBlock } from '../../components/DateBlock';
import { Across, Card, Grow } from '../../components/Layout';
import { Body, Small, Strong } from '../../components/Type';
import { counted, firstName, recently } from '../../utils/format';
import { Photo } from './Photo';
import { Signature } from './Signature';
import { SyncState } from './SyncState';
import { VoiceNote } from './VoiceNote';

// Each photo shown is a download, often on mobile data.
const PHOTOS_AT_FIRST = 6;

export const LogCard = ({ log }) => {
  const [shown, setShown] = useState(PHOTOS_AT_FIRST);
  const ofType = (type) => log.attachments.filter((attachment) => attachment.type === type);
  const photos = ofType('photo');
  return (
    <Card>
      <Across $gap={12}>
        <DateBlock date={log.date} />
        <Grow>
          <Strong>{log.author_name}</Strong>
          {Boolean(log.created_at) && <Small>Received {recently(log.created_at)}</Small>}
        </Grow>
      </Across>
      {Boolean(log.progress) && <Body selectable>{log.progress}</Body>}
      {photos.length > 0 && (
        <Across $wrap $gap={8}>
          {photos.slice(0, shown).map((photo, index) => (
            <Photo key={photo.id} photo={photo} label={`Photo ${index + 1}`} />
          ))}
        </Across>
      )}
      {photos.length > shown && (
        <Button look="quiet" label={`Show all ${photos.length} photos`} onPress={() => setShown(Infinity)} />
      )}
      {ofType('voice').map((note) => (
        <VoiceNote key={note.id} note={note} />
      ))}
      {ofType('signature').map((signature) => (
        <Signature key={signature.id} signature={signature} />
      ))}
      {log.files_to_come > 0 && !log.unsent.length && (
        <Banner
          title={`${counted(log.files_to_come, 'file')} still to come`}
          message={`Not yet received from ${firstName(log.author_name)}’s phone.`}
        />
      )}
      {log.unsent.length > 0 && <SyncState unsent={log.unsent} />}
    </Card>
  );
};
