import { Column } from '../Layout';
import { Small } from '../Type';

export const Labelled = ({ label, hint, error, children }) => (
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
