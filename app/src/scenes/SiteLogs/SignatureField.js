import { PenLine } from 'lucide-react-native';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { useBinding } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { Labelled } from '../../components/form/Labelled';
import { Across } from '../../components/Layout';
import { Paper } from './Paper';
import { Picture } from './Picture';
import { SignaturePad } from './SignaturePad';

export const SignatureField = () => {
  const { value: svg, change } = useBinding('signature', 'Signature');
  const [signing, setSigning] = useState(false);
  const accept = (drawn) => {
    change(drawn);
    setSigning(false);
  };
  return (
    <>
      <Labelled label="Signature">
        {svg ? (
          <Across $wrap>
            <Paper $small role="img" aria-label="The signature">
              <Picture query={{ data: { svg } }} />
            </Paper>
            <Button grow look="danger" label="Remove signature" onPress={() => change(null)} />
          </Across>
        ) : (
          <Button look="secondary" Icon={PenLine} label="Add signature" onPress={() => setSigning(true)} />
        )}
      </Labelled>
      {Boolean(svg) && <Field name="signer_name" label="Signed by" kind="name" />}
      {signing && <SignaturePad onDone={accept} onClose={() => setSigning(false)} />}
    </>
  );
};
