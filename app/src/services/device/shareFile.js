import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

export const shareFileAt = (path, type) => Share.open({ url: `file://${path}`, type, failOnCancel: false });

/** Offers a file's text to other apps. In a browser it downloads. */
export const shareText = async ({ name, type, text }) => {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  await BlobUtil.fs.writeFile(path, text, 'utf8');
  await shareFileAt(path, type);
};
