import { Phone } from 'lucide-react-native';
import { Linking } from 'react-native';
import { firstName } from '../utils/format';
import { Button } from './Button';

/** Nothing is drawn for someone with no number. */
export const CallButton = ({ person: { name, phone }, ...props }) =>
  Boolean(phone) && (
    <Button
      look="secondary"
      Icon={Phone}
      label={`Call ${firstName(name)}`}
      onPress={() => Linking.openURL(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`)}
      {...props}
    />
  );
