import { Building2 } from 'lucide-react-native';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Body } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { switchCompany, useMyCompanies } from '../../queries/account';

const Invitation = ({ company }) => {
  const [open] = useAction(() => switchCompany(company.company_id));
  const detail = company.invited_by && `Run by ${company.invited_by}`;
  return <ListRow Icon={Building2} title={company.name} detail={detail} onPress={open} />;
};

export const Invitations = () => (
  <>
    <Body>More than one firm has added your email. Open the one that you work for.</Body>
    <Body tone="muted">Anyone can give a firm any name, so check who runs it. You can switch later in Settings.</Body>
    <Loaded query={useMyCompanies()}>
      {(companies) => (
        <Column $gap={8}>
          {companies
            .filter((company) => company.active)
            .map((company) => (
              <Invitation key={company.company_id} company={company} />
            ))}
        </Column>
      )}
    </Loaded>
  </>
);
