import { useState } from 'react';
import { pick, sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { siteName } from '../../../../rules/basics/siteName.js';
import { hoursAndMinutes, today } from '../../../../rules/basics/time.js';
import { newPrice, priceScope } from '../../../../rules/pay/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { Choices } from '../../components/Choices';
import { useFormState } from '../../components/form/context';
import { DateRangeFields } from '../../components/form/DateRangeFields';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Card, Column } from '../../components/Layout';
import { toast } from '../../components/prompts';
import { TickRow } from '../../components/TickRow';
import { Small, Strong } from '../../components/Type';
import { usePriceActions, usePriceDraft } from '../../queries/pay';
import { dateParam } from '../../utils/dateParam';
import { dotted } from '../../utils/format';
import { describeDates } from '../../utils/planWords';
import { sharesOf, splitOf, splitsFor } from './priceShares';

const SPLITS = { last: 'As last time', hours: 'By hours', equal: 'Equally', typed: 'Type each' };

const NOT_LOADED = 'The hours for those dates have not loaded yet.';

// The last draft stays on show while the one for new dates is fetched.
const isFor = (draft, { from, to }) => draft.from === from && draft.to === to;

const Shares = ({ draft }) => {
  const { values, change, setValues } = useFormState();
  const [shares, split] = [sharesOf(values, draft), splitOf(values, draft)];
  const choose = (chosen) =>
    setValues({
      ...values,
      split: chosen,
      typed: Object.fromEntries(shares.map((share) => [share.user_id, share.pence])),
    });
  const replaced = sum(shares, (share) => share.pay_pence);
  const drawPerson = ({ user_id: id, name, minutes, in_gang: inGang }) => {
    const share = shares.find((each) => each.user_id === id);
    const part = share ? split !== 'typed' && `${share.percent}% · ${pounds(share.pence)}` : 'on their own terms';
    return (
      <Column key={id} $gap={6}>
        <TickRow
          title={name}
          detail={dotted(!inGang && 'from another gang', hoursAndMinutes(minutes), part)}
          ticked={Boolean(share)}
          onChange={(on) => change(`ticks.${id}`, on)}
        />
        {share && split === 'typed' && <Field name={`typed.${id}`} label={`Share for ${name}`} kind="money" />}
      </Column>
    );
  };
  return (
    <>
      <Choices
        label="Shared"
        options={splitsFor(values, draft).map((value) => ({ value, label: SPLITS[value] }))}
        value={split}
        onChange={choose}
      />
      {draft.people.map(drawPerson)}
      {!draft.people.length && <Small>Nobody worked on this job, or is in the gang, in those dates.</Small>}
      <Small>
        {replaced
          ? `In place of ${pounds(replaced)} for their hours there.`
          : 'Their hours there in these dates are paid by this alone.'}
      </Small>
    </>
  );
};

/** Params: `jobId`, `from`, `to`, and the `gangId` whose price it is. */
export const PriceForm = ({ route }) => {
  const { jobId, gangId } = route.params;
  const [opening] = useState(() => ({
    from: dateParam(route.params.from) ?? today(),
    to: dateParam(route.params.to) ?? today(),
  }));
  const [scope, setScope] = useState({ job_id: jobId, gang_id: gangId, ...opening });
  const query = usePriceDraft(scope);
  const { add } = usePriceActions();
  const follow = (dates) => priceScope.safeParse({ ...scope, ...dates }).success && setScope({ ...scope, ...dates });

  const draw = (draft) => {
    const before = sum(draft.earlier, (price) => price.amount_pence);
    const toRequest = (values) => ({
      job_id: jobId,
      gang_id: gangId,
      ...pick(values, ['from', 'to', 'amount_pence', 'description']),
      shares: sharesOf(values, draft).map((share) => ({ user_id: share.user_id, amount_pence: share.pence })),
    });
    const save = async (price) => {
      if (!isFor(draft, price)) throw new Error(`${NOT_LOADED} Check the shares when they have, and save again.`);
      await askIfNeeded(add(price));
      toast(`${pounds(price.amount_pence)} booked`);
    };
    return (
      <FormScreen
        title="Price"
        schema={newPrice}
        initial={{ ...opening, ticks: {}, typed: {} }}
        toRequest={toRequest}
        onSave={save}
        submitLabel="Save price"
      >
        <Card $gap={2}>
          <Strong>{siteName(draft.site_address)}</Strong>
          <Small>{dotted(draft.gang_name, describeDates(scope))}</Small>
          <Small>{before ? `${pounds(before)} booked on this job before` : 'Nothing booked on this job before'}</Small>
        </Card>
        <Field name="amount_pence" label="Price" kind="money" autoFocus />
        {!isFor(draft, scope) && <Small tone="warn">{NOT_LOADED}</Small>}
        <Shares draft={draft} />
        <Field name="description" label="What it is for (optional)" />
        <DateRangeFields toHint="The shares are paid on this day." onChange={follow} />
      </FormScreen>
    );
  };
  return (
    <EditOrCreate id query={query}>
      {draw}
    </EditOrCreate>
  );
};
