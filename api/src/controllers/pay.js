import * as z from 'zod';
import { ADMIN, OFFICE } from '../../../rules/basics/roles.js';
import {
  bankHolidayChange,
  minimumWages,
  newExtra,
  newExtras,
  newPrice,
  newSub,
  payRulesChange,
  priceScope,
  termsChange,
} from '../../../rules/pay/schemas.js';
import { route } from '../middleware/route.js';
import { amendBankHoliday, listBankHolidays, setBankHoliday } from '../services/company/bankHolidays.js';
import { addExtra, addExtras, removeExtra, replaceExtras } from '../services/payroll/extras.js';
import { cancelPayRules, listPayRules, setMinimumWages, setPayRules } from '../services/payroll/payRules.js';
import { addPrice, amendPrice, draftPrice, removePrice } from '../services/payroll/prices.js';
import { addSub, amendSub, removeSub } from '../services/payroll/subs.js';
import { changeTerms } from '../services/people/people.js';

const year = z.object({ year: z.coerce.number().int().min(2000).max(2099) });

const amend = ({ store, body, earlier }) => replaceExtras(store, [earlier].flat(), body);

const amendHoliday = ({ store, body, earlier }) => amendBankHoliday(store, earlier, body);

const TERMS = { who: ADMIN, datedFromToday: true, movesPay: true };

export default [
  route('GET /pay-rules', { who: OFFICE, summary: 'The firm’s pay rules, oldest first' }, ({ store }) =>
    listPayRules(store),
  ),
  route(
    'PUT /pay-rules',
    { ...TERMS, body: payRulesChange, summary: 'Set the pay rules from a Monday' },
    ({ store, body }) => setPayRules(store, body),
  ),
  route('DELETE /pay-rules/:id', { ...TERMS, summary: 'Cancel the pay rules from one Monday' }, ({ store, params }) =>
    cancelPayRules(store, params.id),
  ),
  route(
    'PUT /users/:id/terms',
    { ...TERMS, body: termsChange, summary: 'Replace a person’s dated terms' },
    ({ store, params, body }) => changeTerms(store, params.id, body),
  ),
  route('GET /bank-holidays', { who: OFFICE, query: year, summary: 'A year’s bank holidays' }, ({ store, query }) =>
    listBankHolidays(store, query.year),
  ),
  route(
    'PUT /bank-holidays',
    {
      who: ADMIN,
      body: bankHolidayChange,
      amend: amendHoliday,
      movesPay: true,
      summary: 'Add a bank holiday, or remove one',
    },
    ({ store, body }) => setBankHoliday(store, body),
  ),
  route(
    'POST /extras',
    { who: OFFICE, body: newExtra, amend, movesPay: true, summary: 'Add an extra for a person' },
    ({ store, body, query }) => addExtra(store, body, query),
  ),
  route(
    'POST /extras/several',
    { who: OFFICE, body: newExtras, amend, movesPay: true, summary: 'Add the same extra for several people' },
    ({ store, body, query }) => addExtras(store, body, query),
  ),
  route('DELETE /extras/:id', { who: OFFICE, movesPay: true, summary: 'Remove an extra' }, ({ store, params }) =>
    removeExtra(store, params.id),
  ),
  route(
    'GET /prices/draft',
    { who: OFFICE, query: priceScope, summary: 'The people, hours and earlier prices for a new price' },
    ({ store, query }) => draftPrice(store, query),
  ),
  route(
    'POST /prices',
    {
      who: OFFICE,
      body: newPrice,
      amend: ({ store, body }) => amendPrice(store, body),
      movesPay: true,
      summary: 'Add a price, shared among people',
    },
    ({ store, body, query }) => addPrice(store, body, query),
  ),
  route('DELETE /prices/:id', { who: OFFICE, movesPay: true, summary: 'Remove a price' }, ({ store, params }) =>
    removePrice(store, params.id),
  ),
  route(
    'POST /subs',
    {
      who: OFFICE,
      body: newSub,
      amend: ({ store, body }) => amendSub(store, body),
      movesPay: true,
      summary: 'Record money already handed over',
    },
    ({ store, body, query }) => addSub(store, body, query),
  ),
  route(
    'DELETE /subs/:id',
    { who: OFFICE, movesPay: true, summary: 'Remove a sub that no run has taken' },
    ({ store, params }) => removeSub(store, params.id),
  ),
  route(
    'PUT /minimum-wages',
    { who: ADMIN, body: minimumWages, summary: 'Give a year’s minimum wage rates' },
    ({ store, body }) => setMinimumWages(store, body),
  ),
];
