import { isApprover } from '../../../../rules/basics/roles.js';
import { useMe } from '../../queries/core';
import { Week } from './PersonWeek';
import { Timesheets } from './Timesheets';

export const Hours = (props) => (isApprover(useMe()) ? <Timesheets {...props} /> : <Week {...props} />);
