import { useState } from 'react';
import { byId, sum } from '../../../../rules/basics/collections.js';
import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { today } from '../../../../rules/basics/time.js';
import { deductionFor } from '../../../../rules/cis/cis.js';
import { statusForPayment } from '../../../../rules/cis/rates.js';
import { stillToRecord } from '../../../../rules/payroll/toPay.js';
import { runCisPayments } from '../../../../rules/payroll/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Across, Card, Grow } from '../../components/Layout';
import { Small, Strong } from '../../components/Type';
import { usePayRun, useRecordCisOfRun } from '../../queries/payroll';
import { usePeople } from '../../queries/workforce';
import { dotted } from '../../utils/format';
import { Figures } from '../Cis/Figures';
import { checkNotRepeated } from '../Cis/repeats';

const figuresOf = (person, { gross_pence: gross, materials_pence: materials }) => {
  const amounts = { gross_pence: gross ?? 0, materials_pence: materials ?? 0 };
  return {
    ...amounts,
    ...deductionFor(person, { ...amounts, materials_pence: Math.min(amounts.materials_pence, amounts.gross_pence) }),
  };
};

const Payment = ({ person, index, figures, subs }) => (
  <Card role="group" aria-label={person.name} $gap={8}>
    <Strong>{person.name}</Strong>
    <Across $top>
      <Grow>
        <Field name={`rows.${index}.gross_pence`} label="Gross" kind="money" />
      </Grow>
      <Grow>
        <Field name={`rows.${index}.materials_pence`} label="Materials" kind="money" />
      </Grow>
    </Across>
    <Small tone="text">
      {figures.gross_pence
        ? dotted(
            `Deduction at ${figures.rate_pct}% ${pounds(figures.deduction_pence)}`,
            `net ${pounds(figures.net_pence)}`,
            subs > 0 && `${pounds(figures.net_pence - subs)} left to pay after subs`,
          )
        : 'They stay to record.'}
    </Small>
    {!person.utr && <Small tone="warn">No UTR in Workforce</Small>}
  </Card>
);

const RunCis = ({ run, people }) => {
  const record = useRecordCisOfRun(run.id);
  const [rows] = useState(() => stillToRecord(run.rows, run.cis_payments));
  const payeeOf = (row, paidOn) => {
    const person = people.get(row.user_id);
    return { ...person, cis_status: statusForPayment(person, paidOn) ?? row.cis_status };
  };
  const toRequest = (values) => {
    const index = values.rows.findIndex((row) => row.materials_pence > (row.gross_pence ?? 0));
    if (index >= 0) throw invalid('Materials cannot be more than the gross.', `rows.${index}.materials_pence`);
    return { ...values, rows: values.rows.map((row) => ({ ...row, gross_pence: row.gross_pence ?? 0 })) };
  };

  return (
    <FormScreen
      title="CIS payments"
      schema={runCisPayments}
      initial={{
        paid_on: today(),
        rows: rows.map((row) => ({ user_id: row.user_id, gross_pence: Math.max(0, row.pay_pence) })),
      }}
      toRequest={toRequest}
      onSave={(values) =>
        checkNotRepeated(values.rows.map((row) => ({ ...row, paid_on: values.paid_on, pay_run_id: run.id }))).then(() =>
          record(values),
        )
      }
    >
      {({ values }) => {
        const figures = rows.map((row, index) => figuresOf(payeeOf(row, values.paid_on), values.rows[index]));
        const total = (field) => [field, sum(figures, (each) => each[field])];
        return (
          <>
            <Field name="paid_on" label="Paid on" kind="date" />
            <Card role="group" aria-label="Total">
              <Figures
                of={Object.fromEntries(['gross_pence', 'materials_pence', 'deduction_pence', 'net_pence'].map(total))}
              />
            </Card>
            {rows.map((row, index) => (
              <Payment
                key={row.user_id}
                person={people.get(row.user_id)}
                index={index}
                subs={row.subs_pence}
                figures={figures[index]}
              />
            ))}
          </>
        );
      }}
    </FormScreen>
  );
};

/** A run's subcontractor pay as CIS payments. Each amount can be changed first. */
export const RunCisForm = ({ route }) => {
  const people = usePeople();
  const query = usePayRun(route.params.id);
  const hasEveryone = Boolean(people.data) && !people.hasNextPage;
  return (
    <EditOrCreate id query={hasEveryone ? query : { error: people.error, refetch: people.refetch }}>
      {(run) => <RunCis run={run} people={byId(people.rows)} />}
    </EditOrCreate>
  );
};
