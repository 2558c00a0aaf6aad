import { inChargeOf } from '../../../../rules/basics/roles.js';
import { BottomSheet } from '../../components/BottomSheet';
import { useMe } from '../../queries/core';
import { dayName, dotted } from '../../utils/format';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { BookSheet } from './BookSheet';
import { GangDaySheet } from './GangDaySheet';
import { LoanActions } from './LoanActions';
import { VisitSheet } from './VisitSheet';

const PersonDaySheet = ({ userId, date, rota, onClose }) => {
  const me = useMe();
  const gangIds = rota.ownGangIdsOf(userId, date);
  return (
    <BottomSheet title={dotted(rota.people.get(userId).name, dayName(date))} onClose={onClose}>
      {gangIds.some((gangId) => inChargeOf(me, gangId)) && (
        <LoanActions {...{ userId, gangIds, date }} loan={rota.loanOf(userId, date)} onDone={onClose} />
      )}
      {rota.isWorkingDay(date) && (
        <AbsenceActions userId={userId} date={date} absences={rota.absencesOf(userId, date)} onDone={onClose} />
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
