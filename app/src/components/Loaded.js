import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { colours } from '../utils/theme';
import { EmptyState } from './EmptyState';
import { OutOfDate } from './OutOfDate';

/** The server has said that it is gone, or no longer this person's, so what was last loaded must not stay on show. */
export const isWithdrawn = (query) => [403, 404].includes(query.error?.status);

/**
 * Draws `children(data)` once a query has data, and until then a spinner or what went wrong.
 * Data that could not be refreshed is marked as old, unless the screen `tellsAge` in its own way.
 */
export const Loaded = ({ query, tellsAge, children }) => {
  if (query.data !== undefined && !isWithdrawn(query))
    return (
      <>
        {!tellsAge && <OutOfDate query={query} />}
        {children(query.data)}
      </>
    );
  if (!query.error) return <Spinner aria-label="Loading" size="large" color={colours.good} />;
  return (
    <EmptyState
      title="This could not be loaded"
      message={query.error.message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
};

const Spinner = styled(ActivityIndicator)`
  padding: 40px;
`;
