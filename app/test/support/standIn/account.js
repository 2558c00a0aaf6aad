import { randomUUID } from 'node:crypto';
import { invalid } from '../../../../rules/basics/refusal.js';

export const accountRoutes = (data) => {
  const add = (table, values) => table[table.push({ id: randomUUID(), ...values }) - 1];
  const addUser = (companyId, values) =>
    add(data.users, { company_id: companyId, active: true, led_gang_ids: [], ...values });
  const describe = ({ email, user }) =>
    user
      ? { ...user, company: data.companies.find((company) => company.id === user.company_id) }
      : { id: null, company_id: null, email };

  return {
    'POST /auth/code': () => ({ sent: true }),
    'POST /auth/verify': ({ body }) => {
      if (body.code !== data.code) throw invalid('That code is not right. Check the newest email.', 'code');
      const [token, session] = [
        randomUUID(),
        { email: body.email, user: data.users.find((user) => user.email === body.email) },
      ];
      data.sessions.set(token, session);
      return { token, user: describe(session) };
    },
    'POST /auth/sign-out': ({ session }) =>
      data.sessions.forEach((each, token) => each === session && data.sessions.delete(token)),
    'GET /me': ({ session }) => describe(session),
    'GET /changes': () => ({ cursor: randomUUID(), everything: true, topics: [] }),
    'POST /companies': ({ session, body }) => {
      const company = add(data.companies, {
        name: body.name,
        working_days: [1, 2, 3, 4, 5],
        start_time: '07:30',
        activities_enabled: false,
      });
      session.user = addUser(company.id, { name: body.owner_name, email: session.email, role: 'admin' });
      return company;
    },
    'POST /users': ({ me, body }) => addUser(me.company_id, body),
    'POST /gangs': ({ body }) => {
      const gang = add(data.gangs, { ...body, colour: data.gangs.length });
      data.users.find((user) => user.id === body.supervisor_id).led_gang_ids.push(gang.id);
      return gang;
    },
    'POST /jobs': ({ body }) => add(data.jobs, { ref: `J-${String(data.jobs.length + 1).padStart(4, '0')}`, ...body }),
    'POST /jobs/:id/assignments': ({ id, body }) =>
      add(data.assignments, {
        job_id: id,
        to: null,
        start_time: null,
        stop_order: data.assignments.length + 1,
        ...body,
      }),
  };
};
