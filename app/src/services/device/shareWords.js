import { Share } from 'react-native';

/** Opens the share sheet. Resolves true only if the words went to the clipboard instead. */
export const shareWords = (message) => Share.share({ message }).then(() => false);
