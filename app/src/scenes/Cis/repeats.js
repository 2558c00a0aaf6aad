import { pounds } from '../../../../rules/basics/money.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { ask } from '../../components/prompts';
import { fetchPaymentsAround } from '../../queries/cis';
import { fullDate } from '../../utils/format';

const SAME = ['user_id', 'paid_on', 'gross_pence'];

export const isRepeatOf = (one, other) => SAME.every((field) => one[field] === other[field]);

/** Asks before recording any of `payments`, all of one date, that is there already. `exceptIds` are those being replaced. */
export const checkNotRepeated = async (payments, exceptIds = []) => {
  const repeats = (await fetchPaymentsAround(payments[0].paid_on)).filter(
    (other) =>
      !other.void_reason &&
      !exceptIds.includes(other.id) &&
      // The server records a run once, so its own payments are a save whose reply was lost.
      !(other.pay_run_id && other.pay_run_id === payments[0].pay_run_id) &&
      payments.some((payment) => isRepeatOf(payment, other)),
  );
  const message = repeats
    .map(
      (other) => `${other.name} already has a payment of ${pounds(other.gross_pence)} on ${fullDate(other.paid_on)}.`,
    )
    .join('\n');
  if (repeats.length && !(await ask({ title: 'Record it twice?', message, yes: 'Yes, they were paid twice' })))
    throw invalid('Nothing was recorded. Take out what is there already.');
};
