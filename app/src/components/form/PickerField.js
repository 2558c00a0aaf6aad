import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { groupBy } from '../../../../rules/basics/collections.js';
import { matcherFor } from '../../../../rules/basics/search.js';
import { dotted } from '../../utils/format';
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

// Namesakes are listed with their `more`, and named with all that tells them apart once chosen.
const tellApart = (options) => {
  const withTitle = groupBy(options, (option) => option.title);
  return options.map((option) => {
    if (withTitle.get(option.title).length === 1) return { ...option, name: option.title };
    const detail = dotted(option.detail, option.more);
    return { ...option, detail, name: detail ? `${option.title} (${detail})` : option.title };
  });
};

/**
 * Chooses from a long list. `options` are { id, title, detail?, more? }, and `list` is the query that they came from.
 * With `onSearch` the server does the searching. `many` makes the value an array; `optional` lets a second tap clear it.
 */
export const PickerField = ({
  name,
  label,
  hint,
  list,
  options: given,
  onSearch,
  onPick,
  many,
  optional,
  initialTitle,
  emptyMessage,
}) => {
  const options = tellApart(given);
  const namesOf = (ids) =>
    options
      .filter((option) => [ids].flat().includes(option.id))
      .map((option) => option.name)
      .join(', ');
  const { value, error, change } = useBinding(name, label, null, (ids) => namesOf(ids) || 'something else');
  const [search, setSearch] = useState(null);
  const [lastTitle, setLastTitle] = useState(initialTitle);
  const chosen = [value ?? []].flat();
  const matches = matcherFor(search);
  const summary = namesOf(chosen) || (chosen.length && lastTitle) || 'Choose…';

  const searchFor = (text) => {
    setSearch(text);
    onSearch?.(text ?? '');
  };
  const choose = (option, ticked) => {
    if (many) return change(ticked ? [...chosen, option.id] : chosen.filter((id) => id !== option.id));
    setLastTitle(option.name);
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
            rows={onSearch ? options : options.filter((option) => matches(option.title, option.detail))}
            search={search}
            empty={{
              title: search ? 'Nothing matches' : 'Nothing to choose from',
              message: search ? null : emptyMessage,
            }}
            renderRow={(option) => (
              <TickRow
                title={option.title}
                detail={option.detail}
                role={many ? 'checkbox' : 'radio'}
                ticked={chosen.includes(option.id)}
                onChange={(on) => choose(option, on)}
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
