import { useNavigation } from '@react-navigation/native';
import { londonDate } from '../../../../rules/basics/time.js';
import { titleOf } from '../../../../rules/vehicles/vehicles.js';
import { Button } from '../../components/Button';
import { Across, Card } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Small, Strong } from '../../components/Type';
import { useDocumentActions, useDocuments, viewDocument } from '../../queries/vehicleDocuments';
import { dotted, fullDate } from '../../utils/format';
import { Records } from './Records';

const NONE = {
  title: 'No documents yet',
  message: 'Upload the MOT and insurance certificates to keep them with the vehicle.',
};
const REMOVE = {
  title: 'Remove this document?',
  message: 'Its file is deleted, and its expiry no longer counts.',
  yes: 'Remove',
  danger: true,
};

/** Why the badge or the warning does not follow this document, if it does not. */
const whyOverruled = ({ expiry, expiry_in_force: inForce }) => {
  if (!inForce || expiry === inForce) return null;
  return expiry
    ? `No longer counts. The date in force is ${fullDate(inForce)}.`
    : `It has no expiry, so warnings still go by ${fullDate(inForce)}. Add it again with its new date.`;
};

export const DocumentsTab = ({ vehicle }) => {
  const navigation = useNavigation();
  const { remove } = useDocumentActions(vehicle.id);
  return (
    <>
      <Button label="Add a document" onPress={() => navigation.navigate('DocumentForm', { vehicleId: vehicle.id })} />
      <Records list={useDocuments(vehicle.id)} empty={NONE}>
        {(document) => (
          <Card key={document.id} $gap={6}>
            <Strong>{titleOf(document)}</Strong>
            <Small>
              {dotted(
                document.expiry ? `Valid to ${fullDate(document.expiry)}` : 'No expiry',
                `added ${fullDate(londonDate(document.created_at))}`,
              )}
            </Small>
            {Boolean(whyOverruled(document)) && <Small tone="warn">{whyOverruled(document)}</Small>}
            <Across>
              <Button
                grow
                look="secondary"
                label="Open"
                aria-label={`Open ${document.name}`}
                onPress={() => viewDocument(vehicle, document)}
              />
              <Button
                look="danger"
                label="Remove"
                aria-label={`Remove ${document.name}`}
                onPress={async () => (await ask(REMOVE)) && remove(document.id)}
              />
            </Across>
          </Card>
        )}
      </Records>
    </>
  );
};
