import { TickRow } from '../TickRow';
import { useBinding } from './context';

export const TickField = ({ name, label, hint }) => {
  const { value, error, change } = useBinding(name, label);
  return <TickRow title={label} detail={error ?? hint} ticked={value} onChange={change} />;
};
