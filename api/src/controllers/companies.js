import { ADMIN, OFFICE } from '../../../rules/basics/roles.js';
import { companyChange, newCompany } from '../../../rules/company/schemas.js';
import { route } from '../middleware/route.js';
import { changeCompany, createCompany, getCompany, setUpProgress } from '../services/company/companies.js';

export default [
  route(
    'POST /companies',
    { who: 'signed-in', body: newCompany, summary: 'Create a company and become its admin' },
    ({ session, body }) => createCompany(session, body),
  ),
  route('GET /company', { who: OFFICE, summary: 'The company’s details' }, ({ store }) => getCompany(store)),
  route(
    'PATCH /company',
    { who: ADMIN, body: companyChange, summary: 'Change the company’s details' },
    ({ store, body }) => changeCompany(store, body),
  ),
  route('GET /company/set-up', { who: OFFICE, summary: 'Which set-up steps are done' }, ({ store }) =>
    setUpProgress(store),
  ),
];
