import { BottomSheet } from '../../components/BottomSheet';
import { dayName, dotted } from '../../utils/format';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { BookSheet } from './BookSheet';
import { GangDaySheet } from './GangDaySheet';
import { LoanActions } from './LoanActions';
import { VisitSheet } from './VisitSheet';

const PersonDaySheet = ({ userId, date, rota, onClose }) => {
  const day = rota.dayOf(userId, date);
  return (
    <BottomSheet title={dotted(rota.people.get(userId).name, dayName(date))} onClose={onClose}>
      <LoanActions {...{ userId, date }} ownGangId={day.own_gang_id} loan={day.loan} onDone={onClose} />
      {(day.is_usual || day.booked.length > 0) && (
        <AbsenceActions userId={userId} date={date} absences={day.absences} onDone={onClose} />
      )}
    </BottomSheet>
  );
};

/** The sheet for whatever was tapped. It follows the plan as it changes, and goes if its subject does. */
export const PlanSheets = ({ opened, records, board, rota, actions, open, onClose }) => {
  const { sheet, date, gang, gangId, userId, visitId } = opened;
  const shared = { date, rota, actions, onClose };
  const visit = records.assignments.find(({ id }) => id === visitId);
  const row = board.find(({ id }) => id === gangId);
  if (sheet === 'book') return <BookSheet gang={gang} waitingJobs={records.waiting_jobs} {...shared} />;
  if (sheet === 'visit') return visit && <VisitSheet visit={visit} gangs={records.live_gangs} {...shared} />;
  if (sheet === 'gang') return row && <GangDaySheet row={row} open={open} {...shared} />;
  return rota.people.has(userId) && <PersonDaySheet userId={userId} {...shared} />;
};
