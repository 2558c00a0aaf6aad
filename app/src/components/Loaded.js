import { ActivityIndicator } from 'react-native';
import styled from 'styled-components/native';
import { colours } from '../utils/theme';
import { EmptyState } from './EmptyState';

/** Draws `children(data)` once a query has data, and until then a spinner or what went wrong. */
export const Loaded = ({ query, children }) => {
  if (query.data !== undefined) return children(query.data);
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
