import { isAdmin } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { payRulesOn } from '../../../../rules/pay/payRules.js';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Body, Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { usePayRules } from '../../queries/pay';
import { dotted, fullDate } from '../../utils/format';
import { describeRules } from './payRuleWords';

export const PayRules = ({ navigation }) => {
  const admin = isAdmin(useMe());
  const open = (params) => navigation.navigate('PayRulesForm', params);
  return (
    <Screen title="How you pay">
      <Loaded query={usePayRules()}>
        {(dated) => (
          <>
            {!dated.length && (
              <Body>Every approved hour is paid at the person’s rate, with no overtime and no standard break.</Body>
            )}
            {[...dated].reverse().map((rules) => (
              <ListRow
                key={rules.id}
                title={describeRules(rules)}
                detail={dotted(`From ${fullDate(rules.from)}`, rules === payRulesOn(dated, today()) && 'in force')}
                onPress={admin ? () => open({ from: rules.from }) : undefined}
              />
            ))}
            {!payRulesOn(dated, today()).paid_off.length && (
              <Small>No day off is paid, so holiday and bank holidays reach no payroll file.</Small>
            )}
            {admin ? (
              <>
                <Button label="Change how you pay" onPress={() => open()} />
                <Button
                  look="quiet"
                  label="Add a year’s minimum wage"
                  onPress={() => navigation.navigate('MinimumWageForm')}
                />
              </>
            ) : (
              <Small>Only an admin can change this.</Small>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
