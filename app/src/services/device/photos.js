import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PHOTO_PIXELS } from '../../../../rules/siteLogs/attachments.js';
import { keepFile } from './files';

// The picker shrinks each photo and keeps it upright. 'compatible' turns an iPhone's HEIC into JPEG.
const OPTIONS = {
  mediaType: 'photo',
  maxWidth: PHOTO_PIXELS,
  maxHeight: PHOTO_PIXELS,
  quality: 0.7,
  assetRepresentationMode: 'compatible',
};

const assetsOf = ({ assets = [], errorCode, errorMessage }) => {
  if (errorCode) throw new Error(errorMessage ?? 'The camera or gallery could not be opened.');
  return assets;
};

/** Both resolve with a list for `keepPhoto`, which is empty if the person cancels. */
export const takePhoto = async () => assetsOf(await launchCamera(OPTIONS));
export const choosePhotos = async (most) => assetsOf(await launchImageLibrary({ ...OPTIONS, selectionLimit: most }));

export const keepPhoto = (asset) => keepFile(asset.uri, 'jpg');
