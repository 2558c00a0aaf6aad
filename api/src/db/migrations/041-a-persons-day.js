const LONDON_TODAY = `(now() AT TIME ZONE 'Europe/London')::date`;

export default `
SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE users ADD started_on date, ADD working_weeks jsonb NOT NULL DEFAULT '[]';
ALTER TABLE gang_members ADD left_at timestamptz(3);
ALTER TABLE absences ADD created_at timestamptz(3);
ALTER TABLE clock_entries ADD withdrawn_at timestamptz(3), ADD news jsonb, ADD query_met boolean NOT NULL DEFAULT false;
ALTER TABLE job_assignments ALTER job_id DROP NOT NULL, ADD activity text, ADD CHECK ((job_id IS NULL) <> (activity IS NULL));

DROP INDEX night_visits, gang_absences_other_than_weather;
CREATE INDEX visits_by_gang ON job_assignments (gang_id, coalesce("to", 'infinity'));
CREATE INDEX absences_by_gang ON absences (gang_id, "to") WHERE gang_id IS NOT NULL;

UPDATE clock_entries e SET withdrawn_at = (SELECT max(at) FROM audit_events WHERE entity_id = e.id AND action = 'withdrawn')
WHERE status <> 'approved' AND checked;

-- An entry that runs towards midnight bears on the date of the next.
UPDATE clock_entries SET shared = true
WHERE in_at > now() - interval '30 days' AND out_at AT TIME ZONE 'Europe/London' >= work_date + time '22:00';

-- From today, someone who is in two gangs stays in the one that they joined first.
UPDATE gang_members SET left_on = ${LONDON_TODAY} WHERE id IN (
  SELECT id FROM (
    SELECT m.id, row_number() OVER (PARTITION BY user_id ORDER BY joined_on NULLS FIRST, g.created_at, m.id) AS turn
    FROM gang_members m JOIN gangs g ON g.id = m.gang_id WHERE left_on IS NULL
  ) present WHERE turn > 1
);

-- Overtime is left to follow the person's status wherever that gives the same answer on every date of the row.
ALTER TABLE rates ALTER overtime DROP NOT NULL, ALTER overtime DROP DEFAULT;
UPDATE rates r SET overtime = NULL FROM users u
WHERE u.id = r.user_id AND r.overtime = (u.cis_status = 'none') AND NOT EXISTS (
  SELECT FROM jsonb_array_elements(u.earlier_cis) earlier WHERE (earlier ->> 'until')::date > coalesce(r."from", '-infinity')
);

-- Days off that were given after someone left, or on top of approved hours, come back as corrections.
INSERT INTO weeks_to_review (company_id, week_start, user_id, actor_id)
SELECT DISTINCT company_id, date + 1 - extract(isodow FROM date)::int, user_id, user_id FROM pay_lines l
WHERE kind = 'absence' AND live AND (
  (SELECT leavings <> '[]' FROM users WHERE id = l.user_id)
  OR EXISTS (SELECT FROM pay_lines w WHERE (w.user_id, w.date) = (l.user_id, l.date) AND w.minutes > 0)
) ON CONFLICT DO NOTHING;
`;
