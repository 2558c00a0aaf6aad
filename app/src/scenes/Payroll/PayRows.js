import { StyleSheet, View } from 'react-native';
import { asRecorded } from '../../../../rules/payroll/toPay.js';
import { PagedList } from '../../components/PagedList';
import { Heading } from '../../components/Type';
import { useWide } from '../../utils/useWide';
import { groupsOf } from './groups';
import { PayCard, TableHeads, TableRow } from './PayRow';

/** A run's people, employees and subcontractors apart. The `panels` come first, and on a wide screen side by side. */
export const PayRows = ({ query, panels, ...props }) => {
  const wide = useWide();
  const run = query.data;
  const drawRow = (row) => {
    if (!row.user_id) return wide ? <TableHeads name={row.name} /> : <Heading>{row.name}</Heading>;
    const Row = wide ? TableRow : PayCard;
    return <Row row={asRecorded(row, run.cis_payments ?? [])} />;
  };
  const header = (
    <View style={[styles.panels, wide && styles.sideBySide]}>
      {Object.entries(panels).map(([name, panel]) => (
        <View key={name} style={[styles.panels, wide && styles.half]}>
          {panel}
        </View>
      ))}
    </View>
  );
  return (
    <PagedList
      list={query}
      tight={wide}
      header={header}
      rows={run ? groupsOf(run).flatMap((group) => [group, ...group.rows]) : []}
      keyExtractor={(row) => (row.user_id ? `${row.user_id} ${row.cis_status}` : row.id)}
      getItemType={(row) => (row.user_id ? 'person' : 'group')}
      renderRow={drawRow}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  panels: { gap: 12 },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1, minWidth: 0 },
});
