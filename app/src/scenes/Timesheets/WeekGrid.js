import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { byId, pick } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { daysFrom } from '../../../../rules/basics/time.js';
import { weekGrid } from '../../../../rules/hours/timesheets.js';
import { Tiny } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dayName } from '../../utils/format';
import { shortener } from '../../utils/shortNames';
import { useWide } from '../../utils/useWide';
import { EmptyDaySheet } from './EmptyDaySheet';
import { PersonDays } from './PersonDays';

const NARROW = 370;

/** A gang's people by days. */
export const WeekGrid = ({ entries, people, week }) => {
  const navigation = useNavigation();
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const [emptyDay, setEmptyDay] = useState(null);
  const [nameWidth, totalWidth] = wide ? [150, 84] : [62, 46];
  const layout = {
    wide,
    stacked: width / fontScale < NARROW,
    showPay: isOffice(useMe()) && wide,
    nameWidth,
    totalWidth,
  };
  const shorten = shortener(people.map((person) => person.name));
  const peopleById = byId(people);

  const openWeek = (row) => navigation.navigate('Week', { userId: row.user_id, name: row.name, week });
  const openDay = (row, day) => {
    if (!day.entries.length) return setEmptyDay({ ...day, ...pick(row, ['user_id', 'name']) });
    return day.entries.length === 1 && !day.absences.length
      ? navigation.navigate('Entry', { id: day.entries[0].id })
      : openWeek(row);
  };

  return (
    <View style={styles.grid}>
      <View
        aria-hidden
        style={[styles.heads, !layout.stacked && { paddingLeft: nameWidth + 2, paddingRight: totalWidth + 2 }]}
      >
        {daysFrom(week, 7).map((date) => (
          <Tiny key={date} centred style={styles.head}>
            {wide ? dayName(date) : dayName(date, 'dd')[0]}
          </Tiny>
        ))}
      </View>
      {weekGrid(withSiteNames(entries), week, people).map((row) => (
        <PersonDays
          key={row.user_id}
          row={row}
          person={peopleById.get(row.user_id)}
          name={wide || layout.stacked ? row.name : shorten(row.name)}
          layout={layout}
          onWeek={() => openWeek(row)}
          onDay={(day) => openDay(row, day)}
        />
      ))}
      {emptyDay && <EmptyDaySheet day={emptyDay} onClose={() => setEmptyDay(null)} />}
    </View>
  );
};

const styles = StyleSheet.create({ grid: { gap: 3 }, heads: { flexDirection: 'row', gap: 2 }, head: { flex: 1 } });
