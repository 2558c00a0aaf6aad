import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { groupBy, sortBy } from '../../../../rules/basics/collections.js';
import { londonTime, nearestInstant, toMs } from '../../../../rules/basics/time.js';
import { EmptyState } from '../../components/EmptyState';
import { LongList } from '../../components/LongList';
import { Strong, Tiny } from '../../components/Type';
import { shortener } from '../../utils/shortNames';
import { colours, gangColour, sizes } from '../../utils/theme';
import { useSheetWidth, useWide } from '../../utils/useWide';
import { dayScale } from './dayScale';
import { Lane } from './Lane';

const RIGHT_MARGIN = 22;

export const DayView = ({ view, people, stale, empty, onSelect }) => {
  const wide = useWide();
  const left = wide ? 170 : 76;
  const width = useSheetWidth() - left - RIGHT_MARGIN;
  const scale = useMemo(() => dayScale(view, width, wide ? 56 : 30), [view, width, wide]);

  const rows = useMemo(() => {
    const crews = [...groupBy(people, (person) => person.gang_id)].map(([id, crew]) => ({
      gang: view.gangs.get(id),
      crew,
    }));
    return sortBy(
      crews,
      ({ gang }) => !gang,
      ({ gang }) => gang?.name,
    ).flatMap(({ gang, crew }) => {
      const lanes = crew.map((person) => ({ id: person.user_id, person, gang }));
      return [{ id: `gang of ${crew[0].user_id}`, gang }, ...lanes];
    });
  }, [people, view]);

  const shorten = useMemo(() => shortener(view.people.map((person) => person.name)), [view]);
  const drawRow = ({ item: { person, gang } }) =>
    person ? (
      <Lane
        person={person}
        name={wide ? person.name : shorten(person.name)}
        scale={scale}
        left={left}
        dueAt={gang?.stop ? toMs(person.due_at ?? nearestInstant(view.date, gang.stop.start_time)) : scale.midnight}
        date={view.date}
        colour={stale ? colours.slate : gangColour(gang)}
        onPress={() => onSelect(person.user_id)}
      />
    ) : (
      <Strong role="heading" aria-level={2} style={styles.gang}>
        {gang?.name ?? 'No gang'}
      </Strong>
    );

  if (!rows.length) return <EmptyState {...empty} />;
  return (
    <View style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {scale.ticks.map((tick) => (
          <Tiny key={tick} centred style={[styles.hour, { left: left + scale.xOf(tick) - 20 }]}>
            {londonTime(tick).slice(0, wide ? 5 : 2)}
          </Tiny>
        ))}
      </View>
      {scale.ticks.map((tick) => (
        <View key={tick} style={[styles.rule, { left: left + scale.xOf(tick) }]} />
      ))}
      <LongList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => (row.person ? 'lane' : 'gang')}
        renderItem={drawRow}
        guessHeight={() => sizes.target}
        contentContainerStyle={styles.lanes}
      />
      {scale.now && (
        <View style={[styles.now, { left: left + scale.xOf(scale.now) - 17 }]}>
          <View style={styles.nowLine} />
          <Tiny centred tone="onBrand" maxFontSizeMultiplier={1} style={styles.nowLabel}>
            now
          </Tiny>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flex: 1, paddingBottom: 22 },
  axis: { height: 22 },
  hour: { position: 'absolute', width: 40 },
  rule: { position: 'absolute', top: 20, bottom: 0, width: 1, backgroundColor: colours.line, opacity: 0.6 },
  lanes: { paddingBottom: 8 },
  gang: { paddingHorizontal: sizes.gutter, paddingTop: 10 },
  now: { position: 'absolute', top: 20, bottom: 4, width: 34, alignItems: 'center', pointerEvents: 'none' },
  nowLine: { flex: 1, width: 2, backgroundColor: colours.danger },
  nowLabel: { width: 34, flexShrink: 0, borderRadius: 8, overflow: 'hidden', backgroundColor: colours.red },
});
