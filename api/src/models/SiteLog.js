import { DATEONLY, defineModel, INSTANT, TEXT, UUID } from './define.js';

export const SiteLog = defineModel('site_logs', 'site log', {
  job_id: UUID,
  author_id: UUID,
  date: DATEONLY,
  progress: TEXT,
  created_at: INSTANT,
});
