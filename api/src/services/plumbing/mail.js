import nodemailer from 'nodemailer';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { config } from '../../config.js';
import { reportFault } from './faults.js';

const WAIT_MS = 8000;

const transport =
  config.SMTP_URL &&
  nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: WAIT_MS,
    greetingTimeout: WAIT_MS,
    socketTimeout: WAIT_MS,
  });

// The message is read only once the server has agreed to take it.
if (transport)
  transport.use('stream', ({ message, data }, done) => {
    message.processFunc((content) => content.once('end', data.onHandedOver));
    done();
  });

// Anything else, such as a refused login or sender, says nothing about the recipient.
const isRefusalOfRecipient = ({ responseCode, command }) =>
  responseCode >= 500 && ['RCPT TO', 'DATA'].includes(command);

/**
 * Resolves with what became of a message: 'sent'; 'refused', for good; or 'delayed', and so worth trying again.
 * One that the server took whole and never answered counts as sent, since a slow server still delivers it.
 */
const send = async (what, { to, printed, ...mail }) => {
  if (!transport) {
    console.log(printed);
    return 'sent';
  }
  let isHandedOver = false;
  const onHandedOver = () => (isHandedOver = true);
  try {
    await transport.sendMail({ from: config.MAIL_FROM, to: { address: to }, ...mail, onHandedOver });
    return 'sent';
  } catch (error) {
    reportFault(error, `Sending ${what}`);
    if (isHandedOver && !error.responseCode) return 'sent';
    return isRefusalOfRecipient(error) ? 'refused' : 'delayed';
  }
};

export const mailCode = (email, code) =>
  send('a sign-in code', {
    to: email,
    subject: `${code} is your Putlog code`,
    text: `Your Putlog sign-in code is ${code}.\n\nIt works once, for ${LIMITS.codeMinutes} minutes. If you did not ask for it, ignore this email.`,
    printed: `Sign-in code for ${email}: ${code}`,
  });

export const mailReminder = (email, { title, body }) =>
  send('a reminder', {
    to: email,
    subject: title,
    text: `${body}\n\n${config.PUBLIC_URL}/app/\n\nTo stop these emails, open Menu, Settings, Notifications.`,
    printed: `Reminder for ${email}: ${title}`,
  });

const INSTALL_FIRST =
  'On an iPhone, open that address in Safari, tap Share and then Add to Home Screen. ' +
  'Sign in from the new icon: it keeps your clock-ins safe when there is no signal.';

const LONGEST_NAME = 60;

// Anyone can name a company, and mail programs make a link of anything like an address or a phone number.
const asPlainName = (name) =>
  name
    .replace(/[^\p{L}\p{N}\p{M}&'’(),-]+/gu, ' ')
    .replace(/\p{N}[\p{N} (),-]{5,}\p{N}/gu, '…')
    .slice(0, LONGEST_NAME)
    .trim();

/** The company's name is the only part that its sender chooses. */
export const mailInvite = ({ email }, companyName) =>
  send('an invite', {
    to: email,
    subject: `${asPlainName(companyName)} has added you to Putlog`,
    text: [
      `A firm named “${asPlainName(companyName)}” has added you to Putlog, for clocking in and timesheets.`,
      `Sign in with this email address at ${config.PUBLIC_URL}/app/`,
      INSTALL_FIRST,
      `In the phone app, the server address is ${config.PUBLIC_URL}`,
      'If you do not know the firm, ignore this email.',
    ].join('\n\n'),
    printed: `Invite for ${email}: ${config.PUBLIC_URL}/app/`,
  });
