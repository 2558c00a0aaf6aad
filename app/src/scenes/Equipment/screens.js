import { HardHat, Wrench } from 'lucide-react-native';
import { EVERYONE, OFFICE } from '../../../../rules/basics/roles.js';
import { Equipment } from './Equipment';
import { IssuedToMe } from './IssuedToMe';
import { IssueForm } from './IssueForm';
import { ItemForm } from './ItemForm';

export default {
  Equipment: { component: Equipment, menu: { label: 'Equipment', Icon: Wrench, who: OFFICE } },
  IssuedToMe: { component: IssuedToMe, menu: { label: 'Issued to me', Icon: HardHat, who: EVERYONE } },
  IssueForm: { component: IssueForm },
  ItemForm: { component: ItemForm },
};
