import { Screen } from '../../components/Screen';

export const Hours = () => <Screen title="Hours" />;
