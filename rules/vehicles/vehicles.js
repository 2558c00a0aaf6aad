import { daysBetween } from '../basics/time.js';

export const DOCUMENT_KINDS = ['mot', 'insurance', 'other'];

/** The documents that every vehicle needs. One of any other kind is named by whoever adds it. */
export const REQUIRED_DOCUMENTS = { mot: 'MOT', insurance: 'Insurance' };

/** Whether a document of the kind Other could be taken for one of those. */
export const isLookalike = ({ kind, name }) => kind === 'other' && /^\s*(mot|insurance)\b/i.test(name ?? '');

/** What a document is called wherever its kind is not shown. */
export const titleOf = (document) => (isLookalike(document) ? `Other document “${document.name}”` : document.name);

/** Whether two documents are the same thing, so that one renews the other. */
export const isSameDocument = (one, other) =>
  one.kind === other.kind && (one.kind !== 'other' || one.name.toLowerCase() === other.name.toLowerCase());

export const WARNING_DAYS = 30;
export const NOTICE_DAYS = [WARNING_DAYS, 7];

/** A document is valid through its expiry day. */
export const expiryState = (expiry, date) => {
  if (!expiry) return 'unknown';
  if (expiry < date) return 'expired';
  return daysBetween(date, expiry) <= WARNING_DAYS ? 'expiring' : 'valid';
};

/** Of the notices that a person wants, the latest whose day has come, or null. So a missed day is caught up with one notice, not two. */
export const noticeDue = (expiry, date, wantedDays) => {
  const reached = wantedDays.filter((days) => daysBetween(date, expiry) <= days);
  return reached.length ? Math.min(...reached) : null;
};

/** "ab12cde" as "AB12 CDE". Older and private plates keep the spacing that was typed. */
export const tidyReg = (text) => {
  const words = text
    .toUpperCase()
    .replace(/[\s-]+/g, ' ')
    .trim();
  const current = /^([A-Z]{2}\d\d)([A-Z]{3})$/.exec(words.replace(/ /g, ''));
  return current ? `${current[1]} ${current[2]}` : words;
};
