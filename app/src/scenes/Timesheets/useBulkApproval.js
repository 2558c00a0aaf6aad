import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { toast } from '../../components/prompts';
import { useDecisions } from '../../queries/entries';
import { counted, dayName, dotted } from '../../utils/format';

/** `approve(entries)`, and a sheet to render that says why any were refused. */
export const useBulkApproval = () => {
  const { approveAll } = useDecisions();
  const [outcome, setOutcome] = useState(null);

  const approve = async (entries) => {
    const { approved, refused } = await approveAll(entries);
    if (!refused.length) toast(`${counted(approved.length, 'entry', 'entries')} approved`);
    else setOutcome({ approved, refused: refused.map(({ id, error }) => ({ error, ...entries.find((entry) => entry.id === id) })) });
  };

  const refusals = outcome && (
    <BottomSheet title={`${outcome.approved.length} approved, ${outcome.refused.length} not`} onClose={() => setOutcome(null)}>
      {outcome.refused.map((entry) => (
        <Banner key={entry.id} title={dotted(entry.user_name, dayName(entry.work_date))} message={entry.error} />
      ))}
    </BottomSheet>
  );
  return { approve, refusals };
};
