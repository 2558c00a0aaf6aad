import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import styled from 'styled-components/native';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { londonTime } from '../../../../rules/basics/time.js';
import { causesOf } from '../../../../rules/hours/causes.js';
import { may } from '../../../../rules/hours/mayDecide.js';
import { ACTIVITIES, placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { useMe } from '../../queries/core';
import { useExceptions } from '../../queries/entries';
import { recently, counted, dayName, dotted } from '../../utils/format';
import { warningWords } from '../../utils/entryWords';
import { useWide } from '../../utils/useWide';
import { EmptyDaySheet } from './EmptyDaySheet';

const knockOn = ({ entries }) =>
  entries.length > 1 ? `, so ${counted(entries.length - 1, 'later entry overlaps', 'later entries overlap')}` : '';

const SENTENCES = {
  never_out: (cause) => `Never clocked out of ${placeOf(cause.entries[0])}${knockOn(cause)}`,
  out_late: (cause) => `Not clocked out until ${recently(cause.entries[0].out_at)}${knockOn(cause)}`,
  flagged: ({ entries: [entry, ...others] }) =>
    dotted(
      placeOf(entry),
      warningWords(entry),
      others.length > 0 && `the other began at ${londonTime(others[0].in_at)}`,
    ),
  missing: ({ days }) => `Due${days[0].activity ? ` at ${ACTIVITIES[days[0].activity]}` : ''}, but no hours`,
};

const needsFinish = (cause) => cause.kind === 'never_out' || cause.kind === 'out_late';

/** Once the cause that was opened has been mended, and this screen is in front again, the next one opens. */
const useNextAfterMending = (causes, isSettled, open) => {
  const opened = useRef(null);
  const isBack = useIsFocused() && isSettled;
  useEffect(() => {
    if (!isBack || !opened.current) return;
    const { id, place } = opened.current;
    const next = !causes.some((cause) => cause.id === id) && (causes[place] ?? causes[0]);
    if (next) openAndNote(next);
    else if (opened.current.hasLeft || !causes.length) opened.current = null;
  });
  useEffect(() => {
    if (!isBack && opened.current) opened.current.hasLeft = true;
  }, [isBack]);
  const openAndNote = (cause) => {
    opened.current = { id: cause.id, place: causes.indexOf(cause) };
    open(cause);
  };
  return openAndNote;
};

/** What needs a person's eye before the clean entries are approved in bulk. `children` share its row. */
export const Exceptions = ({ week, children }) => {
  const navigation = useNavigation();
  const me = useMe();
  const { data, error, refetch, isFetching, isStale } = useExceptions(week);
  const [showAll, setShowAll] = useState(false);
  const [missing, setMissing] = useState(null);
  const causes = data ? causesOf({ ...data, entries: withSiteNames(data.entries) }, Date.now()) : [];
  const atFirst = useWide() ? 2 : 3;
  const open = useNextAfterMending(causes, !missing && !isFetching && !isStale, (cause) => {
    if (cause.days) return setMissing(cause.days[0]);
    return navigation.navigate(needsFinish(cause) && may('edit', me, cause.entries[0]) ? 'EntryForm' : 'Entry', {
      id: cause.id,
    });
  });

  return (
    <Across $wrap $gap={8}>
      {!data && Boolean(error) && (
        <Tile title="Exceptions could not be loaded" message={error.message} action="Retry" onPress={() => refetch()} />
      )}
      {causes.slice(0, showAll ? undefined : atFirst).map((cause) => (
        <Tile
          key={cause.id}
          title={dotted(
            cause.user_name,
            cause.dates.map((date) => dayName(date, cause.dates.length > 1 ? 'ddd' : undefined)).join(', '),
          )}
          message={SENTENCES[cause.kind](cause)}
          action={needsFinish(cause) ? 'Finish time' : 'Review'}
          onPress={() => open(cause)}
        />
      ))}
      {!showAll && causes.length > atFirst && (
        <Button look="quiet" label={`Show all ${causes.length} to review`} onPress={() => setShowAll(true)} />
      )}
      {children}
      {missing && <EmptyDaySheet day={{ ...missing, name: missing.user_name }} onClose={() => setMissing(null)} />}
    </Across>
  );
};

const Tile = styled(Banner)`
  flex-grow: 3;
  flex-shrink: 1;
  flex-basis: 320px;
  padding: 4px 12px;
`;
