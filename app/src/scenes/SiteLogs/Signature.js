import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Small } from '../../components/Type';
import { usePicture } from '../../queries/siteLogs';
import { Paper } from './Paper';
import { Picture } from './Picture';

export const Signature = ({ signature }) => {
  const query = usePicture(signature);
  return (
    <Column $gap={4}>
      {query.error ? (
        <Button look="secondary" label="Signature not loaded. Retry" onPress={query.refetch} />
      ) : (
        <Paper $small role="img" aria-label={`Signature of ${signature.signer_name}`}>
          <Picture query={query} />
        </Paper>
      )}
      <Small>Signed by {signature.signer_name}</Small>
    </Column>
  );
};
