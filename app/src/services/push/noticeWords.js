import { describeExpiry } from '../../utils/describeExpiry';

const LINES = 3;

export const describeNotice = ({ reg, name, expiry }) => `${reg}: ${name} ${describeExpiry(expiry).words}`;

/** Notices that arrive together make one message, so that none hides another. */
export const messageFor = (notices) => ({
  title:
    notices.length === 1 ? 'A vehicle document needs renewing' : `${notices.length} vehicle documents need renewing`,
  body: [
    ...notices.slice(0, LINES).map(describeNotice),
    ...(notices.length > LINES ? ['The rest are on Home.'] : []),
  ].join('\n'),
});
