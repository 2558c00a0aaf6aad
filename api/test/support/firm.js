import { randomUUID } from 'node:crypto';

export const anEmail = (name = 'someone') =>
  `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;

/** A company with only its admin. `server` is from `startApi` or `spawnServer`. */
export const emptyFirm = async (server) => {
  const admin = await server.signIn(anEmail('owner'));
  const company = await admin.post('/companies', { name: 'Northgate Scaffolding', owner_name: 'Alex Owner' });
  admin.id = (await admin.get('/me')).id;
  const addPerson = async (name, role, more) => {
    const email = anEmail(role);
    await admin.post('/users', { name, role, email, hourly_rate_pence: 2000, ...more });
    return server.signIn(email);
  };
  const addJob = async (site, gang, more) => {
    const job = await admin.post('/jobs', { client_name: 'Harbour Homes', site_address: site, ...more });
    if (gang) await admin.post(`/jobs/${job.id}/assignments`, { gang_id: gang.id, from: '2020-01-01' });
    return job;
  };
  return { admin, company, addPerson, addJob };
};

/** One of each role, all at £20 an hour, and a gang of the supervisor and the worker that is assigned to one job. */
export const smallFirm = async (server) => {
  const firm = await emptyFirm(server);
  const office = await firm.addPerson('Olive Office', 'office');
  const supervisor = await firm.addPerson('Sue Lead', 'supervisor');
  const worker = await firm.addPerson('Will Work', 'worker');
  const gang = await firm.admin.post('/gangs', {
    name: 'Gang A',
    supervisor_id: supervisor.id,
    member_ids: [worker.id],
  });
  return { ...firm, office, supervisor, worker, gang, job: await firm.addJob('Mill Lane, Leeds', gang) };
};

/** A firm with one `gang`: its supervisor, a worker, and a `mate` who has no phone. */
export const firmWithGangOfThree = async (server) => {
  const firm = await emptyFirm(server);
  const supervisor = await firm.addPerson('Sue Lead', 'supervisor');
  const worker = await firm.addPerson('Will Work', 'worker');
  const mate = await firm.admin.post('/users', { name: 'No Phone', role: 'worker', hourly_rate_pence: 1800 });
  const gang = await firm.admin.post('/gangs', {
    name: 'Gang A',
    supervisor_id: supervisor.id,
    member_ids: [worker.id, mate.id],
  });
  return { firm: { ...firm, supervisor, worker }, mate, gang };
};

export const clockIn = (who, job, inAt, more) =>
  who.post('/clock-entries', { id: randomUUID(), job_id: job.id, in_at: inAt, ...more });

export const workShift = async (who, job, inAt, outAt, more) =>
  who.post(`/clock-entries/${(await clockIn(who, job, inAt, more)).id}/clock-out`, { out_at: outAt });

export const approve = (who, entry) => who.post(`/clock-entries/${entry.id}/approve`, { version: entry.version });

/** Makes the people and gangs so far date from 2020, so that they are due on the days that tests use. Needs `startApi`. */
export const backdate = async (server, firm) => {
  for (const table of ['users', 'gangs'])
    await server.sql(`UPDATE ${table} SET created_at = '2020-01-01' WHERE company_id = $1`, [firm.company.id]);
  return firm;
};
