import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Heading, Small } from '../../components/Type';
import { useExpiringDocuments } from '../../queries/vehicles';
import { dotted } from '../../utils/format';
import { describeExpiry } from '../../utils/describeExpiry';

export const ExpiringDocuments = () => {
  const navigation = useNavigation();
  const row = ({ vehicle_id: id, kind, name, expiry, reg, make_model: model }) => {
    const { tone, words } = describeExpiry(expiry);
    const open = () => navigation.navigate('Vehicle', { id, tab: 'documents' });
    return (
      <Banner
        key={`${id} ${kind} ${name}`}
        tone={tone}
        title={dotted(reg, model)}
        message={`${name} ${words}`}
        onPress={open}
      />
    );
  };
  return (
    <Column $gap={8}>
      <Heading>Vehicle documents</Heading>
      <Loaded query={useExpiringDocuments()}>
        {(documents) =>
          documents.length ? documents.map(row) : <Small>Nothing on record expires in the next 30 days.</Small>
        }
      </Loaded>
    </Column>
  );
};
