import { pounds } from '../../../../rules/basics/money.js';

export const poundsOrDash = (pence) => (pence === null ? '—' : pounds(pence));

export const marginText = (figures) => (figures.margin_pct === null ? '—' : `${figures.margin_pct}%`);

export const profitTone = (figures) => {
  if (figures.profit_pence === null) return 'muted';
  if (figures.profit_pence < 0) return 'danger';
  return ['unpriced', 'not_won'].includes(figures.standing) ? 'muted' : 'good';
};

export const ifWonText = ({ standing, stage, cost_pence: spent }) =>
  standing === 'not_won' && stage !== 'lost' && `A profit only if it is won. Until then it has cost ${pounds(spent)}.`;
