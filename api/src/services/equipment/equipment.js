import { Op } from 'sequelize';
import { byId } from '../../../../rules/basics/collections.js';
import { forbidden, invalid } from '../../../../rules/basics/refusal.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { EquipmentIssue } from '../../models/EquipmentIssue.js';
import { EquipmentItem } from '../../models/EquipmentItem.js';
import { matching } from '../../models/store.js';
import { User } from '../../models/User.js';
import { announce, WHOLE_COMPANY } from '../plumbing/live.js';

const idsOf = (rows) => rows.map((row) => row.id);

// A row reads "size 10", and only the 10 is stored.
const wordsOf = (search) => (search ?? '').split(/\s+/).filter((word) => word.toLowerCase() !== 'size');

export const listItems = async (store, query) => {
  const found = matching(wordsOf(query.search).join(' '), ['name', 'category', 'size']);
  const page = await store(EquipmentItem).page(found, query, { by: ['name'] });
  const held = byId(
    await store.sql(
      `SELECT item_id AS id, sum(qty) AS qty FROM equipment_issues
       WHERE company_id = $1 AND item_id = ANY ($2) AND returned_on IS NULL GROUP BY item_id`,
      [idsOf(page.rows)],
    ),
  );
  return page.withRows(page.rows.map((item) => ({ ...item, qty_out: held.get(item.id)?.qty ?? 0 })));
};

export const addItem = (store, values) => store(EquipmentItem).create(values);

export const changeItem = async (store, id, values) => {
  announce(store.actor.company_id, TOPIC.equipment, WHOLE_COMPANY);
  return store(EquipmentItem).update(await store(EquipmentItem).get(id, { lock: true }), { size: null, ...values });
};

export const removeItem = async (store, id) => {
  const item = await store(EquipmentItem).get(id, { lock: true });
  if (await store(EquipmentIssue).count({ item_id: id }))
    throw invalid('This item has been issued, so it stays in the catalogue.');
  await store(EquipmentItem).remove(item);
};

// Each word may be in the item, the size issued or the person's name, as in "will harness xl".
const issuesMatching = async (store, search) => {
  const idsWith = async (Model, word, columns) =>
    idsOf(await store(Model).all(matching(word, columns), { attributes: ['id'] }));
  const anywhere = async (word) => ({
    [Op.or]: [
      { item_id: await idsWith(EquipmentItem, word, ['name', 'category']) },
      { user_id: await idsWith(User, word, ['name']) },
      matching(word, ['size']),
    ],
  });
  return { [Op.and]: await Promise.all(wordsOf(search).map(anywhere)) };
};

/** Office sees everyone's. Anyone else sees their own. */
export const listIssues = async (store, query) => {
  const me = store.actor;
  const holder = query.user_id ?? (isOffice(me) ? null : me.id);
  if (!isOffice(me) && holder !== me.id) throw forbidden('You can see only what was issued to you.');
  const filters = [
    holder ? { user_id: holder } : {},
    { returned_on: query.returned ? { [Op.ne]: null } : null },
    query.search ? await issuesMatching(store, query.search) : {},
  ];
  const page = await store(EquipmentIssue).page({ [Op.and]: filters }, query, {
    by: [query.returned ? 'returned_on' : 'issued_on'],
    descending: true,
  });
  const items = byId(await store(EquipmentItem).all({ id: page.rows.map((issue) => issue.item_id) }));
  const people = byId(await store(User).all({ id: page.rows.map((issue) => issue.user_id) }));
  return page.withRows(
    page.rows.map((issue) => {
      const [item, person] = [items.get(issue.item_id), people.get(issue.user_id)];
      return {
        ...issue,
        item_name: item.name,
        category: item.category,
        user_name: person.name,
        user_active: person.active,
      };
    }),
  );
};

const tellHolder = (store, issue) => announce(store.actor.company_id, TOPIC.equipment, [issue.user_id]);

export const issueItem = async (store, values) => {
  const item = await store(EquipmentItem).get(values.item_id, { lock: true });
  const person = await store(User).get(values.user_id);
  if (!person.active) throw invalid(`${person.name} has left.`, 'user_id');
  tellHolder(store, values);
  return store(EquipmentIssue).create({ ...values, size: values.size ?? item.size });
};

// Held, so that the second of two simultaneous returns sees the first.
const takeIssue = async (store, id) => {
  const issue = await store(EquipmentIssue).get(id, { lock: true });
  tellHolder(store, issue);
  return issue;
};

export const returnIssue = async (store, id, { returned_on: date }) => {
  const issue = await takeIssue(store, id);
  if (issue.returned_on) throw invalid('This has already been returned.');
  if (date < issue.issued_on) throw invalid('It cannot be returned before the day it was issued.', 'returned_on');
  return store(EquipmentIssue).update(issue, { returned_on: date }, { action: 'returned' });
};

export const undoReturn = async (store, id) =>
  store(EquipmentIssue).update(await takeIssue(store, id), { returned_on: null }, { action: 'return_undone' });

export const removeIssue = async (store, id) => store(EquipmentIssue).remove(await takeIssue(store, id));
