import { Search, X } from 'lucide-react-native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { Choices } from '../../components/Choices';
import { IconButton } from '../../components/IconButton';
import { Across, Grow } from '../../components/Layout';
import { SearchField } from '../../components/SearchField';
import { Tap } from '../../components/Tap';
import { Strong } from '../../components/Type';
import { colours, fonts, sizes } from '../../utils/theme';
import { useSheetWidth } from '../../utils/useWide';
import { COUNTS } from './filters';

const SMALLER = { fontSize: 14 };

/** The headline counts, each of which is a filter, and behind the magnifier the search and the gangs. */
export const FilterBar = ({ people, gangs, filter, onChange }) => {
  const [searching, setSearching] = useState(Boolean(filter.search || filter.gangId));
  const narrow = useSheetWidth() < 360;
  const change = (values) => onChange({ ...filter, ...values });
  const toggleSearch = () => {
    setSearching(!searching);
    change({ search: '', gangId: null });
  };
  const gangOptions = [
    { value: null, label: 'All gangs' },
    ...gangs.map((gang) => ({ value: gang.id, label: gang.name })),
  ];

  return (
    <>
      <Across $gap={0}>
        <Grow>
          <Across $wrap $gap={0}>
            {(people ? COUNTS : []).map(({ id, words, test, tone }) => {
              const matching = people.filter(test);
              const on = filter.count === id;
              return (
                <Count
                  key={id}
                  role="checkbox"
                  aria-checked={on}
                  $on={on}
                  onPress={() => change({ count: on ? null : id })}
                >
                  <Strong
                    tone={on ? 'onBrand' : tone(matching)}
                    style={[fonts.heavy, narrow && SMALLER]}
                  >{`${matching.length} ${words}`}</Strong>
                </Count>
              );
            })}
          </Across>
        </Grow>
        <IconButton
          Icon={searching ? X : Search}
          label={searching ? 'Close search' : 'Search and filter'}
          onPress={toggleSearch}
        />
      </Across>
      {searching && (
        <SearchField label="Search person or site" value={filter.search} onChange={(search) => change({ search })} />
      )}
      {searching && gangs.length > 1 && (
        <Choices
          scrolls
          label="Gang"
          options={gangOptions}
          value={filter.gangId}
          onChange={(gangId) => change({ gangId })}
        />
      )}
    </>
  );
};

const Count = styled(Tap)`
  min-height: ${sizes.target}px;
  padding: 0px 7px;
  justify-content: center;
  border-radius: 14px;
  background-color: ${({ $on }) => ($on ? colours.brand : 'transparent')};
`;
