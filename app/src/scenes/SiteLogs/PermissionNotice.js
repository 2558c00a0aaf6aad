import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Body } from '../../components/Type';
import { openSettings } from '../../services/device/permissions';
import { inWords } from '../../utils/format';

const PURPOSES = { camera: 'take site photos', microphone: 'record a voice note' };

export const PermissionNotice = ({ device }) => {
  const [showsSteps, setShowsSteps] = useState(false);
  return (
    <>
      <Banner
        aria-live="polite"
        title={`${inWords(device)} is not allowed`}
        message={`Putlog needs the ${device} to ${PURPOSES[device]}. You can still save the log without it.`}
        action="Settings"
        onPress={openSettings ?? (() => setShowsSteps(true))}
      />
      {showsSteps && (
        <BottomSheet title={`Allow the ${device}`} onClose={() => setShowsSteps(false)}>
          <Body>
            Tap the icon to the left of the address at the top of the browser, and open the settings for this site.
          </Body>
          <Body>Set {inWords(device)} to Allow, then come back and try again.</Body>
        </BottomSheet>
      )}
    </>
  );
};
