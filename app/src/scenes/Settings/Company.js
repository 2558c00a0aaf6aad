import { isAdmin } from '../../../../rules/basics/roles.js';
import { NATIONS } from '../../../../rules/rota/calendar.js';
import { Detail } from '../../components/Detail';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Small } from '../../components/Type';
import { useCompany } from '../../queries/account';
import { useMe } from '../../queries/core';
import { WEEKDAYS } from '../../utils/weekdays';

const dayNames = (days) => WEEKDAYS.filter(({ day }) => days.includes(day)).map(({ name }) => name);

export const Company = ({ navigation }) => {
  const admin = isAdmin(useMe());
  return (
    <Screen title="Company" action={admin && { label: 'Edit', onPress: () => navigation.navigate('CompanyForm') }}>
      <Loaded query={useCompany()}>
        {(company) => (
          <>
            <Detail label="Name" value={company.name} />
            <Detail label="UTR" value={company.utr ?? 'None yet'} />
            <Detail label="Employer’s tax reference" value={company.employer_reference ?? 'None yet'} />
            <Detail label="Bank holidays of" value={NATIONS[company.nation]} />
            <Detail label="Working days" value={dayNames(company.working_days).join(', ') || 'None'} />
            <Detail label="Start time" value={company.start_time} />
            <Detail label="Yard and Travel time" value={company.activities_enabled ? 'On' : 'Off'} />
            {!admin && <Small>Only an admin can change these.</Small>}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
