import { Column } from '../Layout';
import { Small } from '../Type';
import { useAnnouncement } from '../useAnnouncement';

export const Labelled = ({ label, hint, error, children }) => {
  useAnnouncement(error);
  return (
    <Column $gap={5}>
      <Small bold tone="good">
        {label}
      </Small>
      {children}
      {error ? (
        <Small bold tone="danger" role="alert">
          {error}
        </Small>
      ) : (
        Boolean(hint) && <Small>{hint}</Small>
      )}
    </Column>
  );
};
