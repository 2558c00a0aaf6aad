import * as z from 'zod';
import { name, optional, paging } from '../../../rules/basics/fields.js';
import { ADMIN, EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { newPerson, personChange } from '../../../rules/people/schemas.js';
import { route } from '../middleware/route.js';
import { addPerson, amendPerson, changePerson, getPerson, listPeople } from '../services/people/people.js';

export default [
  route(
    'GET /users',
    { who: EVERYONE, query: z.object({ ...paging, search: optional(name) }), summary: 'List people' },
    ({ store, query }) => listPeople(store, query),
  ),
  route('GET /users/:id', { who: OFFICE, summary: 'A person, with their rates' }, ({ store, params }) =>
    getPerson(store, params.id),
  ),
  route(
    'POST /users',
    {
      who: ADMIN,
      body: newPerson,
      amend: ({ store, body }) => amendPerson(store, body),
      datedFromToday: true,
      movesPay: true,
      summary: 'Add a person, inviting them if they have an email',
    },
    ({ store, body }) => addPerson(store, body),
  ),
  route(
    'PATCH /users/:id',
    { who: OFFICE, body: personChange, datedFromToday: true, movesPay: true, summary: 'Change a person' },
    ({ store, params, body }) => changePerson(store, params.id, body),
  ),
];
