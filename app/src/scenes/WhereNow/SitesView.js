import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LongList } from '../../components/LongList';
import { shortener } from '../../utils/shortNames';
import { useSheetWidth } from '../../utils/useWide';
import { cardsFor } from './cards';
import { GAP, likelyHeight, SiteCard } from './SiteCard';

const EDGE = 8;
const PADDING = { paddingHorizontal: EDGE, paddingBottom: 24 };

const columnsFor = (width) => (width < 700 ? Math.min(2, Math.floor(width / 180)) : Math.floor(width / 330)) || 1;

export const SitesView = ({ view, people, stale, empty, onSelect }) => {
  const width = useSheetWidth() - 2 * EDGE;
  const { fontScale } = useWindowDimensions();
  const cards = useMemo(() => cardsFor(view, people), [view, people]);
  const columns = Math.min(columnsFor(width / fontScale), width < 700 && cards.length === 1 ? 1 : Infinity);
  const cardWidth = width / columns - 2 * GAP;

  return (
    <LongList
      key={columns}
      numColumns={columns}
      data={cards}
      keyExtractor={(card) => card.id}
      renderItem={({ item }) => (
        <SiteCard
          key={item.id}
          card={item}
          width={cardWidth}
          view={view}
          stale={stale}
          shorten={shortener(item.crews.flat().map((person) => person.name))}
          onSelect={onSelect}
        />
      )}
      ListEmptyComponent={<EmptyState {...empty} />}
      contentContainerStyle={PADDING}
      guessHeight={(card) => likelyHeight(card, cardWidth)}
    />
  );
};
