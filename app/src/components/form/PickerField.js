import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { colours, sizes } from '../../utils/theme';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Grow } from '../Layout';
import { PagedList } from '../PagedList';
import { SearchField } from '../SearchField';
import { Tap } from '../Tap';
import { TickRow } from '../TickRow';
import { Body } from '../Type';
import { useBinding } from './context';
import { Box } from './Field';
import { Labelled } from './Labelled';

/**
 * Chooses from a long list. `options` are { id, title, detail? }, and `list` is the query that they came from.
 * With `onSearch` the server does the searching. `many` makes the value an array; `optional` lets a second tap clear it.
 */
export const PickerField = ({
  name,
  label,
  hint,
  list,
  options,
  onSearch,
  onPick,
  many,
  optional,
  initialTitle,
  emptyMessage,
}) => {
  const { value, error, change } = useBinding(name, label);
  const [search, setSearch] = useState(null);
  const [lastTitle, setLastTitle] = useState(initialTitle);
  const chosen = [value ?? []].flat();
  const titles = options.filter((option) => chosen.includes(option.id)).map((option) => option.title);
  const summary = titles.join(', ') || (chosen.length && lastTitle) || 'Choose…';

  const searchFor = (text) => {
    setSearch(text);
    onSearch?.(text ?? '');
  };
  const choose = (option, ticked) => {
    if (many) return change(ticked ? [...chosen, option.id] : chosen.filter((id) => id !== option.id));
    setLastTitle(option.title);
    onPick?.(option.id);
    change(ticked || !optional ? option.id : null);
    return searchFor(null);
  };

  return (
    <Labelled label={label} hint={hint} error={error && !chosen.length && !optional ? 'Choose one.' : error}>
      <Tap aria-label={`${label}: ${summary}`} onPress={() => searchFor('')}>
        <Opener $wrong={Boolean(error)}>
          <Grow>
            <Body tone={chosen.length ? 'text' : 'muted'}>{summary}</Body>
          </Grow>
          <ChevronDown size={22} color={colours.muted} />
        </Opener>
      </Tap>
      {search !== null && (
        <BottomSheet list title={label} onClose={() => searchFor(null)}>
          <Padded>
            <SearchField label="Search" value={search} onChange={searchFor} />
          </Padded>
          <PagedList
            list={list}
            rows={
              onSearch
                ? options
                : options.filter((option) => option.title.toLowerCase().includes(search.trim().toLowerCase()))
            }
            extraData={value}
            empty={{
              title: search ? 'Nothing matches' : 'Nothing to choose from',
              message: search ? null : emptyMessage,
            }}
            renderRow={({ id, title, detail }) => (
              <TickRow
                title={title}
                detail={detail}
                role={many ? 'checkbox' : 'radio'}
                ticked={chosen.includes(id)}
                onChange={(on) => choose({ id, title }, on)}
              />
            )}
          />
          {many && (
            <Padded>
              <Button label="Done" onPress={() => searchFor(null)} />
            </Padded>
          )}
        </BottomSheet>
      )}
    </Labelled>
  );
};

const Opener = styled(Box)`
  min-height: ${sizes.target + 4}px;
  padding: 10px 12px;
`;

const Padded = styled.View`
  padding: 6px ${sizes.gutter}px;
`;
