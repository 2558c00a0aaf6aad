import { londonDate } from '../../../../rules/basics/time.js';
import { Detail } from '../../components/Detail';
import { useJobHistory } from '../../queries/jobs';
import { dotted, fullDate, inWords } from '../../utils/format';

const headline = ({ action, before, after }) => {
  if (['created', 'archived', 'restored'].includes(action)) return inWords(action);
  return after?.stage && `${inWords(before.stage)} to ${inWords(after.stage).toLowerCase()}`;
};

const describe = (event) =>
  dotted(`${fullDate(londonDate(event.at))}: ${headline(event)}`, event.actor_name, event.reason);

export const StageHistory = ({ job }) => (
  <Detail label="History" value={useJobHistory(job.id).rows.filter(headline).map(describe).reverse().join('\n')} />
);
