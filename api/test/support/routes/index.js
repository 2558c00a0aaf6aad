// Every route, as [who may call it, a function that makes a request it accepts]. The access and bad-input tests both work from this table.
import { clientFor } from '../client.js';
import { anEmail, emptyFirm } from '../firm.js';
import account from './account.js';
import assets from './assets.js';
import holiday from './holiday.js';
import hours from './hours.js';
import imports from './imports.js';
import jobs from './jobs.js';
import pay from './pay.js';
import phones from './phones.js';

export const SECTIONS = { account, imports, hours, pay, holiday, jobs, assets, phones };
export const ROUTE_TABLE = Object.assign({}, ...Object.values(SECTIONS));

/**
 * A firm with every kind of caller. Outside the office they have no rate and no tax details, so any that they are sent are someone else's.
 * `colleague` has both, and is in the gang on `job` with the supervisor, the worker, the workmate and the leaver.
 */
export const tableFirm = async (server) => {
  const firm = await emptyFirm(server);
  const { admin } = firm;
  await admin.patch('/company', { utr: '2234567890' });
  const callers = { admin, office: await firm.addPerson('Olive Office', 'office') };
  for (const name of ['supervisor', 'worker', 'workmate', 'leaver', 'other supervisor', 'other worker'])
    callers[name] = await firm.addPerson(name, name.endsWith('supervisor') ? 'supervisor' : 'worker', {
      hourly_rate_pence: null,
    });
  for (const caller of Object.values(callers)) caller.companyId = firm.company.id;
  callers['no company'] = Object.assign(await server.signIn(anEmail()), { companyId: null });
  callers['signed out'] = clientFor(server.url);

  // The id in the name gives away whose it is, even in a file.
  const colleague = await firm.addPerson(`Col ${firm.company.id}`, 'worker', {
    cis_status: 'registered',
    utr: '2108834503',
  });
  const addGang = (name, lead, ...members) =>
    admin.post('/gangs', { name, supervisor_id: lead.id, member_ids: members.map(({ id }) => id) });
  const gang = await addGang('Gang A', callers.supervisor, callers.worker, callers.workmate, callers.leaver, colleague);
  await addGang('Gang B', callers['other supervisor'], callers['other worker']);
  await admin.patch(`/users/${callers.leaver.id}`, { active: false });
  return {
    ...firm,
    server,
    callers,
    colleague,
    gang,
    job: await firm.addJob('Mill Lane, Leeds', gang, { agreed_value_pence: 1_000_000 }),
  };
};

/**
 * A fresh { id, query, body, file } for `caller`, with a `sender` if it needs a session of its own.
 * The worker and the leaver ask about their own records, and everyone else about the colleague's.
 */
export const requestFor = async (signature, firm, caller = firm.admin) => {
  const [, build = () => ({})] = ROUTE_TABLE[signature];
  return build({
    ...firm,
    caller,
    subject: [firm.callers.worker, firm.callers.leaver].includes(caller) ? caller : firm.colleague,
  });
};

const asForm = (fields, file) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, value);
  form.append('file', new Blob([file]), 'upload');
  return form;
};

export const send = (client, signature, { id, query, body, file }) => {
  const [method, path] = signature.split(' ');
  const search = new URLSearchParams(Object.entries(query ?? {}).filter(([, value]) => value !== undefined));
  return client.try[method.toLowerCase()](
    `${path.replace(/:\w+/, () => id)}?${search}`,
    file ? asForm(body, file) : body,
  );
};

/** The path to every value inside `value`, lists and objects included. */
export const pathsIn = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[key], ...pathsIn(value[key]).map((path) => [key, ...path])])
    : [];

export const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value);

export const replaced = (value, [key, ...rest], replacement) =>
  Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: rest.length ? replaced(value[key], rest, replacement) : replacement,
  });
