import { isOffice } from '../../../rules/basics/roles.js';

const OWN_PAY =
  /^(hourly_rate|day_rate|rate|cost|pay|amount|premium|waiting|due|back|in_runs|gross|materials|taken|deduction|net)_pence$|^pence$/;
const PERSONAL = new Set([
  'utr',
  'cis_status',
  'earlier_cis',
  'payroll_number',
  'rates',
  'pay_basis',
  'wage_band',
  'overtime',
  'verification_number',
]);

const isMoney = (key) => key.endsWith('pence') || key === 'margin_pct';

const strip = (value, myId, inherited) => {
  if (Array.isArray(value)) return value.map((item) => strip(item, myId, inherited));
  if (value === null || typeof value !== 'object' || value instanceof Date) return value;
  const mine = value.user_id ? value.user_id === myId : value.id === myId || inherited;
  const kept = {};
  for (const key in value) {
    const hidden = (isMoney(key) && !(mine && OWN_PAY.test(key))) || (PERSONAL.has(key) && !mine);
    if (!hidden) kept[key] = strip(value[key], myId, mine);
  }
  return kept;
};

/**
 * Every reply passes through here. Outside the office, it loses all money but the caller's own pay, and other people's tax details.
 * An object is the caller's own when its `id` or `user_id`, or that of the nearest object around it, is theirs.
 */
export const redact = (data, me) => (!me || isOffice(me) ? data : strip(data, me.id, false));
