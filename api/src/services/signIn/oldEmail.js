import { endSessionsOf } from './sessions.js';

/** For a person whose email an admin has changed or cleared. `person` is as they were. */
export const closeOldEmail = (store, person) => endSessionsOf(store, person.id);
