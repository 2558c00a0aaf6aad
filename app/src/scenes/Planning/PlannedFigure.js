import { fillTheDay } from '../../../../rules/rota/absences.js';
import { Figure } from '../../components/drawing/Figure';
import { gangColour } from '../../utils/theme';

/** Someone as the plan has them: in a hard hat, in their own gang's colour, unless they are off. */
export const PlannedFigure = ({ person, gang, rota, height }) => {
  const home = person.loan ? rota.gangs.get(person.own_gang_id) : gang;
  const state = fillTheDay(person.absences) ? 'off' : 'in';
  return <Figure person={{ ...person, state, warnings: [] }} colour={gangColour(home)} height={height} />;
};
