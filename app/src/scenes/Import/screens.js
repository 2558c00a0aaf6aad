import { Import } from './Import';

export default {
  ImportPeople: { component: () => <Import kind="people" /> },
  ImportJobs: { component: () => <Import kind="jobs" /> },
};
