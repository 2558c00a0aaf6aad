import { useEffect, useState } from 'react';
import { codeAnswer, codeRequest } from '../../../../rules/signIn/schemas.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { toast } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { Body, Heading } from '../../components/Type';
import { askForCode, signIn } from '../../queries/account';
import { takeSignInLink } from '../../services/device/host';
import { useSession } from '../../services/session';
import { firstName } from '../../utils/format';
import { UnsentOnThisPhone } from '../Outbox/UnsentOnThisPhone';
import { PasskeyButton } from './PasskeyButton';
import { ServerAddress } from './ServerAddress';
import { useCodeStep } from './useCodeStep';

export const SignIn = ({ navigation }) => {
  const { server, user: waiting } = useSession();
  const [sentTo, awaitCodeFor] = useCodeStep();
  const [email, setEmail] = useState(sentTo ?? waiting?.email);
  const [whyNoNewCode, setWhyNoNewCode] = useState(null);
  const sent = Boolean(sentTo);

  useEffect(() => {
    const link = takeSignInLink();
    if (link) signIn(link).catch((error) => toast(error.message, 'danger'));
  }, []);

  const sendCode = async (values) => {
    setWhyNoNewCode(await askForCode(values.email));
    setEmail(values.email);
    awaitCodeFor(values.email);
  };

  return (
    <Screen title="Putlog">
      <UnsentOnThisPhone />
      {Boolean(waiting?.id) && (
        <>
          <Banner
            title="You have been signed out"
            message="Nothing is lost. What you clock stays on this phone, and is sent when you sign in again."
          />
          <Button
            label={`Clock in or out as ${firstName(waiting.name)}`}
            look="secondary"
            onPress={() => navigation.navigate('Clock')}
          />
        </>
      )}
      <Heading>{sent ? 'Check your email' : 'Sign in'}</Heading>
      {Boolean(server) && !sent && (
        <>
          <Body tone="muted">We will email you a six-digit code. If you are new, this is also how you start.</Body>
          <InlineForm schema={codeRequest} initial={{ email }} onSave={sendCode} submitLabel="Email me a code">
            <Field name="email" label="Email" kind="email" />
          </InlineForm>
          <PasskeyButton />
        </>
      )}
      {sent && (
        <>
          <Body tone="muted">We sent a code to {email}. It works for 10 minutes.</Body>
          {Boolean(whyNoNewCode) && <Banner message={whyNoNewCode} />}
          <InlineForm schema={codeAnswer} initial={{ email }} onSave={signIn} submitLabel="Sign in">
            <Field name="code" label="Code" kind="code" autoFocus />
          </InlineForm>
          <Button label="Get a new code or change the email" look="quiet" onPress={() => awaitCodeFor(null)} />
        </>
      )}
      {!sent && <ServerAddress server={server} />}
    </Screen>
  );
};
