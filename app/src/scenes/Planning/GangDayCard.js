import { Plus } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Rain } from '../../components/drawing/Rain';
import { IconButton } from '../../components/IconButton';
import { Across } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { taskName } from '../../utils/planWords';
import { shortener } from '../../utils/shortNames';
import { colours, sizes } from '../../utils/theme';
import { useSheetWidth } from '../../utils/useWide';
import { GangOff, isRainedOff, NothingPlanned, PushBack } from './DayStates';
import { GangName } from './GangName';
import { PlannedFigure } from './PlannedFigure';
import { VisitCard } from './VisitCard';
import { clientOf, movesOn, progressOf, siteOfVisit, spokenPerson, timingOf } from './words';

/** One gang's day, on a phone. */
export const GangDayCard = ({ row, day, rota, actions, unseen, open }) => {
  const { gang } = row;
  const { date } = day;
  const mayPlan = Boolean(actions) && !day.isOver;
  const width = useSheetWidth() - 2 * sizes.gutter;
  const everyone = [...day.people, ...day.lentOut];
  const shorten = shortener(everyone.map((person) => person.name));
  const openGang = () => open({ sheet: 'gang', gangId: gang.id, date });
  const openPerson = (person) => open({ sheet: 'person', userId: person.id, gangId: gang.id, date });
  const bookingLabel = `Book a visit: ${gang.name}, ${dayName(date)}`;
  const book = () => open({ sheet: 'book', gang, date });
  const moves = movesOn(day, shorten);
  const notSeen = day.people.filter((person) => unseen.some(({ id }) => id === person.id));

  return (
    <View role="group" aria-label={gang.name} style={styles.card}>
      {isRainedOff(day) && <Rain width={width} height={300} />}
      <Across $gap={0}>
        <GangName row={row} style={styles.name} onPress={openGang} />
        {mayPlan && <IconButton Icon={Plus} label={bookingLabel} onPress={book} />}
      </Across>
      {day.isOff && <GangOff day={day} onPress={openGang} />}
      {day.isUnplanned && <NothingPlanned onPress={mayPlan ? book : undefined} />}
      {day.visits.map((visit) => (
        <VisitCard
          key={visit.id}
          title={siteOfVisit(rota, visit)}
          detail={dotted(
            taskName(visit.task),
            timingOf(visit, day),
            progressOf(rota, visit, date),
            clientOf(rota, visit),
          )}
          task={visit.task}
          hasNote={Boolean(visit.note)}
          gang={gang}
          onPress={() => open({ sheet: 'visit', visitId: visit.id, date })}
        />
      ))}
      <PushBack {...{ gang, day, actions }} />
      {Boolean(!day.isWorking || rota.bankHolidayOn(date)) && (
        <Small>{rota.bankHolidayOn(date) ? 'Bank holiday' : 'Not a working day'}</Small>
      )}
      {day.isWorking && (
        <View style={styles.people}>
          {everyone.map((person) => (
            <Tap
              key={person.id}
              aria-label={spokenPerson(person, date)}
              onPress={() => openPerson(person)}
              style={styles.place}
            >
              <View style={styles.boards}>
                {!day.lentOut.includes(person) && <PlannedFigure person={person} gang={gang} rota={rota} height={38} />}
              </View>
              <Tiny centred numberOfLines={1} maxFontSizeMultiplier={1} style={styles.caption}>
                {shorten(person.name)}
              </Tiny>
            </Tap>
          ))}
        </View>
      )}
      {day.isWorking && moves.length > 0 && <Small>{dotted(...moves)}</Small>}
      {notSeen.length > 0 && (
        <Small tone="warn">Not seen the plan: {notSeen.map((person) => shorten(person.name)).join(', ')}</Small>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: 10,
    paddingTop: 2,
    gap: 5,
    overflow: 'hidden',
    borderRadius: sizes.radius,
    backgroundColor: colours.card,
  },
  name: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 8 },
  people: { flexDirection: 'row', flexWrap: 'wrap' },
  place: { minWidth: sizes.target, maxWidth: 96 },
  boards: { height: 42, alignItems: 'center', borderBottomWidth: 4, borderBottomColor: colours.timber },
  caption: { paddingHorizontal: 3 },
});
