import { isApprover } from '../../../../rules/basics/roles.js';
import { useMe } from '../../queries/core';
import { Timesheets } from './Timesheets';
import { Week } from './PersonWeek';

export const Hours = (props) => (isApprover(useMe()) ? <Timesheets {...props} /> : <Week {...props} />);
