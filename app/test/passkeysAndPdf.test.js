import { generatePDF } from 'react-native-html-to-pdf';
import { Passkey } from 'react-native-passkey';
import Share from 'react-native-share';
import { createPasskey, presentPasskey } from '../src/services/device/passkey';
import { sharePdf } from '../src/services/device/pdf';

test('backing out of the passkey sheet is no error, and other failures say what to do', async () => {
  Passkey.create.mockRejectedValueOnce({ error: 'UserCancelled', message: 'The user cancelled the request.' });
  expect(await createPasskey({ challenge: 'abc' })).toBeNull();
  Passkey.get.mockRejectedValueOnce({
    error: 'NoCredentials',
    message: 'No viable credential is available for the user.',
  });
  await expect(presentPasskey({ challenge: 'abc' })).rejects.toThrow('Sign in with a code');
});

test('a page is made into an A4 PDF in the cache and goes to the share sheet', async () => {
  await sharePdf({ name: 'cis', html: '<h1>CIS</h1>' });
  const [[options]] = generatePDF.mock.calls;
  expect(options).toMatchObject({ html: '<h1>CIS</h1>', width: 595, height: 842 });
  expect(options).not.toHaveProperty('directory');
  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({ url: 'file:///cache/cis.pdf', type: 'application/pdf' }),
  );
});
