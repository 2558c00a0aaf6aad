import { StyleSheet, View } from 'react-native';
import { Tap } from '../../components/Tap';
import { Body, Small } from '../../components/Type';
import { dotted, firstName } from '../../utils/format';
import { gangInk, sizes } from '../../utils/theme';

export const GangName = ({ row, style, onPress }) => (
  <Tap
    aria-label={dotted(row.gang.name, row.leader && `led by ${row.leader.name}`)}
    onPress={onPress}
    style={[styles.target, style]}
  >
    <View style={styles.line}>
      <View style={[styles.dot, { backgroundColor: gangInk(row.gang) }]} />
      <Body bold numberOfLines={2}>
        {row.gang.name}
      </Body>
    </View>
    <Small numberOfLines={1}>{row.leader ? firstName(row.leader.name) : 'No supervisor'}</Small>
  </Tap>
);

const styles = StyleSheet.create({
  target: { minHeight: sizes.target },
  line: { flexShrink: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 12, height: 12, borderRadius: 6 },
});
