import { weekday } from '../../../../rules/basics/time.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Small } from '../../components/Type';
import { dayName } from '../../utils/format';
import { taskName } from '../../utils/planWords';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { PushBack } from './DayStates';
import { DayStrip } from './DayStrip';
import { siteOfVisit, spokenPerson } from './words';

/** A gang's day: marking it off, and a way in to each of its visits and people. */
export const GangDaySheet = ({ row, date, rota, actions, open, onClose, onDone }) => {
  const { gang } = row;
  const day = row.days[weekday(date) - 1];
  return (
    <BottomSheet title={gang.name} onClose={onClose}>
      <DayStrip date={date} onChange={(chosen) => open({ sheet: 'gang', gangId: gang.id, date: chosen })} />
      {day.isWorking ? (
        <AbsenceActions gangId={gang.id} date={date} absences={day.absences} onDone={onDone} />
      ) : (
        <Small>{dayName(date)} is not a working day.</Small>
      )}
      <PushBack {...{ gang, day, actions }} onDone={onClose} />
      {day.visits.map((visit) => (
        <ListRow
          key={visit.id}
          title={siteOfVisit(rota, visit)}
          detail={taskName(visit.task)}
          onPress={() => open({ sheet: 'visit', visitId: visit.id, date })}
        />
      ))}
      <Across $wrap $gap={8}>
        {[...day.people, ...day.lentOut].map((person) => (
          <Button
            key={person.id}
            look="quiet"
            label={person.name}
            aria-label={spokenPerson(person, date)}
            onPress={() => open({ sheet: 'person', userId: person.id, date })}
          />
        ))}
      </Across>
    </BottomSheet>
  );
};
