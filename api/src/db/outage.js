import { ConnectionError } from 'sequelize';

const LOST_CODES = /^(08...|57P0.|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg gives these no code.
const LOST_MESSAGES = /^Connection terminated|is not queryable$/;

const codeOf = (error) => (error.parent ?? error).code;

export const isDiskFull = (error) => ['ENOSPC', 'EDQUOT', '53100'].includes(codeOf(error));

export const isUnreachable = (error) =>
  error instanceof ConnectionError || LOST_CODES.test(codeOf(error)) || LOST_MESSAGES.test(error.message);

export const breaksConstraint = (error) => /^23...$/.test(codeOf(error));

export const isDeadlock = (error) => codeOf(error) === '40P01';
