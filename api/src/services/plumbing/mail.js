import nodemailer from 'nodemailer';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { config } from '../../config.js';

const WAIT_MS = 8000;

const transport =
  config.SMTP_URL &&
  nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });

const send = async ({ to, printed, ...mail }) =>
  transport ? transport.sendMail({ from: config.MAIL_FROM, to: { address: to }, ...mail }) : console.log(printed);

export const mailCode = (email, code) =>
  send({
    to: email,
    subject: `${code} is your Putlog code`,
    text: `Your Putlog sign-in code is ${code}.\n\nIt works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this email.`,
    printed: `Sign-in code for ${email}: ${code}`,
  });

export const mailInvite = (person, companyName) =>
  send({
    to: person.email,
    subject: `${companyName} has added you to Putlog`,
    text: `Hello ${person.name},\n\n${companyName} uses Putlog for clocking in and timesheets. Sign in with this email address at ${config.PUBLIC_URL}/app/\n\nIn the phone app, the server address is ${config.PUBLIC_URL}`,
    printed: `Invite for ${person.email}: ${config.PUBLIC_URL}/app/`,
  });
