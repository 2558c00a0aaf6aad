import { invalid, notFound, Refusal, tooLarge, unavailable } from '../../../rules/basics/refusal.js';
import { isDeadlock, isDiskFull, isUnreachable } from '../db/outage.js';
import { constraintRefusals } from '../models/define.js';
import { reportFault } from '../services/plumbing/faults.js';

const fromDatabase = ({ code, constraint }) => {
  if (constraintRefusals.has(constraint)) return constraintRefusals.get(constraint)();
  if (code === '23503') return notFound();
  if (code === '23505' && constraint.endsWith('_pkey')) return invalid('That id is already in use.', 'id');
  if (/^22...$/.test(code)) return invalid('One of the values is out of range or in the wrong form.');
  return null;
};

const fromRequest = ({ type, status, limit }) => {
  if (type === 'entity.too.large') return tooLarge(`That request is larger than ${limit / 1024} kB.`);
  if (status >= 400 && status < 500) return invalid('The request could not be read. Send valid JSON in UTF-8.');
  return null;
};

const fromOutage = (error) => {
  if (isDeadlock(error)) return unavailable('Someone else was changing the same thing. Try again.');
  if (isDiskFull(error)) return unavailable('The server’s disk is full. Try again when space has been freed.');
  if (isUnreachable(error)) return unavailable('The database cannot be reached. Try again shortly.');
  return new Refusal(500, 'fault', 'Something went wrong on the server. Try again.');
};

export const unknownRoute = () => {
  throw notFound('address');
};

export const replyWithError = (error, request, response, next) => {
  let refusal = error instanceof Refusal ? error : (fromDatabase(error.parent ?? error) ?? fromRequest(error));
  if (!refusal) {
    reportFault(error, `${request.method} ${request.route?.path ?? ''}`);
    refusal = fromOutage(error);
  }
  if (response.headersSent) return next(error);
  return response
    .status(refusal.status)
    .json({ ok: false, code: refusal.code, error: refusal.message, fields: refusal.fields });
};
