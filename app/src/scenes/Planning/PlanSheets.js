import { BottomSheet } from '../../components/BottomSheet';
import { dayName, dotted } from '../../utils/format';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { BookSheet } from './BookSheet';
import { GangDaySheet } from './GangDaySheet';
import { LoanActions } from './LoanActions';
import { NoGangSheet, UnseenSheet } from './PeopleSheets';
import { ShareSheet } from './ShareSheet';
import { forgetLastChange } from './usePlanActions';
import { VisitSheet } from './VisitSheet';

const PersonDaySheet = ({ userId, date, rota, onClose, onDone }) => {
  const day = rota.dayOf(userId, date);
  return (
    <BottomSheet title={dotted(rota.people.get(userId).name, dayName(date))} onClose={onClose}>
      <LoanActions {...{ userId, date }} ownGangId={day.own_gang_id} loan={day.loan} onDone={onDone} />
      {(day.is_usual || day.booked.length > 0) && (
        <AbsenceActions userId={userId} date={date} absences={day.absences} onDone={onDone} />
      )}
    </BottomSheet>
  );
};

/** The sheet for whatever was tapped. It follows the plan as it changes, and goes if its subject does. */
export const PlanSheets = ({
  opened,
  records,
  board,
  rota,
  actions,
  unreached,
  trayItems,
  currentDate,
  open,
  onClose,
}) => {
  const { sheet, date, gang, gangId, userId, visitId } = opened;
  const onDone = () => {
    forgetLastChange();
    onClose();
  };
  const shared = { date, rota, actions, onClose, onDone };
  const visit = records.assignments.find(({ id }) => id === visitId);
  const row = board.find(({ id }) => id === gangId);
  if (sheet === 'book') return <BookSheet gang={gang} trayItems={trayItems} {...shared} />;
  if (sheet === 'share') return <ShareSheet {...{ board, currentDate }} {...shared} />;
  if (sheet === 'unseen') return <UnseenSheet people={unreached.unseen} onClose={onClose} />;
  if (sheet === 'noGang') return <NoGangSheet people={unreached.noGang} onClose={onClose} />;
  if (sheet === 'visit') return visit && <VisitSheet visit={visit} gangs={records.live_gangs} {...shared} />;
  if (sheet === 'gang') return row && <GangDaySheet row={row} open={open} {...shared} />;
  return rota.people.has(userId) && <PersonDaySheet userId={userId} {...shared} />;
};
