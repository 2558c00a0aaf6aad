import { LoanForm } from './LoanForm';
import { MyWeek } from './MyWeek';

export default { MyWeek: { component: MyWeek }, LoanForm: { component: LoanForm } };
