import styled from 'styled-components/native';
import { REQUIRED_DOCUMENTS } from '../../../../rules/vehicles/vehicles.js';
import { Chip } from '../../components/Chip';
import { Across } from '../../components/Layout';
import { describeExpiry } from '../../utils/describeExpiry';
import { useToday } from '../../utils/useToday';

export const Badges = ({ vehicle }) => {
  const date = useToday();
  return (
    <Row $wrap $gap={6}>
      {vehicle.retired ? (
        <Chip label="No longer in use" />
      ) : (
        Object.entries(REQUIRED_DOCUMENTS).map(([kind, name]) => {
          const { tone, words } = describeExpiry(vehicle[`${kind}_expiry`], date);
          return <Chip key={kind} tone={tone} label={`${name} ${words}`} />;
        })
      )}
    </Row>
  );
};

const Row = styled(Across)`
  padding-top: 6px;
`;
