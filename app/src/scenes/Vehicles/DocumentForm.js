import { invalid } from '../../../../rules/basics/refusal.js';
import { newDocument } from '../../../../rules/vehicles/schemas.js';
import { DOCUMENT_KINDS, REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useDocumentActions } from '../../queries/vehicleDocuments';
import { FileField } from './FileField';

const KIND_OPTIONS = DOCUMENT_KINDS.map((value) => ({ value, label: REQUIRED_DOCUMENTS[value] ?? 'Other' }));

const toRequest = ({ file, ...values }) => {
  if (!file) throw invalid('Choose the file to upload.', 'file');
  return { ...values, id: file.id };
};

export const DocumentForm = ({ route }) => {
  const { add } = useDocumentActions(route.params.vehicleId);
  return (
    <FormScreen
      title="New document"
      schema={newDocument}
      initial={{ kind: 'mot' }}
      toRequest={toRequest}
      onSave={(request, { file }) => add(request, file)}
    >
      {({ values }) => (
        <>
          <ChoiceField name="kind" label="Kind" options={KIND_OPTIONS} />
          {values.kind === 'other' && (
            <Field name="name" label="Name" hint="Give a renewal the same name, and it takes over." />
          )}
          <FileField name="file" label="File" />
          <Field
            name="expiry"
            label="Expiry (optional)"
            kind="expiry"
            hint="The last day on which it is valid. Without it, any warning stays."
          />
        </>
      )}
    </FormScreen>
  );
};
