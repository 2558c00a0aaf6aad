import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Small } from '../../components/Type';
import { switchCompany, useMyCompanies } from '../../queries/account';
import { useMe } from '../../queries/core';
import { useUnsentWarning } from './useUnsentWarning';

const WARNING = {
  message: 'What is unsent stays on this phone. It reaches this company’s office only after you switch back.',
  yes: 'Switch anyway',
  no: 'Stay here',
};

/** A button for each other company of this email, and one to start another. It also works for someone with no company open. */
export const CompanySwitcher = () => {
  const me = useMe();
  const companies = useMyCompanies();
  const mayLeave = useUnsentWarning();
  const open = async (companyId) => (await mayLeave(WARNING)) && switchCompany(companyId);

  return (
    <Loaded query={companies}>
      {(all) => (
        <Column $gap={8}>
          {all
            .filter((company) => company.company_id !== me.company_id)
            .map(({ company_id: id, name, active, invited_by: invitedBy }) => (
              <View key={id}>
                <Button
                  label={`Switch to ${name}${active ? '' : ' (you have left)'}`}
                  look="secondary"
                  onPress={() => open(id)}
                />
                {Boolean(invitedBy) && <Small centred>Run by {invitedBy}</Small>}
              </View>
            ))}
          {Boolean(me.company_id) && <Button label="Start another company" look="quiet" onPress={() => open(null)} />}
        </Column>
      )}
    </Loaded>
  );
};
