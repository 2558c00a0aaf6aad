const hours = (count) => count * 60;
const band = (afterHours, pct) => ({ after_minutes: hours(afterHours), pct });
const basicFor = (count) => [band(count, 150), band(count + 4, 200)];

const daysOff = (friday) => ({
  paid_off: ['holiday', 'bank_holiday', 'training'],
  normal_minutes: { mon: hours(8), tue: hours(8), wed: hours(8), thu: hours(8), fri: hours(friday) },
});

/** Starting points for a firm's pay rules. The 39-hour week follows a common pattern in the trade, and claims no compliance. */
export const PAY_PRESETS = {
  flat: { name: 'Flat rate', days: {}, week: null, ...daysOff(8) },
  week39: {
    name: '39-hour week',
    days: {
      mon: basicFor(8),
      tue: basicFor(8),
      wed: basicFor(8),
      thu: basicFor(8),
      fri: basicFor(7),
      sat: basicFor(0),
      sun: [band(0, 200)],
      bank_holiday: [band(0, 200)],
    },
    week: null,
    ...daysOff(7),
  },
  over40: { name: 'Over 40 hours', days: {}, week: band(40, 150), ...daysOff(8) },
};
