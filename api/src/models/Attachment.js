import { defineModel, INSTANT, INTEGER, TEXT, UUID } from './define.js';

export const Attachment = defineModel('attachments', 'attachment', {
  site_log_id: UUID,
  vehicle_id: UUID,
  uploader_id: UUID,
  type: TEXT,
  object_key: TEXT,
  content_type: TEXT,
  size_bytes: INTEGER,
  signer_name: TEXT,
  duration_s: INTEGER,
  created_at: INSTANT,
});
