import { useNavigation } from '@react-navigation/native';
import { pounds } from '../../../../rules/basics/money.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { londonDate, londonTime } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { usePayRuns } from '../../queries/payroll';
import { useConfirmRestore } from '../../queries/serverStatus';
import { fullDate } from '../../utils/format';

const WHAT_TO_CHECK =
  'Anything done in the office since then is gone, so check leavers, roles and approvals. ' +
  'Each phone sends its taps again when it is next opened.';

const FOR_AN_ADMIN =
  'If so, wait until the hours are back and approved. Then make each again, oldest first, for the same sum and ' +
  'marked “already paid”. No other run can be made until you say that none is missing.';

const FOR_THE_OFFICE = 'No pay run can be made until an admin has said that none is missing.';

// It names the last run as well as the backup's time, since a lost run may have been made again already.
const questionAbout = (run) =>
  run
    ? `The last pay run here is run ${run.number}, for ${pounds(run.pay_pence)} up to ${fullDate(run.to)}. Were any made after it?`
    : 'There is no pay run here. Were any made?';

const LostRunQuestion = ({ from }) => {
  const me = useMe();
  const navigation = useNavigation();
  const confirmRestore = useConfirmRestore();
  const runs = usePayRuns();
  const [last] = runs.rows;
  const mayAnswer = isAdmin(me) && Boolean(runs.data);

  const confirm = async () => {
    const sure = await ask({
      title: last ? `No pay run after run ${last.number}?` : 'No pay run was ever made?',
      message: 'Check your payroll package. If one was made, its hours would be paid twice.',
      yes: 'None was made',
      danger: true,
    });
    if (sure) await confirmRestore();
  };

  return (
    <>
      <Banner
        tone="danger"
        title={`Restored from the backup of ${fullDate(londonDate(from))} at ${londonTime(from)}`}
        message={`${WHAT_TO_CHECK}\n\n${mayAnswer ? `${questionAbout(last)} ${FOR_AN_ADMIN}` : FOR_THE_OFFICE}`}
      />
      {mayAnswer && (
        <Across $wrap>
          <Button grow look="secondary" label="Make a lost run" onPress={() => navigation.navigate('PayRuns')} />
          <Button grow look="secondary" label={last ? 'No later run' : 'No run was made'} onPress={confirm} />
        </Across>
      )}
    </>
  );
};

export const RestoreBanner = () => {
  const { restored_from: from, restore_checked: checked } = useMe().company;
  return from && !checked ? <LostRunQuestion from={from} /> : null;
};
