import { useState } from 'react';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { toast } from '../../components/prompts';
import { useRest } from '../../components/useRest';
import { useDecisions } from '../../queries/entries';
import { counted, dayName, dotted } from '../../utils/format';

/** `approval` for ApproveButton, and a sheet to render that says why any were refused. */
export const useBulkApproval = () => {
  const { approveAll } = useDecisions();
  const [outcome, setOutcome] = useState(null);
  // Once a gang is approved, the next one's button can slide under the finger.
  const [resting, rest] = useRest(1000);

  const approve = async (entries) => {
    const { approved, refused } = await approveAll(entries);
    rest();
    if (!refused.length) toast(`${counted(approved.length, 'entry', 'entries')} approved`);
    else
      setOutcome({
        approved,
        refused: refused.map(({ id, error }) => ({ error, ...entries.find((entry) => entry.id === id) })),
      });
  };

  const refusals = outcome && (
    <BottomSheet
      title={`${outcome.approved.length} approved, ${outcome.refused.length} not`}
      onClose={() => setOutcome(null)}
    >
      {outcome.refused.map((entry) => (
        <Banner key={entry.id} title={dotted(entry.user_name, dayName(entry.work_date))} message={entry.error} />
      ))}
    </BottomSheet>
  );
  return { approval: { approve, resting }, refusals };
};
