import { EveryonesHoliday } from './EveryonesHoliday';
import { Holiday } from './Holiday';
import { HolidayAdjustmentForm } from './HolidayAdjustmentForm';
import { HolidayRequestForm } from './HolidayRequestForm';
import { HolidayRequests } from './HolidayRequests';
import { HolidayYearForm } from './HolidayYearForm';

export default {
  Holiday: { component: Holiday },
  HolidayRequestForm: { component: HolidayRequestForm },
  HolidayRequests: { component: HolidayRequests },
  HolidayAdjustmentForm: { component: HolidayAdjustmentForm },
  HolidayYearForm: { component: HolidayYearForm },
  EveryonesHoliday: { component: EveryonesHoliday },
};
