import { Screen } from '../../components/Screen';

export const Clock = () => <Screen title="Clock" />;
