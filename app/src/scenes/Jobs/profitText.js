import { pounds } from '../../../../rules/basics/money.js';

export const poundsOrDash = (pence) => (pence === null ? '—' : pounds(pence));

export const marginText = (figures) => (figures.margin_pct === null ? '—' : `${figures.margin_pct}%`);

export const profitTone = (figures) => {
  if (figures.profit_pence === null) return 'muted';
  return figures.profit_pence < 0 ? 'danger' : 'good';
};
