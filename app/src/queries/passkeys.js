import { requestSignedOut } from '../services/api';
import { createPasskey, passkeyDeviceName, presentPasskey } from '../services/device/passkey';
import { signIn } from './account';
import { useRead, useWrite } from './core';

export const usePasskeys = () => useRead('/passkeys', { topics: ['passkeys'] });

export const usePasskeyActions = () => {
  const write = useWrite('passkeys');
  return {
    /** Null if the person backs out. */
    add: async () => {
      const passkey = await createPasskey(await write('POST', '/passkeys/challenge'));
      return passkey && write('POST', '/passkeys', { name: passkeyDeviceName, passkey });
    },
    remove: (id) => write('DELETE', `/passkeys/${id}`),
  };
};

/** Whether the device offered one. */
export const signInWithPasskey = async () => {
  const passkey = await presentPasskey(await requestSignedOut('/auth/challenge'));
  if (passkey) await signIn({ passkey });
  return Boolean(passkey);
};
