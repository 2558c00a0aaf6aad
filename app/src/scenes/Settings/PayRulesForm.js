import { pick } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, today, weekStart } from '../../../../rules/basics/time.js';
import { NO_PAY_RULES, payRulesOn } from '../../../../rules/pay/payRules.js';
import { payRulesChange } from '../../../../rules/pay/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { FormScreen } from '../../components/form/FormScreen';
import { ask, toast } from '../../components/prompts';
import { useMe } from '../../queries/core';
import { usePayActions, usePayRules } from '../../queries/pay';
import { fullDate } from '../../utils/format';
import { PayRuleFields } from './PayRuleFields';
import { describeRules } from './payRuleWords';

const checkNotReplacing = async ({ from }, others) => {
  const there = others.find((rules) => rules.from === from);
  const question = there && {
    title: `Replace the rules from ${fullDate(from)}?`,
    message: describeRules(there),
    yes: 'Replace them',
  };
  if (question && !(await ask(question))) throw invalid('Nothing was changed. Choose another Monday.');
};

const describeSpan = ({ from }, others) => {
  const next = others.find((rules) => rules.from > from);
  return `from ${fullDate(from)}${next ? ` to ${fullDate(addDays(next.from, -1))}, when later rules take over` : ''}`;
};

/** With a `from` param it changes the rules that start then. Otherwise it starts new ones from the present rules. */
export const PayRulesForm = ({ route }) => {
  const { setRules, cancelRules } = usePayActions();
  const save = async (rules, others) => {
    await checkNotReplacing(rules, others);
    await askIfNeeded(setRules(rules));
    toast(`Saved. Hours are priced this way ${describeSpan(rules, others)}`);
  };
  const cancel = (rules) => askIfNeeded(cancelRules(rules));

  return (
    <EditOrCreate id={useMe().company_id} query={usePayRules()}>
      {(dated) => {
        const stored = dated.find((rules) => rules.from === route.params.from);
        const from = stored?.from ?? weekStart(today());
        const question = {
          title: 'Cancel these rules?',
          message: 'The rules before them carry on instead.',
          yes: 'Cancel them',
          no: 'Keep them',
        };
        return (
          <FormScreen
            title="How you pay"
            schema={payRulesChange}
            initial={{ ...pick(payRulesOn(dated, from), Object.keys(NO_PAY_RULES)), from }}
            toRequest={(values) => ({ ...values, moved_from: stored?.from, early_minutes: values.early_minutes ?? 0 })}
            onSave={(rules) =>
              save(
                rules,
                dated.filter((other) => other.from !== from),
              )
            }
            remove={stored && { label: 'Cancel these rules', question, onRemove: () => cancel(stored) }}
          >
            <PayRuleFields />
          </FormScreen>
        );
      }}
    </EditOrCreate>
  );
};
