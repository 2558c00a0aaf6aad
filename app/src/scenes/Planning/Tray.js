import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { daysBetween, today } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Across } from '../../components/Layout';
import { Small } from '../../components/Type';
import { useDismissFromTray } from '../../queries/rota';
import { counted, dayName, dotted } from '../../utils/format';
import { taskName } from '../../utils/planWords';
import { colours, sizes } from '../../utils/theme';

const stoodFor = (days) => (days < 14 ? counted(days, 'day') : counted(Math.floor(days / 7), 'week'));

const SHELVES = {
  missed: { name: 'Missed', describe: (item) => dotted(taskName(item.task), dayName(item.date)) },
  up: {
    name: 'Up, no strike booked',
    task: 'strike',
    describe: (item) => `up ${stoodFor(daysBetween(item.date, today()))}`,
  },
  won: { name: 'Won', describe: () => null },
};

/** Everything in the tray, each a job with its `shelf`, a `key`, and the `task` that it would be booked for. */
export const trayItemsOf = (tray) =>
  Object.entries(SHELVES).flatMap(([shelf, { task }]) =>
    (tray?.[shelf] ?? []).map((item) => ({ task, ...item, shelf, key: `${shelf} ${item.visit_id ?? item.id}` })),
  );

/** What still needs a day. An item that is `held` goes into the next day tapped. */
export const Tray = ({ items, held, onHold }) => {
  const dismiss = useDismissFromTray();
  const [chosen, choose] = useState(null);
  const shelves = Object.keys(SHELVES).filter((shelf) => items.some((item) => item.shelf === shelf));
  const shelf = [held?.shelf, chosen, ...shelves].find((each) => shelves.includes(each));
  const on = (name) => items.filter((item) => item.shelf === name);
  const change = (name) => {
    onHold(null);
    choose(name);
  };
  return (
    Boolean(shelf) && (
      <View style={styles.strip}>
        {held && (
          <Across $spread>
            <Small bold tone="text" aria-live="polite">
              Now tap its day
            </Small>
            {Boolean(held.visit_id) && (
              <Button look="quiet" label="Dismiss it" onPress={() => dismiss(held.visit_id)} />
            )}
          </Across>
        )}
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.across}>
          <Choices
            label="Tray"
            options={shelves.map((name) => ({ value: name, label: `${SHELVES[name].name} ${on(name).length}` }))}
            value={shelf}
            onChange={change}
          />
          <View style={styles.divider} />
          <Choices
            label={SHELVES[shelf].name}
            options={withSiteNames(on(shelf)).map((item) => ({
              value: item.key,
              label: dotted(item.site_name, SHELVES[shelf].describe(item)),
            }))}
            value={held?.key}
            onChange={(key) => onHold(key === held?.key ? null : key)}
          />
        </ScrollView>
      </View>
    )
  );
};

const styles = StyleSheet.create({
  strip: { paddingHorizontal: sizes.gutter, paddingVertical: 4, borderTopWidth: 1, borderTopColor: colours.line },
  across: { alignItems: 'center', gap: 12 },
  divider: { width: 1, alignSelf: 'stretch', backgroundColor: colours.outline },
});
