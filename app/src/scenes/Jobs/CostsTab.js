import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../../rules/basics/money.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { useCosts, useProfit } from '../../queries/costs';
import { dotted, inWords } from '../../utils/format';
import { ProfitPanel } from './ProfitPanel';

export const CostsTab = ({ job }) => {
  const navigation = useNavigation();
  const profit = useProfit(job.id);
  const costs = useCosts(job.id);
  const open = (id) => navigation.navigate('CostForm', { jobId: job.id, ...(id && { id }) });
  return (
    <>
      <Loaded query={profit}>{(figures) => <ProfitPanel figures={figures} />}</Loaded>
      <Button label="Add a cost" onPress={() => open()} />
      <Loaded query={costs}>
        {() =>
          costs.rows.map((cost) => (
            <ListRow
              key={cost.id}
              date={cost.date}
              title={cost.description}
              detail={dotted(inWords(cost.kind), pounds(cost.amount_pence))}
              onPress={() => open(cost.id)}
            />
          ))
        }
      </Loaded>
    </>
  );
};
