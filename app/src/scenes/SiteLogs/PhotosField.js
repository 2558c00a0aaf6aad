import { Camera, Images } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { Button } from '../../components/Button';
import { useBinding } from '../../components/form/context';
import { Labelled } from '../../components/form/Labelled';
import { Across } from '../../components/Layout';
import { useNewFiles } from '../../queries/siteLogs';
import { mayUse } from '../../services/device/permissions';
import { choosePhotos, keepPhoto, takePhoto } from '../../services/device/photos';
import { counted } from '../../utils/format';
import { PermissionNotice } from './PermissionNotice';
import { Photo } from './Photo';

const MOST = LIMITS.photosPerLog;

export const PhotosField = () => {
  const accept = useNewFiles();
  const [adding, setAdding] = useState(false);
  const [denied, setDenied] = useState(false);
  const [leftOut, setLeftOut] = useState('');
  const {
    value: photos,
    error,
    change,
  } = useBinding('photos', 'Photos', adding && 'Wait for the photos to be added, then save.');
  // Photos can be removed while others are still being added.
  const latest = useRef();
  latest.current = photos;
  const room = MOST - photos.length;

  // One at a time, as each fills much of a phone's memory while it is shrunk. A bad one does not cost the others.
  const add = async (picked) => {
    const problems =
      picked.length > room
        ? [`A log holds ${MOST} photos, so this leaves out ${counted(picked.length - room, 'photo')}.`]
        : [];
    setAdding(true);
    for (const photo of picked.slice(0, room)) {
      try {
        const file = await keepPhoto(photo);
        if (!accept('photo', file)) return;
        latest.current = [...latest.current, file];
        change(latest.current);
      } catch (problem) {
        problems.push(problem.message);
      }
    }
    setLeftOut(problems.join(' '));
    setAdding(false);
  };

  const fromCamera = async () => {
    const allowed = await mayUse('camera');
    setDenied(!allowed);
    if (allowed) await add(await takePhoto());
  };

  const disabled = adding || !room;
  return (
    <Labelled
      label="Photos"
      hint={photos.length > 0 && `${photos.length} of ${MOST}. Tap one to enlarge or remove it.`}
      error={error ?? leftOut}
    >
      {photos.length > 0 && (
        <Across $wrap $gap={8}>
          {photos.map((file, index) => (
            <Photo
              key={file.name}
              photo={{ file }}
              label={`Photo ${index + 1}`}
              onRemove={() => change(photos.filter((other) => other !== file))}
            />
          ))}
        </Across>
      )}
      <Across $wrap>
        <Button grow look="secondary" Icon={Camera} label="Take photo" disabled={disabled} onPress={fromCamera} />
        <Button
          grow
          look="secondary"
          Icon={Images}
          label="From gallery"
          disabled={disabled}
          onPress={async () => add(await choosePhotos(room))}
        />
      </Across>
      {denied && <PermissionNotice device="camera" />}
    </Labelled>
  );
};
