import { text } from './fields.js';

const compact = (value) => value.toUpperCase().replace(/\s/g, '');

export const verificationNumber = text(30)
  .overwrite(compact)
  .regex(/^V\d{10}\/?[A-Z]{0,2}$/, 'Type it as HMRC gave it: a V, ten digits and up to two letters.');

export const employerReference = text(30)
  .overwrite(compact)
  .regex(/^\d{3}\/[A-Z\d]{1,10}$/, 'Type it with its slash, as in 123/AB456.');
