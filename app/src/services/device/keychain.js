import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';

const SERVICE = { service: 'putlog.session' };

export const keychain = {
  read: async () => {
    const found = await getGenericPassword(SERVICE);
    return found ? { owner: found.username, token: found.password } : null;
  },
  write: ({ owner, token }) =>
    setGenericPassword(owner, token, { ...SERVICE, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => resetGenericPassword(SERVICE),
};
