import { placeOf } from '../../../../rules/hours/shifts.js';
import { Button } from '../../components/Button';
import { openDirections } from '../../services/device/directions';

export const DirectionsButton = ({ stop, label = 'Directions', ...props }) => (
  <Button
    grow
    look="secondary"
    label={label}
    aria-label={`Directions to ${placeOf(stop)}`}
    onPress={() => openDirections(stop)}
    {...props}
  />
);
