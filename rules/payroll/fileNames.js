const kindOf = ({ detail, layout }) => layout ?? (detail ? 'detail' : 'summary');

/** `file` is { detail?, layout?, group? }. */
export const payRunFileName = (run, file) => {
  const parts = ['pay-run', run.number, 'to', run.to, run.already_paid && 'already-paid', file.group, kindOf(file)];
  return `${parts.filter(Boolean).join('-')}.csv`;
};

export const hoursReportName = (range) => `report-not-for-pay-${range.from}-to-${range.to}-${kindOf(range)}.csv`;

export const clientHoursName = ({ ref, from, to }) => `hours-${ref.replace(/[^\w-]/g, '')}-${from}-to-${to}`;
