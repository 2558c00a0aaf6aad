import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { placeOf } from '../../../../rules/hours/shifts.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Across } from '../../components/Layout';
import { useExceptions } from '../../queries/entries';
import { warningWords } from '../../utils/entryWords';
import { dayName, dotted } from '../../utils/format';
import { EmptyDaySheet } from './EmptyDaySheet';

const AT_FIRST = 6;

/** What needs a person's eye before the clean entries are approved in bulk. */
export const Exceptions = ({ week }) => {
  const navigation = useNavigation();
  const { data, error, refetch } = useExceptions(week);
  const [showAll, setShowAll] = useState(false);
  const [missing, setMissing] = useState(null);
  if (!data)
    return (
      Boolean(error) && (
        <Banner
          title="Exceptions could not be loaded"
          message={error.message}
          action="Retry"
          onPress={() => refetch()}
        />
      )
    );

  const banners = [
    ...withSiteNames(data.entries).map((entry) => ({
      id: entry.id,
      title: dotted(entry.user_name, placeOf(entry), dayName(entry.work_date)),
      message: warningWords(entry),
      onPress: () => navigation.navigate('Entry', { id: entry.id }),
    })),
    ...data.missing.map((day) => ({
      id: day.id,
      title: dotted(day.user_name, dayName(day.date)),
      message: 'Assigned, but no hours',
      onPress: () => setMissing(day),
    })),
  ];
  return (
    <>
      {banners.length > 0 && (
        <Across $wrap $top $gap={8}>
          {banners.slice(0, showAll ? undefined : AT_FIRST).map(({ id, ...banner }) => (
            <Tile key={id} action="Review" {...banner} />
          ))}
        </Across>
      )}
      {!showAll && banners.length > AT_FIRST && (
        <Button look="secondary" label={`Show all ${banners.length} to review`} onPress={() => setShowAll(true)} />
      )}
      {missing && <EmptyDaySheet day={{ ...missing, name: missing.user_name }} onClose={() => setMissing(null)} />}
    </>
  );
};

const Tile = styled(Banner)`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: 340px;
`;
