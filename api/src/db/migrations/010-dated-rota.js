// Dates everything that the rota depends on. For what is already stored, the dates come from the audit trail.
const instant = (value) => `to_char(${value} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
const londonDate = (value) => `(${value} AT TIME ZONE 'Europe/London')::date`;

const eventsOf = (table, entity) =>
  `audit_events a WHERE a.entity_id = ${table}.id AND a.company_id = ${table}.company_id AND a.entity = '${entity}'`;

/** A field's value just after event `a`: what the next change to it found, or else what it is now. */
const valueAfter = (field, present) => `coalesce((
  SELECT later.before -> '${field}' FROM audit_events later
  WHERE later.entity_id = a.entity_id AND later.entity = a.entity AND later.seq > a.seq AND later.before ? '${field}' ORDER BY later.seq LIMIT 1
), to_jsonb(${present}))`;

/** `states` yields seq, at and whether the spell is running after each event. */
const spellsFrom = (states) => `(
  SELECT jsonb_agg(jsonb_build_object('from', ${instant('at')}, 'to', ${instant('until')}) ORDER BY seq)
  FROM (
    SELECT *, lead(at) OVER (ORDER BY seq) AS until
    FROM (SELECT *, lag(running, 1, false) OVER (ORDER BY seq) AS was FROM (${states}) states) steps WHERE running <> was
  ) turns WHERE running
)`;

const runningSince = (condition, since) =>
  `CASE WHEN ${condition} THEN jsonb_build_array(jsonb_build_object('from', ${instant(since)}, 'to', NULL)) ELSE '[]' END`;

const CLOSED = `('completed', 'invoiced', 'lost')`;

export default `
SET CONSTRAINTS ALL IMMEDIATE;

ALTER TABLE companies ADD nation text NOT NULL DEFAULT 'england', ADD earlier_calendars jsonb NOT NULL DEFAULT '[]',
  ADD calendar_from date, ADD holiday_changes jsonb NOT NULL DEFAULT '{}';

UPDATE companies SET (earlier_calendars, calendar_from) = (
  SELECT coalesce(jsonb_agg(jsonb_build_object('from', since, 'working_days', days, 'start_time', start, 'nation', 'england') ORDER BY seq), '[]'), max(until)
  FROM (
    SELECT a.seq, ${londonDate('a.at')} AS until, lag(${londonDate('a.at')}) OVER (ORDER BY a.seq) AS since,
      coalesce(a.before -> 'working_days', ${valueAfter('working_days', 'companies.working_days')}) AS days,
      coalesce(a.before -> 'start_time', ${valueAfter('start_time', 'companies.start_time')}) AS start
    FROM audit_events a WHERE a.entity_id = companies.id AND a.entity = 'company' AND a.before ?| '{working_days,start_time}'
  ) changes
);

ALTER TABLE jobs ADD closures jsonb NOT NULL DEFAULT '[]';
UPDATE jobs SET closures = coalesce(
  ${spellsFrom(`
    SELECT a.seq, a.at, ${valueAfter('stage', 'jobs.stage')} #>> '{}' IN ${CLOSED} OR (${valueAfter('archived', 'jobs.archived')})::boolean AS running
    FROM ${eventsOf('jobs', 'job')} AND a.after ?| '{stage,archived}'`)},
  ${runningSince(`archived OR stage IN ${CLOSED}`, 'updated_at')}
);

ALTER TABLE users ADD leavings jsonb NOT NULL DEFAULT '[]';
UPDATE users SET leavings = coalesce(
  ${spellsFrom(`SELECT a.seq, a.at, NOT (a.after -> 'active')::boolean AS running FROM ${eventsOf('users', 'person')} AND a.after ? 'active'`)},
  ${runningSince('NOT active', 'left_at')}
);

ALTER TABLE gangs ADD leads jsonb, ADD disbanded_on date;
UPDATE gangs SET leads = coalesce(
  (
    SELECT jsonb_agg(jsonb_build_object('user_id', user_id, 'from', ${instant('since')}, 'to', ${instant('until')}) ORDER BY seq)
    FROM (
      SELECT a.seq, a.after -> 'supervisor_id' AS user_id, CASE WHEN a.before IS NOT NULL THEN a.at END AS since, lead(a.at) OVER (ORDER BY a.seq) AS until
      FROM ${eventsOf('gangs', 'gang')} AND a.after ? 'supervisor_id'
    ) leads
  ),
  jsonb_build_array(jsonb_build_object('user_id', supervisor_id, 'from', NULL, 'to', NULL))
);
ALTER TABLE gangs ALTER leads SET NOT NULL;

ALTER TABLE job_assignments ADD task text, ADD note text, ADD part_of_longer boolean NOT NULL DEFAULT false;

CREATE TABLE loans (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid NOT NULL,
  gang_id uuid NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL CHECK ("to" >= "from"),
  created_at timestamptz(3) NOT NULL,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id)
);
CREATE INDEX ON loans (user_id, "to");
CREATE INDEX ON loans (company_id, "to");

CREATE TABLE absences (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  user_id uuid,
  gang_id uuid CHECK ((gang_id IS NULL) <> (user_id IS NULL)),
  kind text NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL CHECK ("to" >= "from"),
  half text CHECK (half IS NULL OR "to" = "from"),
  -- Days off from before pay runs reported absences, in weeks that have been paid.
  before_runs boolean NOT NULL DEFAULT false,
  FOREIGN KEY (company_id, user_id) REFERENCES users (company_id, id),
  FOREIGN KEY (company_id, gang_id) REFERENCES gangs (company_id, id)
);
CREATE INDEX ON absences (user_id, "to");
CREATE INDEX ON absences (company_id, "to");
CREATE INDEX gang_absences_other_than_weather ON absences (company_id, "to") WHERE gang_id IS NOT NULL AND kind <> 'weather';

INSERT INTO absences (id, company_id, user_id, kind, "from", "to", before_runs)
SELECT id, company_id, user_id, 'other', date, date, EXISTS (SELECT FROM pay_runs r WHERE r.company_id = d.company_id AND r."to" >= d.date)
FROM days_off d;
DROP TABLE days_off;
`;
