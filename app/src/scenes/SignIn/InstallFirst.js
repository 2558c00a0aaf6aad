import { House, Share, SquarePlus } from 'lucide-react-native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Body, Heading, Small } from '../../components/Type';
import { SignIn } from './SignIn';

const STEPS = [
  { Icon: Share, title: '1. Tap Share', detail: 'In Safari’s toolbar, or behind its ••• button' },
  { Icon: SquarePlus, title: '2. Tap Add to Home Screen', detail: 'Scroll down the list to find it' },
  { Icon: House, title: '3. Open the Putlog icon', detail: 'Sign in there' },
];

/** Comes before sign-in on an iPhone, because the icon shares neither a sign-in nor an outbox with the browser. */
export const InstallFirst = (props) => {
  const [declined, setDeclined] = useState(false);
  if (declined) return <SignIn {...props} />;
  return (
    <Screen title="Putlog">
      <Heading>First, add Putlog to your Home Screen</Heading>
      <Body tone="muted">It then opens like any other app, and keeps your clock-ins safe when there is no signal.</Body>
      <Column $gap={8}>
        {STEPS.map((step) => (
          <ListRow key={step.title} {...step} />
        ))}
      </Column>
      <Small>In the browser, a week without a visit signs you out and deletes any hours that were not yet sent.</Small>
      <Button look="quiet" label="Carry on in the browser" onPress={() => setDeclined(true)} />
    </Screen>
  );
};
