import { HardHat } from 'lucide-react-native';
import { APPROVERS } from '../../../../rules/basics/roles.js';
import { FinishForm } from './FinishForm';
import { GangClock } from './GangClock';
import { MissedShift } from './MissedShift';
import { OverrideForm } from './OverrideForm';

export default {
  GangClock: { component: GangClock, menu: { label: 'Clock my gang', Icon: HardHat, who: APPROVERS } },
  FinishForm: { component: FinishForm },
  MissedShift: { component: MissedShift },
  OverrideForm: { component: OverrideForm },
};
