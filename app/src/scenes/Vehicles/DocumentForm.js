import { invalid } from '../../../../rules/basics/refusal.js';
import { newDocument } from '../../../../rules/vehicles/schemas.js';
import { DOCUMENT_KINDS, isLookalike, REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { fetchExpiryInForce, useDocumentActions } from '../../queries/vehicleDocuments';
import { askToMoveExpiry, isEarlier } from './earlierExpiry';
import { FileField } from './FileField';
import { VehicleName } from './VehicleName';

const KIND_OPTIONS = DOCUMENT_KINDS.map((value) => ({ value, label: REQUIRED_DOCUMENTS[value] ?? 'Other' }));

const toRequest = ({ file, ...values }) => {
  if (!file) throw invalid('Choose the file to upload.', 'file');
  return { ...values, id: file.id };
};

const withExpiryChoice = async (vehicleId, document) => {
  const inForce = await fetchExpiryInForce(vehicleId, document);
  if (!isEarlier(document.expiry, inForce)) return document;
  const replaces = await askToMoveExpiry({
    name: REQUIRED_DOCUMENTS[document.kind] ?? document.name,
    expiry: document.expiry,
    inForce,
    message: 'A later date is on record. Keep that if this is an older certificate. The file is saved either way.',
  });
  return { ...document, replaces_expiry: replaces };
};

export const DocumentForm = ({ route }) => {
  const { vehicleId } = route.params;
  const { add } = useDocumentActions(vehicleId);
  return (
    <FormScreen
      title="New document"
      schema={newDocument}
      initial={{ kind: 'mot' }}
      toRequest={toRequest}
      onSave={async (document, { file }) => add(await withExpiryChoice(vehicleId, document), file)}
    >
      {({ values }) => (
        <>
          <VehicleName id={vehicleId} />
          <ChoiceField name="kind" label="Kind" options={KIND_OPTIONS} />
          {values.kind === 'other' && (
            <Field name="name" label="Name" hint="Give a renewal the same name, and it takes over." />
          )}
          {isLookalike(values) && (
            <Banner message="This will not count as the vehicle’s MOT or insurance. If it is one, choose that kind above." />
          )}
          <FileField name="file" label="File" />
          <Field
            name="expiry"
            label="Expiry (optional)"
            kind="upcoming"
            hint="The last day on which it is valid. Without it, any warning stays."
          />
        </>
      )}
    </FormScreen>
  );
};
