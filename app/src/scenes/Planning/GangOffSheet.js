import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Small } from '../../components/Type';
import { dayName } from '../../utils/format';
import { AbsenceActions } from '../Workforce/AbsenceActions';
import { DayStrip } from './DayStrip';

export const GangOffSheet = ({ gang, date, rota, onClose }) => {
  const [chosen, choose] = useState(date);
  return (
    <BottomSheet title={gang.name} onClose={onClose}>
      <DayStrip date={chosen} onChange={choose} />
      {rota.isWorkingDay(chosen) ? (
        <AbsenceActions
          gangId={gang.id}
          date={chosen}
          absences={rota.gangAbsencesOf(gang.id, chosen)}
          onDone={onClose}
        />
      ) : (
        <Small>{dayName(chosen)} is not a working day.</Small>
      )}
    </BottomSheet>
  );
};
