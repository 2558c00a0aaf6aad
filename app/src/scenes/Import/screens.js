import { ImportJobs, ImportPeople } from './Import';

export default {
  ImportPeople: { component: ImportPeople },
  ImportJobs: { component: ImportJobs },
};
