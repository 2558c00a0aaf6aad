import { useNavigation } from '@react-navigation/native';
import { ChevronRight } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { sortBy } from '../../../../rules/basics/collections.js';
import { Figure } from '../../components/drawing/Figure';
import { Svg } from '../../components/drawing/shapes';
import { Across, Grow } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Body, Small, Strong } from '../../components/Type';
import { useWhereNow } from '../../queries/whereNow';
import { recently } from '../../utils/format';
import { colours, gangColour, sizes } from '../../utils/theme';
import { useSheetWidth } from '../../utils/useWide';
import { COUNTS } from './filters';
import { Scaffold } from './Scenery';

const HEIGHT = 74;
const DECK = 58;
const FIGURE = 42;
const PLACE = 30;
const PADDING = 12;

/** Home's glimpse of Where now: the counts, and as many figures as fit, in proportion. */
export const LiveStrip = ({ halfWidth }) => {
  const navigation = useNavigation();
  const { view, stale } = useWhereNow();
  const sheetWidth = useSheetWidth();
  const width = (halfWidth ? sheetWidth / 2 + 5 : Math.min(sheetWidth, sizes.column)) - 2 * (sizes.gutter + PADDING);
  if (!view?.people.length) return null;

  const counts = COUNTS.map(({ words, test, tone }) => ({ words, people: view.people.filter(test), tone }));
  const due = sortBy(
    [...counts[0].people, ...counts[1].people],
    (person) => person.state === 'not_seen',
    (person) => person.gang_id ?? '',
  );
  const room = Math.min(due.length, Math.floor((width - 30) / PLACE));
  const sample = Array.from({ length: room }, (_, index) => due[Math.ceil(((index + 1) * due.length) / room) - 1]);

  return (
    <Frame
      aria-label={`Where now: ${counts.map(({ people, words }) => `${people.length} ${words}`).join(', ')}`}
      onPress={() => navigation.navigate('WhereNow')}
    >
      <Across $gap={4}>
        <Grow>
          <Strong>Where now</Strong>
        </Grow>
        <Small>{`${stale ? 'no connection · ' : ''}as of ${recently(view.asOf)}`}</Small>
        <ChevronRight size={20} color={colours.muted} />
      </Across>
      <Deck $gap={0}>
        <Svg aria-hidden width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
          <Scaffold width={width} height={HEIGHT} decks={[DECK]} />
        </Svg>
        {sample.map((person) => (
          <Place key={person.user_id}>
            <Figure
              person={person}
              height={FIGURE}
              colour={stale ? colours.slate : gangColour(view.gangs.get(person.gang_id))}
            />
          </Place>
        ))}
      </Deck>
      <Across $wrap $gap={14}>
        {counts.map(({ words, people, tone }) => (
          <Body key={words} bold tone={stale ? 'muted' : tone(people)}>{`${people.length} ${words}`}</Body>
        ))}
      </Across>
    </Frame>
  );
};

const Frame = styled(Tap)`
  padding: ${PADDING}px;
  gap: 8px;
  border-radius: ${sizes.radius}px;
  background-color: ${colours.card};
`;

const Deck = styled(Across)`
  height: ${HEIGHT}px;
  padding-bottom: ${HEIGHT - DECK}px;
  align-items: flex-end;
  justify-content: center;
`;

const Place = styled.View`
  width: ${PLACE}px;
  align-items: center;
`;
