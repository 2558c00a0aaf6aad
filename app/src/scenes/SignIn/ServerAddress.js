import { useState } from 'react';
import * as z from 'zod';
import { name } from '../../../../rules/basics/fields.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { chooseServer } from '../../queries/account';

const schema = z.object({ server: name });

export const ServerAddress = ({ server }) => {
  const [editing, setEditing] = useState(!server);
  if (!editing)
    return (
      <Button label={`Server: ${server.replace(/^https?:\/\//, '')}`} look="quiet" onPress={() => setEditing(true)} />
    );

  const save = async (values) => {
    await chooseServer(values.server);
    setEditing(false);
  };
  return (
    <InlineForm schema={schema} initial={{ server }} onSave={save} submitLabel="Use this server">
      <Field name="server" label="Server address" kind="url" hint="It is in your invite, or ask your office." />
    </InlineForm>
  );
};
