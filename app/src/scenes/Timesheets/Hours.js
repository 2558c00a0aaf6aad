import { isApprover } from '../../../../rules/roles.js';
import { useMe } from '../../queries/core';
import { Timesheets } from './Timesheets';
import { Week } from './Week';

export const Hours = (props) => (isApprover(useMe()) ? <Timesheets {...props} /> : <Week {...props} />);
