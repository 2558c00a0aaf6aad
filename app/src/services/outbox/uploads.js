import { invalid } from '../../../../rules/basics/refusal.js';
import { uploadAttachment } from '../attachments';
import { dropKept, uriOfKept } from '../device/files';

export const sendUpload = async (item, options) => {
  const uri = await uriOfKept(item.file);
  if (!uri) throw invalid('That file is no longer on this phone.');
  return uploadAttachment(item.body, { uri }, options);
};

// A file that cannot be removed only takes up room.
export const dropUpload = ({ file }) => dropKept(file).catch(() => {});
