import { useNavigation } from '@react-navigation/native';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { londonDate, londonTime } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { useConfirmRestore } from '../../queries/serverStatus';
import { fullDate } from '../../utils/format';

const WHAT_TO_CHECK =
  'Anything done in the office since then is gone, so check leavers, roles and approvals. ' +
  'Each phone sends its taps again when it is next opened.';

const FOR_AN_ADMIN =
  'Was a pay run made after that? If so, wait until its hours are back and approved, then make it again ' +
  'for the same sum, marked “already paid”. No other run can be made until you answer.';

const FOR_THE_OFFICE = 'No pay run can be made until an admin has said whether one was made after that.';

export const RestoreBanner = () => {
  const me = useMe();
  const navigation = useNavigation();
  const confirmRestore = useConfirmRestore();
  const { restored_from: from, restore_checked: checked } = me.company;
  if (!from || checked) return null;

  const when = `${fullDate(londonDate(from))} at ${londonTime(from)}`;
  const confirm = async () => {
    const sure = await ask({
      title: `No pay run since ${when}?`,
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
        title={`Restored from the backup of ${when}`}
        message={`${WHAT_TO_CHECK}\n\n${isAdmin(me) ? FOR_AN_ADMIN : FOR_THE_OFFICE}`}
      />
      {isAdmin(me) && (
        <Across $wrap>
          <Button grow look="secondary" label="Make the lost run" onPress={() => navigation.navigate('PayRuns')} />
          <Button grow look="secondary" label="No run was made" onPress={confirm} />
        </Across>
      )}
    </>
  );
};
