import { Op } from 'sequelize';
import { forbidden } from '../../../../rules/basics/refusal.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { TOPIC } from '../../../../rules/basics/topics.js';
import { HolidayAdjustment } from '../../models/HolidayAdjustment.js';
import { User } from '../../models/User.js';
import { announce } from '../plumbing/live.js';
import { withSupervisors } from '../rota/reach.js';
import { getHolidayYear } from './years.js';

const beforeMovingBalance = async (store, userId, days) => {
  await store(User).get(userId);
  if (userId === store.actor.id && days > 0 && !isAdmin(store.actor))
    throw forbidden('That adds to your own holiday. Only an admin can do it.');
  announce(store.actor.company_id, TOPIC.holiday, await withSupervisors(store, [userId]));
};

export const addAdjustment = async (store, values) => {
  await beforeMovingBalance(store, values.user_id, values.days);
  return store(HolidayAdjustment).create({ imported: false, ...values });
};

export const removeAdjustment = async (store, id) => {
  const adjustment = await store(HolidayAdjustment).get(id, { lock: true });
  await beforeMovingBalance(store, adjustment.user_id, -adjustment.days);
  await store(HolidayAdjustment).remove(adjustment);
};

export const amendAdjustment = async (store, values) => {
  await removeAdjustment(store, values.id);
  return addAdjustment(store, values);
};

/** What imports have said was already taken in the present year. */
export const importedAdjustments = async (store, where) => {
  const { from, to } = await getHolidayYear(store);
  return store(HolidayAdjustment).all({ ...where, imported: true, date: { [Op.between]: [from, to] } });
};

/** It replaces an earlier import's figure, so that importing a sheet again takes nothing twice. */
export const setDaysAlreadyTaken = async (store, userId, days) => {
  for (const { id } of await importedAdjustments(store, { user_id: userId })) await removeAdjustment(store, id);
  const adjustment = { user_id: userId, date: today(), days: -days, reason: 'Taken before Putlog', imported: true };
  if (days) await addAdjustment(store, adjustment);
};
