import { placeOf } from '../../../../rules/hours/shifts.js';
import { Column } from '../../components/Layout';
import { Body } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dotted } from '../../utils/format';
import { describeAbsences, ordinal, taskName } from '../../utils/planWords';
import { DirectionsButton } from './DirectionsButton';
import { VisitCard } from './VisitCard';

/** One of the user's own days, from the clock plan, so that it needs no signal. */
export const MyDayPlan = ({ plan, date, withDirections }) => {
  const { id } = useMe();
  const { rota } = plan;
  const { stops, absences, loan, is_off: isOff, is_usual: isUsual } = plan.dayOf(id, date);
  if (date > plan.known_until) return <Body tone="muted">Not known until there is signal</Body>;
  if (isOff) return <Body bold>{describeAbsences(absences)}</Body>;

  const nothing = rota.bankHolidayOn(date) ? 'Bank holiday' : 'Not a working day';
  return (
    <>
      {absences.length > 0 && <Body bold>{describeAbsences(absences)}</Body>}
      {!stops.length && (
        <Body tone="muted">{isUsual ? dotted('Nothing planned yet', loan && `with ${loan.gang_name}`) : nothing}</Body>
      )}
      {stops.map((stop, index) => (
        <Column key={stop.id} $gap={6}>
          <VisitCard
            title={placeOf(stop)}
            detail={dotted(
              taskName(stop.task),
              stop.start_time ?? ordinal(index + 1),
              loan && `with ${loan.gang_name}`,
            )}
            task={stop.task}
            gang={rota.gangs.get(stop.gang_id)}
          />
          {Boolean(stop.note) && <Body>{stop.note}</Body>}
          {withDirections && Boolean(stop.job_id) && <DirectionsButton stop={stop} look="quiet" grow={false} />}
        </Column>
      ))}
    </>
  );
};
