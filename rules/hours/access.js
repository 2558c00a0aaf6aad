import { isOffice } from '../basics/roles.js';

/** Whose entries someone may see: everyone's, or their own and those worked in the gangs that they lead. */
export const entryScopeOf = (actor) => ({
  everyone: isOffice(actor),
  user_id: actor.id,
  gang_ids: actor.role === 'supervisor' ? actor.led_gang_ids : [],
});

export const maySee = (actor, entry) => {
  const scope = entryScopeOf(actor);
  return scope.everyone || entry.user_id === scope.user_id || scope.gang_ids.includes(entry.gang_id);
};
