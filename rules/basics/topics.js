/** What live updates can say has changed. The server announces these, and each of the app's reads names those it needs. */
export const TOPIC = {
  seenPlans: 'seen_plans',
  absences: 'absences',
  assignments: 'assignments',
  cis: 'cis',
  company: 'company',
  costs: 'costs',
  entries: 'entries',
  equipment: 'equipment',
  gangs: 'gangs',
  holiday: 'holiday',
  jobs: 'jobs',
  maintenance: 'maintenance',
  notices: 'notices',
  pay: 'pay',
  payRuns: 'pay_runs',
  people: 'people',
  quotes: 'quotes',
  siteLogs: 'site_logs',
  vehicles: 'vehicles',
};

/** Everything that bears on who is due where. */
export const ROTA_TOPICS = [TOPIC.absences, TOPIC.assignments, TOPIC.company, TOPIC.gangs, TOPIC.jobs, TOPIC.people];
