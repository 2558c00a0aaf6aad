import { askIfNeeded } from '../../components/askIfNeeded';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { Labelled } from '../../components/form/Labelled';
import { Across, Card } from '../../components/Layout';
import { Body } from '../../components/Type';
import { useAbsenceActions } from '../../queries/rota';
import { dotted } from '../../utils/format';
import { ABSENCE_OPTIONS, describeAbsence, describeDates, onDay } from '../../utils/planWords';

/** For a sheet: one tap marks a person or a gang off for `date`, or undoes it. Give `userId` or `gangId`. */
export const AbsenceActions = ({ userId, gangId, date, absences, onDone }) => {
  const navigation = useNavigation();
  const { add, remove } = useAbsenceActions();
  const who = userId ? { userId } : { gangId };
  const mark = (kind) =>
    askIfNeeded(add({ user_id: userId, gang_id: gangId, kind, from: date, to: date })).then(onDone);
  const openForm = () => {
    onDone();
    navigation.navigate('AbsenceForm', { ...who, date });
  };
  const isOwn = (absence) => Boolean(gangId) || !absence.gang_id;

  return (
    <>
      {absences.map((absence) => (
        <Card key={absence.id} $gap={8}>
          <Body bold>
            {dotted(describeAbsence(absence), !isOwn(absence) && 'the whole gang', describeDates(absence))}
          </Body>
          <Across $wrap>
            <Button
              grow
              look="secondary"
              label={`Undo ${onDay(date).replace(/^on/, 'for')}${isOwn(absence) ? '' : ' for the gang'}`}
              onPress={() => askIfNeeded(remove(absence, date)).then(onDone)}
            />
            {absence.from !== absence.to && (
              <Button
                grow
                look="danger"
                label="Undo every day"
                onPress={() => askIfNeeded(remove(absence)).then(onDone)}
              />
            )}
          </Across>
        </Card>
      ))}
      {!absences.some(isOwn) && (
        <Labelled label={`${gangId ? 'The whole gang is off' : 'Off'} ${onDay(date)}`}>
          <Across $wrap $gap={8}>
            {ABSENCE_OPTIONS.filter(({ value: kind }) => !gangId || kind !== 'sick').map(
              ({ value: kind, label: name }) => (
                <Button
                  key={kind}
                  grow
                  look={gangId && kind === 'weather' ? 'primary' : 'secondary'}
                  label={name}
                  onPress={() => mark(kind)}
                />
              ),
            )}
          </Across>
        </Labelled>
      )}
      <Button look="quiet" label="Off for other days, or half a day" onPress={openForm} />
    </>
  );
};
