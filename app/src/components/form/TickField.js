import { TickRow } from '../TickRow';
import { useBinding } from './context';

const describe = (ticked) => (ticked ? 'yes' : 'no');

export const TickField = ({ name, label, hint }) => {
  const { value, error, change } = useBinding(name, label, null, describe);
  return <TickRow title={label} detail={error ?? hint} ticked={value} onChange={change} />;
};
