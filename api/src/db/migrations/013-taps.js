// An entry keeps its taps as records. They are made for the entries that can still change, and for recent ones, whose taps
// may yet be sent again. Every older tap is in the audit trail.
const instant = (value) => `to_char(${value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

export default `
SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE clock_entries ADD taps jsonb NOT NULL DEFAULT '[]', ADD twin_of uuid, ADD place_words text, ADD query text, ADD answer text,
  ADD missed boolean NOT NULL DEFAULT false, ADD shared boolean NOT NULL DEFAULT false, ADD night_visit boolean NOT NULL DEFAULT false;

UPDATE clock_entries e SET missed = true
WHERE 'claimed' = ANY (flags) AND EXISTS (SELECT FROM audit_events a WHERE a.entity_id = e.id AND a.action = 'claimed');

UPDATE clock_entries e SET
  taps = (
    SELECT coalesce(jsonb_agg(tap), '[]') FROM (
      SELECT jsonb_build_object('kind', 'note', 'by', clocked_by, 'at', ${instant('in_at')}, 'note', note) AS tap WHERE note IS NOT NULL
      UNION ALL SELECT jsonb_build_object('kind', 'break_ruling', 'by', clocked_by, 'at', ${instant('in_at')}, 'break_minutes', break_minutes)
      WHERE out_at IS NULL AND break_minutes > 0
      UNION ALL SELECT jsonb_build_object('kind', 'finish', 'by', clocked_by, 'at', ${instant('out_at')}, 'break_minutes', break_minutes) WHERE missed
      UNION ALL SELECT jsonb_strip_nulls(jsonb_build_object('kind', 'finish', 'by', part[1], 'at', part[2], 'break_minutes', part[3]::int,
        'fix', CASE WHEN out_lat IS NOT NULL AND part[2]::timestamptz = out_at THEN jsonb_build_array(out_lat, out_lng) END))
      FROM unnest(finish_taps) packed, string_to_array(packed, ' ') part
    ) taps
  ),
  shared = clocked_by <> user_id OR EXISTS (SELECT FROM unnest(finish_taps) packed WHERE NOT starts_with(packed, user_id::text)),
  night_visit = coalesce(
    (SELECT max(start_time) FROM job_assignments a
     WHERE a.job_id = e.job_id AND a.gang_id = e.gang_id AND a."from" <= e.work_date AND coalesce(a."to" >= e.work_date, true)),
    (SELECT start_time FROM companies WHERE id = e.company_id)
  ) >= '16:00'
WHERE status <> 'approved' OR received_at > now() - interval '30 days';

UPDATE clock_entries SET needs_look = true, flags = ARRAY(SELECT unnest(flags || '{overnight}') ORDER BY 1)
WHERE status = 'submitted' AND NOT night_visit AND date_trunc('minute', out_at AT TIME ZONE 'Europe/London') > work_date + 1;

ALTER TABLE clock_entries DROP finish_taps;

CREATE INDEX entries_shared ON clock_entries (user_id, coalesce(out_at, in_at)) WHERE shared;
CREATE INDEX entries_unfinished ON clock_entries (user_id, in_at) WHERE out_at IS NULL;
CREATE INDEX entries_in_hand ON clock_entries (company_id, user_id) WHERE status <> 'approved' AND NOT dismissed;
CREATE INDEX night_visits ON job_assignments (company_id, "to") WHERE start_time >= '16:00';
`;
