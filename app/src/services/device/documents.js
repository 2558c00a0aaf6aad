import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { pathOf } from './files';

const unlessCancelled = (error) => (error.code === errorCodes.OPERATION_CANCELED ? [] : Promise.reject(error));

const KINDS = {
  document: [types.pdf, types.images],
  spreadsheet: [types.csv, types.xlsx, types.xls, types.plainText].flat(),
};

/** Lets the person choose a PDF or a picture, or a spreadsheet. Resolves with { uri, name, size }, or null if they back out. */
export const pickDocument = async (kind = 'document') => {
  const [picked] = await pick({ type: KINDS[kind] }).catch(unlessCancelled);
  if (!picked) return null;
  // The picker's own address is lent only briefly, and on Android is not a file.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success')
    throw new Error('That file could not be read. Save it to this phone and choose it again.');
  return {
    uri: copy.localUri,
    name: picked.name ?? 'Document',
    size: Number((await BlobUtil.fs.stat(pathOf(copy.localUri))).size),
  };
};

/** Shows a downloaded file in the phone's own viewer. In a browser it is saved as `name`. */
export const openDocument = ({ uri, type }) =>
  Platform.OS === 'ios' ? BlobUtil.ios.openDocument(pathOf(uri)) : BlobUtil.android.actionViewIntent(pathOf(uri), type);
