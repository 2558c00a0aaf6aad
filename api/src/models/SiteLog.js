import { DATEONLY, defineModel, INSTANT, INTEGER, TEXT, UUID } from './define.js';

export const SiteLog = defineModel('site_logs', 'site log', {
  job_id: UUID,
  author_id: UUID,
  date: DATEONLY,
  progress: TEXT,
  file_count: INTEGER,
  created_at: INSTANT,
});
