import { HardHat, Shirt, Wrench } from 'lucide-react-native';
import { dotted, fullDate } from '../../utils/format';

export const CATEGORY_LOOKS = {
  tool: { label: 'Tool', Icon: Wrench },
  ppe: { label: 'PPE', Icon: HardHat },
  workwear: { label: 'Workwear', Icon: Shirt },
};

export const kindAndSize = ({ category, size }) => dotted(CATEGORY_LOOKS[category].label, size && `size ${size}`);

export const whatWasIssued = ({ qty, item_name: name }) => (qty > 1 ? `${qty} × ${name}` : name);

export const datesOf = (issue) =>
  dotted(`Issued ${fullDate(issue.issued_on)}`, issue.returned_on && `returned ${fullDate(issue.returned_on)}`);
