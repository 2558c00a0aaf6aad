import { useState } from 'react';
import { codeAnswer } from '../../../../rules/signIn/schemas.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { toast } from '../../components/prompts';
import { askForCode, useProveEmail } from '../../queries/account';

export const ProveEmail = ({ email, onCancel }) => {
  const [sent, setSent] = useState(false);
  const proveEmail = useProveEmail();

  const sendCode = async () => {
    toast((await askForCode(email)) ?? `We sent a code to ${email}.`);
    setSent(true);
  };
  const prove = async (proof) => {
    await proveEmail(proof);
    toast('Your email has been changed.');
  };

  return (
    <>
      <Banner
        title="Your new email needs a code"
        message={`It changes to ${email} once you type a code sent there, within the hour. Until then you sign in as before.`}
      />
      {sent && (
        <InlineForm schema={codeAnswer} initial={{ email }} onSave={prove} submitLabel="Change my email">
          <Field name="code" label="Code" kind="code" autoFocus />
        </InlineForm>
      )}
      <Button
        label={sent ? 'Send a new code' : 'Email me a code'}
        look={sent ? 'quiet' : 'primary'}
        onPress={sendCode}
      />
      <Button label="Keep my present email" look="quiet" onPress={onCancel} />
    </>
  );
};
