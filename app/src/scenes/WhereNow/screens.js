import { MapPinned } from 'lucide-react-native';
import { APPROVERS } from '../../../../rules/basics/roles.js';
import { WhereNow } from './WhereNow';

export default { WhereNow: { component: WhereNow, menu: { label: 'Where now', Icon: MapPinned, who: APPROVERS } } };
