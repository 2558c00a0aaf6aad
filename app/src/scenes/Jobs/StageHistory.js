import { pounds } from '../../../../rules/basics/money.js';
import { londonDate } from '../../../../rules/basics/time.js';
import { Detail } from '../../components/Detail';
import { useJobHistory } from '../../queries/jobs';
import { dotted, fullDate, inWords } from '../../utils/format';

const stageChange = ({ before, after }) =>
  after?.stage && `${inWords(before.stage)} to ${inWords(after.stage).toLowerCase()}`;

const valueChange = ({ before, after }) => {
  if (after?.agreed_value_pence === undefined) return null;
  const [was, now] = [before.agreed_value_pence, after.agreed_value_pence];
  if (now === null) return 'Agreed value removed';
  return was === null ? `Agreed value set to ${pounds(now)}` : `Agreed value ${pounds(was)} to ${pounds(now)}`;
};

const headline = (event) =>
  ['created', 'archived', 'restored'].includes(event.action)
    ? inWords(event.action)
    : dotted(stageChange(event), valueChange(event));

const describe = (event) =>
  dotted(`${fullDate(londonDate(event.at))}: ${headline(event)}`, event.actor_name, event.reason);

export const StageHistory = ({ job }) => (
  <Detail label="History" value={useJobHistory(job.id).rows.filter(headline).map(describe).reverse().join('\n')} />
);
