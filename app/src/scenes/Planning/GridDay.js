import { Plus } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Rain } from '../../components/drawing/Rain';
import { Tap } from '../../components/Tap';
import { Tiny } from '../../components/Type';
import { dayName, dotted } from '../../utils/format';
import { describeAbsences } from '../../utils/planWords';
import { colours, fonts } from '../../utils/theme';
import { GangOff, isRainedOff, mayPushBack, NothingPlanned, PushBack } from './DayStates';
import { ADD_BUTTON, BAR, BOARDS, CAPTION, FIGURE, GAP } from './gridLayout';
import { PlannedFigure } from './PlannedFigure';
import { undrawnOn, spokenPerson } from './words';

/** One gang's day in the wide grid: the ground for its bars, and its people on the boards. A keyboard reaches those through the gang's name. */
export const GridDay = ({ row, day, column, rota, shorten, actions, open }) => {
  const { gang } = row;
  const height = row.height - GAP;
  const where = `${gang.name}, ${dayName(day.date)}`;
  const booking = Boolean(actions) &&
    !day.isOver && {
      'aria-label': `Book a visit: ${where}${day.isUnplanned ? ', nothing planned' : ''}`,
      onPress: () => open({ sheet: 'book', gang, date: day.date }),
    };
  const cell = [styles.cell, column, { height }];
  if (!day.isWorking) {
    const Rest = booking ? Tap : View;
    return (
      <Rest style={[cell, styles.rest]} {...booking}>
        {Boolean(rota.bankHolidayOn(day.date)) && (
          <Tiny centred maxFontSizeMultiplier={1}>
            {column.width > 100 ? 'Bank holiday' : 'Bank hol.'}
          </Tiny>
        )}
      </Rest>
    );
  }

  const moves = undrawnOn(day, shorten);
  const openPerson = (person) => open({ sheet: 'person', userId: person.id, gangId: gang.id, date: day.date });
  const Moves = day.lentOut.length ? Tap : View;
  const drawPerson = (person) => (
    <Tap
      key={person.id}
      tabIndex={-1}
      aria-label={spokenPerson(person, day.date)}
      onPress={() => openPerson(person)}
      style={styles.person}
    >
      <View style={styles.boards}>
        <PlannedFigure person={person} gang={gang} rota={rota} height={FIGURE.height} />
      </View>
      <Tiny centred numberOfLines={1} maxFontSizeMultiplier={1} style={styles.caption}>
        {shorten(person.name)}
      </Tiny>
    </Tap>
  );
  return (
    <View style={cell}>
      {isRainedOff(day) && <Rain width={column.width} height={height} />}
      <View style={[styles.visits, { height: row.barsHeight }]}>
        {day.isOff && (
          <GangOff
            day={day}
            rota={rota}
            style={styles.low}
            aria-label={`${where}: ${describeAbsences(day.absences)}`}
            onPress={() => open({ sheet: 'gang', gangId: gang.id, date: day.date })}
          />
        )}
        {day.isUnplanned && <NothingPlanned style={styles.low} onPress={booking ? booking.onPress : undefined} />}
      </View>
      <View style={[styles.foot, { height: row.peopleHeight }]}>
        <View style={styles.people}>
          {mayPushBack(day, actions) ? (
            <PushBack {...{ gang, day, actions }} slim style={styles.push} />
          ) : (
            day.people.map(drawPerson)
          )}
        </View>
        {booking && (
          <Tap style={styles.add} {...booking}>
            <Plus size={16} color={colours.muted} />
          </Tap>
        )}
      </View>
      {moves.length > 0 && (
        <Moves {...(day.lentOut.length > 0 && { tabIndex: -1, onPress: () => openPerson(day.lentOut[0]) })}>
          <Tiny numberOfLines={1} maxFontSizeMultiplier={1} style={styles.caption}>
            {dotted(...moves)}
          </Tiny>
        </Moves>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    top: 0,
    paddingLeft: GAP,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colours.card,
  },
  rest: {
    paddingLeft: 0,
    justifyContent: 'center',
    backgroundColor: 'transparent',
    borderWidth: 1,
    borderColor: colours.card,
  },
  visits: { paddingTop: GAP, paddingRight: GAP },
  low: { minHeight: BAR },
  foot: { flexDirection: 'row' },
  people: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-end' },
  person: { flexGrow: 1, flexBasis: FIGURE.width, maxWidth: 56, minWidth: 0 },
  boards: {
    height: FIGURE.height + BOARDS,
    alignItems: 'center',
    borderBottomWidth: BOARDS,
    borderBottomColor: colours.timber,
  },
  caption: { ...fonts.medium, fontSize: 11, lineHeight: CAPTION },
  push: { flex: 1, minHeight: 32, marginBottom: GAP },
  add: { width: ADD_BUTTON, alignItems: 'center', justifyContent: 'center' },
});
