import { useNavigation } from '@react-navigation/native';
import { groupBy } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { dayInWeek, today } from '../../../../rules/basics/time.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ask } from '../../components/prompts';
import { Small } from '../../components/Type';
import { usePriceActions } from '../../queries/pay';
import { describeDates } from '../../utils/planWords';

export const describePrice = (price) => `${pounds(price.amount_pence)} at ${siteName(price.site_address)}`;

const REMOVE = {
  message: 'Their hours go back to their own terms. The next run corrects whatever has been paid.',
  yes: 'Remove',
  danger: true,
};

/** A gang's prices in a week, a new one for each job that it worked on, and an extra for all of it. */
export const GangPaySheet = ({ gang, week, onClose }) => {
  const navigation = useNavigation();
  const { remove } = usePriceActions();
  const go = (screen, params) => () => {
    onClose();
    navigation.navigate(screen, params);
  };
  const jobs = groupBy(
    gang.entries.filter((entry) => entry.job_id && entry.status !== 'rejected'),
    (entry) => entry.job_id,
  );
  const offer = ([jobId, entries]) => {
    const dates = entries.map((entry) => entry.work_date).sort();
    const range = { from: dates[0], to: dates.at(-1) };
    const params = { jobId, ...range, ...(entries[0].gang_id && { gangId: gang.id }) };
    return (
      <ListRow
        key={jobId}
        title={`Add a price at ${siteName(entries[0].site_address)}`}
        detail={describeDates(range)}
        onPress={go('PriceForm', params)}
      />
    );
  };
  const confirmRemove = async (price) =>
    (await ask({ ...REMOVE, title: `Remove ${describePrice(price)}?` })) && remove(price);
  return (
    <BottomSheet title={gang.name} onClose={onClose}>
      {gang.prices.map((price) => (
        <ListRow
          key={price.id}
          title={describePrice(price)}
          detail={describeDates(price)}
          end={<Button look="danger" label="Remove" onPress={() => confirmRemove(price)} />}
        />
      ))}
      {[...jobs].map(offer)}
      {!jobs.size && <Small>To add a price before the work, open its visit in Week.</Small>}
      <Button
        look="secondary"
        label="Add an extra for the gang"
        onPress={go('ExtraForm', { userIds: gang.people.map(({ id }) => id).join(), date: dayInWeek(week, today()) })}
      />
    </BottomSheet>
  );
};
