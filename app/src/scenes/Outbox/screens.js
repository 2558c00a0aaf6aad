import { Send } from 'lucide-react-native';
import { EVERYONE } from '../../../../rules/basics/roles.js';
import { Outbox } from './Outbox';

export default { Outbox: { component: Outbox, menu: { label: 'Outbox', Icon: Send, who: EVERYONE } } };
