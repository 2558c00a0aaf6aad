import * as z from 'zod';
import { id, name, optional, paging, yesOrNo } from '../../../rules/basics/fields.js';
import { EVERYONE, OFFICE } from '../../../rules/basics/roles.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { issueReturn, itemChange, newIssue, newItem } from '../../../rules/equipment/schemas.js';
import { route } from '../middleware/route.js';
import {
  addItem,
  changeItem,
  issueItem,
  listIssues,
  listItems,
  removeIssue,
  removeItem,
  returnIssue,
  undoReturn,
} from '../services/equipment/equipment.js';

const itemFilters = z.object({ ...paging, search: optional(name) });
const issueFilters = itemFilters.extend({ user_id: optional(id), returned: yesOrNo.default(false) });

const WRITE = { who: OFFICE, changes: [TOPIC.equipment] };

const amendItem = ({ store, body }) => changeItem(store, body.id, body);

const amendIssue = ({ store, body }) => removeIssue(store, body.id).then(() => issueItem(store, body));

const amendReturn = ({ store, params, body }) =>
  undoReturn(store, params.id).then(() => returnIssue(store, params.id, body));

export default [
  route('GET /equipment/items', { who: OFFICE, query: itemFilters, summary: 'The catalogue' }, ({ store, query }) =>
    listItems(store, query),
  ),
  route(
    'POST /equipment/items',
    { ...WRITE, body: newItem, amend: amendItem, summary: 'Add an item' },
    ({ store, body }) => addItem(store, body),
  ),
  route(
    'PUT /equipment/items/:id',
    { ...WRITE, body: itemChange, summary: 'Change an item' },
    ({ store, params, body }) => changeItem(store, params.id, body),
  ),
  route(
    'DELETE /equipment/items/:id',
    { ...WRITE, summary: 'Remove an item that was never issued' },
    ({ store, params }) => removeItem(store, params.id),
  ),
  route(
    'GET /equipment/issues',
    { who: EVERYONE, query: issueFilters, summary: 'What is out, or what was returned' },
    ({ store, query }) => listIssues(store, query),
  ),
  route(
    'POST /equipment/issues',
    { ...WRITE, body: newIssue, amend: amendIssue, summary: 'Issue an item to a person' },
    ({ store, body }) => issueItem(store, body),
  ),
  route(
    'POST /equipment/issues/:id/return',
    { ...WRITE, body: issueReturn, amend: amendReturn, summary: 'Record a return' },
    ({ store, params, body }) => returnIssue(store, params.id, body),
  ),
  route(
    'DELETE /equipment/issues/:id/return',
    { ...WRITE, summary: 'Undo a return recorded by mistake' },
    ({ store, params }) => undoReturn(store, params.id),
  ),
  route('DELETE /equipment/issues/:id', { ...WRITE, summary: 'Remove an issue made by mistake' }, ({ store, params }) =>
    removeIssue(store, params.id),
  ),
];
