import { forbidden } from '../../../rules/basics/refusal.js';
import { ADMIN, isAdmin, OFFICE } from '../../../rules/basics/roles.js';
import { companyChange, newCompany } from '../../../rules/company/schemas.js';
import { route } from '../middleware/route.js';
import { changeCompany, createCompany, getCompany, setUpProgress } from '../services/company/companies.js';
import { changePerson } from '../services/people/people.js';

const amend = async ({ me, store, body, earlier }) => {
  if (me?.company_id !== earlier.id || !isAdmin(me)) throw forbidden();
  if (body.owner_name) await changePerson(store, me.id, { name: body.owner_name });
  return changeCompany(store, { name: body.name, utr: body.utr ?? null });
};

export default [
  route(
    'POST /companies',
    { who: 'signed-in', body: newCompany, amend, summary: 'Create a company and become its admin' },
    ({ session, body }) => createCompany(session, body),
  ),
  route('GET /company', { who: OFFICE, summary: 'The company’s details' }, ({ store }) => getCompany(store)),
  route(
    'PATCH /company',
    { who: ADMIN, body: companyChange, datedFromToday: true, movesPay: true, summary: 'Change the company’s details' },
    ({ store, body }) => changeCompany(store, body),
  ),
  route('GET /company/set-up', { who: OFFICE, summary: 'Which set-up steps are done' }, ({ store }) =>
    setUpProgress(store),
  ),
];
