import { contentOf } from '../../../../rules/basics/collections.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { PAID_DAYS_OFF } from '../../../../rules/pay/payRules.js';
import { PAY_PRESETS } from '../../../../rules/pay/presets.js';
import { dotted, inWords } from '../../utils/format';
import { multiplierName } from '../../utils/payWords';

const describeBand = ({ after_minutes: after, pct }) =>
  `${multiplierName(pct)}${after ? ` after ${hoursAndMinutes(after)}` : ''}`;

export const describeBands = (key, bands) => {
  if (!bands && key === 'bank_holiday') return 'As that day of the week';
  return bands?.length ? inWords(bands.map(describeBand).join(', then ')) : 'Basic all day';
};

export const presetOf = (rules) =>
  Object.keys(PAY_PRESETS).find((key) =>
    ['days', 'week'].every((part) => contentOf(PAY_PRESETS[key][part]) === contentOf(rules[part])),
  );

export const describeRules = (rules) =>
  dotted(
    PAY_PRESETS[presetOf(rules)]?.name ?? 'Your own overtime bands',
    rules.nights && `${multiplierName(rules.nights.pct)} from ${rules.nights.from}`,
    rules.paid_off.length > 0 && `paid: ${rules.paid_off.map((kind) => PAID_DAYS_OFF[kind].toLowerCase()).join(', ')}`,
    rules.standard_break && `${rules.standard_break.minutes} min standard break`,
    rules.early_minutes > 0 && `first ${rules.early_minutes} min early not paid`,
  );
