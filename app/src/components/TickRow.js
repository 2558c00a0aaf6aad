import { Circle, CircleDot, Square, SquareCheckBig } from 'lucide-react-native';
import { colours } from '../utils/theme';
import { ListRow } from './ListRow';

const MARKS = { checkbox: [Square, SquareCheckBig], radio: [Circle, CircleDot] };

export const TickRow = ({ ticked, onChange, role = 'checkbox', ...row }) => {
  const Mark = MARKS[role][Number(Boolean(ticked))];
  return (
    <ListRow
      role={role}
      aria-checked={Boolean(ticked)}
      onPress={() => onChange(!ticked)}
      end={<Mark size={28} color={colours.good} />}
      {...row}
    />
  );
};
