import * as z from 'zod';
import { paging } from '../../../rules/basics/fields.js';
import { APPROVERS, OFFICE } from '../../../rules/basics/roles.js';
import { gangChange, newGang } from '../../../rules/people/schemas.js';
import { route } from '../middleware/route.js';
import { addGang, changeGang, disbandGang, listGangs } from '../services/people/gangs.js';

const amend = ({ store, body: { id, ...values } }) => changeGang(store, id, values);

const CHANGING = { who: OFFICE, datedFromToday: true, movesPay: true };

export default [
  route(
    'GET /gangs',
    { who: APPROVERS, query: z.object(paging), summary: 'List gangs with their members' },
    ({ store, query }) => listGangs(store, query),
  ),
  route('POST /gangs', { ...CHANGING, body: newGang, amend, summary: 'Form a gang' }, ({ store, body }) =>
    addGang(store, body),
  ),
  route(
    'PATCH /gangs/:id',
    { ...CHANGING, body: gangChange, summary: 'Change a gang; joins and leaves date from today' },
    ({ store, params, body }) => changeGang(store, params.id, body),
  ),
  route('DELETE /gangs/:id', { ...CHANGING, summary: 'Disband a gang, keeping its past' }, ({ store, params }) =>
    disbandGang(store, params.id),
  ),
];
