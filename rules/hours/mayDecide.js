// Who may do what to an entry. Screens ask `may`, so they offer exactly what the server accepts.
import { forbidden, invalid, refusalOf, stale } from '../basics/refusal.js';
import { inChargeOf, isAdmin, isOffice } from '../basics/roles.js';
import { DAY, toMs } from '../basics/time.js';
import { needsCorrecting } from './shifts.js';

export const isCorrection = (actor, entry) => entry.user_id === actor.id && entry.status === 'rejected';

const checkApprover = (actor, entry) => {
  if (entry.user_id === actor.id && !isAdmin(actor)) throw forbidden('Someone else has to check your own hours.');
  if (!inChargeOf(actor, entry.gang_id)) throw forbidden('Only the gang’s supervisor or the office can do that.');
};

const checkVersion = (entry, version) => {
  if (entry.version !== version) throw stale('This entry has changed since you opened it. Check it again.');
};

const checkStatus = (entry, ...statuses) => {
  if (statuses.includes(entry.status)) return;
  throw invalid(entry.status === 'open' ? 'This entry has no finish yet.' : `This entry is already ${entry.status}.`);
};

export const checkPayable = (entry, now) => {
  if (toMs(entry.out_at) > toMs(now))
    throw invalid('These hours cannot be approved yet, as their finish is still to come.', 'out_at');
  if (toMs(entry.out_at) - toMs(entry.in_at) > DAY)
    throw invalid(
      'Hours cannot be approved while they are over 24 hours long. Check the finish and its date.',
      'out_at',
    );
};

export const checkUnlocked = (actor) => {
  if (!isAdmin(actor)) throw forbidden('These hours are approved, so only an admin can change them.');
};

const checkRulingOnDay = (actor, entry, version) => {
  checkApprover(actor, entry);
  checkVersion(entry, version);
  checkStatus(entry, 'submitted', 'approved');
  if (entry.status === 'approved') checkUnlocked(actor);
};

export const CHECKS = {
  approve: (actor, entry, version, now) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkStatus(entry, 'submitted');
    if (entry.flags.includes('unassigned') && !isOffice(actor))
      throw forbidden('Only the office can approve hours on a job that was not assigned.');
    if (entry.flags.includes('withdrawn') && !isAdmin(actor))
      throw forbidden('An admin withdrew these hours, so only an admin can approve them.');
    checkPayable(entry, now);
  },
  reject: (actor, entry, version) => {
    checkApprover(actor, entry);
    checkVersion(entry, version);
    checkStatus(entry, 'submitted', 'open');
  },
  withdraw: (actor, entry, version) => {
    checkUnlocked(actor);
    checkVersion(entry, version);
    if (entry.status !== 'approved') throw invalid('Only approved hours can be withdrawn.');
  },
  edit: (actor, entry, version) => {
    if (!isCorrection(actor, entry)) checkApprover(actor, entry);
    if (entry.status === 'approved') checkUnlocked(actor);
    checkVersion(entry, version);
    if (entry.twin_of) throw invalid('This is a second tap for a shift that stands. Edit that shift instead.');
  },
  dismiss: (actor, entry, version) => {
    if (!isCorrection(actor, entry) || entry.late_tap) checkApprover(actor, entry);
    checkVersion(entry, version);
    if (!needsCorrecting(entry) && !entry.late_tap) throw invalid('There is nothing to dismiss on this entry.');
  },
  waiveBreak: checkRulingOnDay,
  countDay: checkRulingOnDay,
  query: (actor, entry) => {
    if (entry.user_id !== actor.id) throw forbidden('You can query only your own hours.');
    if (entry.flags.includes('queried')) throw invalid('Your last question has not been answered yet.');
  },
  answer: (actor, entry, version) => {
    checkApprover(actor, entry);
    if (entry.status === 'approved') checkUnlocked(actor);
    checkVersion(entry, version);
    if (!entry.flags.includes('queried')) throw invalid('There is no question waiting on this entry.');
  },
};

/** Why the server would refuse `action` now, or null. */
export const whyNot = (action, actor, entry) =>
  refusalOf(() => CHECKS[action](actor, entry, entry.version, Date.now()));

export const may = (action, actor, entry) => !whyNot(action, actor, entry);
