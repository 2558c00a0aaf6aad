import { pounds } from '../../../../rules/money.js';

export const poundsOrDash = (pence) => (pence === null ? '—' : pounds(pence));

export const marginText = (figures) => (figures.margin_pct === null ? '—' : `${figures.margin_pct}%`);

export const profitTone = (figures) => (figures.profit_pence < 0 ? 'danger' : 'good');
