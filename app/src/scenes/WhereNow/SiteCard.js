import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { chunks, clamp, sum } from '../../../../rules/basics/collections.js';
import { Rain } from '../../components/drawing/Rain';
import { Across, Grow } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { Body, Tiny } from '../../components/Type';
import { dotted } from '../../utils/format';
import { colours, gangColour, sizes } from '../../utils/theme';
import { LIFT, Scenery, sceneryHeight, SIDE, TOP } from './Scenery';
import { PersonOnSite } from './PersonOnSite';
import { useComingsAndGoings } from './useComingsAndGoings';

export const GAP = 4;
const BORDER = 2;
const NARROWEST_PLACE = 49;
const USUAL_PLACE = 76;
const WIDEST_PLACE = 66;
const LETTER = 7;
const USUAL_HEAD = 76;

// Evenly, so that a gang of four on lifts of three stands two and two.
const intoLifts = (crew, perLift) => chunks(crew, Math.ceil(crew.length / Math.ceil(crew.length / perLift)));

/** About how tall a card will be, before its words are laid out. */
export const likelyHeight = (card, width) => {
  const perLift = Math.max(1, Math.floor((width - 2 * SIDE) / NARROWEST_PLACE));
  const lifts = sum(card.crews, (crew) => Math.ceil(crew.length / perLift));
  return USUAL_HEAD + sceneryHeight(card.scenery, lifts);
};

export const SiteCard = ({ card, width, view, stale, shorten, onSelect }) => {
  const navigation = useNavigation();
  const crews = useComingsAndGoings(card.crews);
  const drawingWidth = width - 2 * BORDER;
  const deck = drawingWidth - 2 * SIDE;
  // Fewer stand on a lift when their names need the room. One very long name is cut short instead.
  const roomFor = (crew) =>
    clamp(Math.max(...crew.map((person) => shorten(person.name).length * LETTER + 6)), NARROWEST_PLACE, WIDEST_PLACE);
  const lifts = crews.flatMap((crew) => intoLifts(crew, Math.max(1, Math.floor(deck / roomFor(crew)))));
  const tone = (stale && 'muted') || (card.troubled ? 'warn' : 'good');
  const top = TOP[card.scenery];
  const link = card.jobId && {
    'aria-label': dotted(card.title, `${card.tally} in`, card.detail),
    onPress: () => navigation.navigate('Job', { id: card.jobId }),
  };

  return (
    <Frame $edge={card.troubled && !stale ? colours.amber : colours.card}>
      <Head as={link ? Tap : View} {...link}>
        <Across $top $gap={4}>
          <Grow>
            <Title bold>{card.title}</Title>
          </Grow>
          <Tally bold tone={tone}>
            {card.tally}
          </Tally>
        </Across>
        {Boolean(card.detail) && <Tiny tone={card.troubled ? tone : 'muted'}>{card.detail}</Tiny>}
      </Head>
      <View style={{ height: sceneryHeight(card.scenery, lifts.length) }}>
        <Scenery kind={card.scenery} width={drawingWidth} lifts={lifts.length} />
        {card.raining && <Rain width={drawingWidth} height={sceneryHeight(card.scenery, lifts.length)} />}
        {lifts.flatMap((lift, level) => {
          const place = Math.min(Math.max(USUAL_PLACE, roomFor(lift)), deck / lift.length);
          return lift.map((person, index) => (
            <PersonOnSite
              key={person.user_id}
              person={person}
              name={shorten(person.name)}
              date={view.date}
              colour={stale ? colours.slate : gangColour(view.gangs.get(person.gang_id))}
              box={{
                left: drawingWidth / 2 + (index - lift.length / 2) * place,
                top: top + level * LIFT,
                width: place,
                height: LIFT,
              }}
              onPress={() => onSelect(person.user_id)}
            />
          ));
        })}
      </View>
    </Frame>
  );
};

const Frame = styled.View`
  margin: ${GAP}px;
  overflow: hidden;
  border-radius: ${sizes.radius}px;
  border: ${BORDER}px solid ${({ $edge }) => $edge};
  background-color: ${colours.card};
`;

const Head = styled.View`
  padding: 8px 9px 4px;
`;

const Title = styled(Body)`
  font-size: 15px;
`;

const Tally = styled(Title)`
  flex-shrink: 0;
`;
