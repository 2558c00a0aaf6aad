import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { pick } from '../../../../rules/basics/collections.js';
import { isOffice } from '../../../../rules/basics/roles.js';
import { weekGrid } from '../../../../rules/hours/timesheets.js';
import { Button } from '../../components/Button';
import { Small, Strong } from '../../components/Type';
import { useMe } from '../../queries/core';
import { dotted } from '../../utils/format';
import { shortener } from '../../utils/shortNames';
import { gangInk } from '../../utils/theme';
import { ApproveButton } from './ApproveButton';
import { WIDE_ROW } from './boardLayout';
import { describePrice } from './GangPaySheet';
import { NarrowRow, WideRow } from './PersonDays';

const STATUSES_IN = { pending: ['open', 'submitted'], rejected: ['rejected'], approved: ['approved'] };

const isInTab = (row, tab) =>
  tab === 'all' || row.days.some((day) => day.entries.some((entry) => STATUSES_IN[tab].includes(entry.status)));

/** One gang's week. `onSheet` is given { day } for a day with no hours, or { gangId } for the gang's prices and extras. */
export const GangSheet = ({ gang, week, tab, layout, approval, onSheet }) => {
  const navigation = useNavigation();
  const office = isOffice(useMe());
  const shorten = shortener(gang.people.map((person) => person.name));
  const openWeek = (row) => navigation.navigate('Week', { userId: row.user_id, name: row.name, week });
  const openDay = (row, day) => {
    if (!day.entries.length) return onSheet({ day: { ...day, ...pick(row, ['user_id', 'name']) } });
    return day.entries.length === 1 && !day.absences.length
      ? navigation.navigate('Entry', { id: day.entries[0].id })
      : openWeek(row);
  };
  const Row = layout.wide ? WideRow : NarrowRow;
  const Name = layout.wide ? Small : Strong;
  const buttons = (
    <>
      {office && (
        <Button
          look="quiet"
          slim={layout.wide}
          label="Price or extra"
          aria-label={`Price or extra for ${gang.name}`}
          onPress={() => onSheet({ gangId: gang.id })}
        />
      )}
      <ApproveButton entries={gang.entries} approval={approval} {...(layout.wide && { look: 'quiet', slim: true })} />
    </>
  );
  return (
    <View role="group" aria-label={gang.name} style={styles.gang}>
      <View style={styles.heading}>
        <View style={[styles.dot, { backgroundColor: gangInk(gang) }]} />
        <Name bold role="heading" aria-level={2} numberOfLines={2} style={styles.name}>
          {dotted(gang.name, ...gang.prices.map((price) => `price ${describePrice(price)}`))}
        </Name>
        {layout.wide && buttons}
      </View>
      {weekGrid(gang.entries, week, gang.people)
        .filter((row) => isInTab(row, tab))
        .map((row) => (
          <Row
            key={row.id}
            {...{ row, layout }}
            name={layout.stacked ? row.name : shorten(row.name)}
            onWeek={() => openWeek(row)}
            onDay={(day) => openDay(row, day)}
          />
        ))}
      {!layout.wide && buttons}
    </View>
  );
};

const styles = StyleSheet.create({
  gang: { gap: 2 },
  heading: { minHeight: WIDE_ROW - 4, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flex: 1 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
