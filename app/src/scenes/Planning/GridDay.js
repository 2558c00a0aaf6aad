import { Plus } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Rain } from '../../components/drawing/Rain';
import { Tap } from '../../components/Tap';
import { Tiny } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { colours, fonts } from '../../utils/theme';
import { GangOff, isRainedOff, NothingPlanned } from './DayStates';
import { BOARDS, CAPTION, FIGURE, GAP } from './gridLayout';
import { PlannedFigure } from './PlannedFigure';
import { movesOn, spokenPerson } from './words';

/** One gang's day in the wide grid: the ground for its bars, and its people on the boards. A keyboard reaches those through the gang's name. */
export const GridDay = ({ row, day, column, rota, shorten, mayPlan, open }) => {
  const { gang } = row;
  const height = row.height - GAP;
  const where = `${gang.name}, ${dayName(day.date)}`;
  const booking = mayPlan && {
    'aria-label': `Book a visit: ${where}${day.isUnplanned ? ', nothing planned' : ''}`,
    onPress: () => open({ sheet: 'book', gang, date: day.date }),
  };
  const cell = [styles.cell, column, { height }];
  if (!day.isWorking) {
    const Rest = booking ? Tap : View;
    const holiday = rota.bankHolidayOn(day.date) && column.width > 100;
    return (
      <Rest style={[cell, styles.rest]} {...booking}>
        {holiday && <Tiny centred>Bank holiday</Tiny>}
      </Rest>
    );
  }

  const moves = movesOn(day, shorten);
  const openPerson = (person) => open({ sheet: 'person', userId: person.id, gangId: gang.id, date: day.date });
  const Moves = day.lentOut.length ? Tap : View;
  return (
    <View style={cell}>
      {isRainedOff(day) && <Rain width={column.width} height={height} />}
      <View style={[styles.visits, { height: row.barsHeight }]}>
        {day.isOff && (
          <GangOff
            day={day}
            rota={rota}
            aria-label={`${where}: ${describeAbsences(day.absences)}`}
            onPress={() => open({ sheet: 'gang', gangId: gang.id, date: day.date })}
          />
        )}
        {day.isUnplanned && <NothingPlanned onPress={booking ? booking.onPress : undefined} />}
      </View>
      <View style={[styles.people, { height: row.peopleHeight }]}>
        {day.people.map((person) => (
          <Tap
            key={person.id}
            tabIndex={-1}
            aria-label={spokenPerson(person, day.date)}
            onPress={() => openPerson(person)}
            style={FIGURE}
          >
            <PlannedFigure person={person} gang={gang} rota={rota} height={FIGURE.height} />
          </Tap>
        ))}
      </View>
      <View style={styles.foot}>
        <Moves
          style={styles.moves}
          {...(day.lentOut.length > 0 && { tabIndex: -1, onPress: () => openPerson(day.lentOut[0]) })}
        >
          <Tiny numberOfLines={1} maxFontSizeMultiplier={1} style={fonts.medium}>
            {dotted(...moves)}
          </Tiny>
        </Moves>
        {booking && (
          <Tap style={styles.add} {...booking}>
            <Plus size={16} color={colours.muted} />
          </Tap>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: GAP,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
  rest: { justifyContent: 'center', backgroundColor: 'transparent', borderWidth: 1, borderColor: colours.card },
  visits: { paddingTop: GAP },
  people: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    borderBottomWidth: BOARDS,
    borderBottomColor: colours.timber,
  },
  foot: { height: CAPTION + GAP, flexDirection: 'row' },
  moves: { flex: 1, justifyContent: 'center', paddingLeft: 2 },
  add: { width: 32, alignItems: 'center', justifyContent: 'center' },
});
