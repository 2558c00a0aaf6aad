import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { HOUR, londonTime, toMs } from '../../../../rules/basics/time.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Across, Column } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Small, Tiny } from '../../components/Type';
import { statusOf, timesOf } from '../../utils/entryWords';
import { dotted } from '../../utils/format';
import { colours } from '../../utils/theme';

/** The entry as a bar, above those that it overlaps, on one scale. */
export const TimeLine = ({ entry }) => {
  const navigation = useNavigation();
  const endOf = (each) =>
    each.out_at ? toMs(each.out_at) : Math.max(toMs(each.in_at), each.status === 'open' ? Date.now() : 0);
  const all = [entry, ...entry.overlaps];
  const start = (Math.floor(Math.min(...all.map((each) => toMs(each.in_at))) / HOUR) - 1) * HOUR;
  const end = (Math.ceil(Math.max(...all.map(endOf)) / HOUR) + 1) * HOUR;
  const share = (ms) => `${(100 * ms) / (end - start)}%`;
  const bar = (each, fill) => (
    <Track>
      <Bar
        $fill={fill}
        style={{ marginLeft: share(toMs(each.in_at) - start), width: share(endOf(each) - toMs(each.in_at)) }}
      />
    </Track>
  );

  return (
    <Column $gap={4}>
      <View aria-hidden>
        <Across $spread>
          {[start, (start + end) / 2, end].map((ms) => (
            <Tiny key={ms}>{londonTime(ms)}</Tiny>
          ))}
        </Across>
        {bar(entry, colours.good)}
      </View>
      {entry.overlaps.map((other) => (
        <Other key={other.id} onPress={() => navigation.push('Entry', { id: other.id })}>
          {bar(other, colours.amber)}
          <Small tone="warn">{dotted(`Overlaps ${placeOf(other)}`, timesOf(other), statusOf(other).label)} ›</Small>
        </Other>
      ))}
    </Column>
  );
};

const Track = styled.View`
  border-radius: 6px;
  background-color: ${colours.line};
`;

const Bar = styled.View`
  height: 20px;
  min-width: 6px;
  border-radius: 6px;
  background-color: ${({ $fill }) => $fill};
`;

const Other = styled(Tap)`
  min-height: 48px;
  gap: 4px;
`;
