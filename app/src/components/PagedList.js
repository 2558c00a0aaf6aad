import { useEffect, useRef } from 'react';
import styled from 'styled-components/native';
import { sizes } from '../utils/theme';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { isWithdrawn, Loaded } from './Loaded';
import { LongList } from './LongList';
import { OutOfDate } from './OutOfDate';
import { usePullToRefresh } from './usePullToRefresh';

const PADDING = { padding: sizes.gutter, paddingBottom: 96 };

/**
 * A list from `useList`, in a `<Screen list>`. It draws only what is visible and fetches more near the end.
 * `empty` is EmptyState's props. It goes back to the top for another filter, or another `search` made on the phone.
 */
export const PagedList = ({ list, rows = list.rows, renderRow, header, empty, search, tight, ...props }) => {
  const view = useRef(null);
  useEffect(() => {
    view.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.url, search]);
  const isCutShort = Boolean(list.error && list.hasNextPage) && !isWithdrawn(list);
  const loadRest = async () => (await list.refetch()).isSuccess && list.fetchNextPage({ cancelRefetch: false });
  return (
    <LongList
      ref={view}
      data={isWithdrawn(list) ? [] : rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <Spaced $tight={tight}>{renderRow(item)}</Spaced>}
      onEndReached={() => list.hasNextPage && !list.isFetching && !list.error && list.fetchNextPage()}
      ListHeaderComponent={
        <>
          {Boolean(list.error && list.data) && !isWithdrawn(list) && (
            <Spaced>
              <OutOfDate query={list} />
            </Spaced>
          )}
          {Boolean(header) && <Spaced $tight={tight}>{header}</Spaced>}
        </>
      }
      ListEmptyComponent={
        <Loaded tellsAge query={list}>
          {() => <EmptyState {...empty} />}
        </Loaded>
      }
      ListFooterComponent={
        isCutShort ? (
          <Banner title="The rest could not be loaded" message={list.error.message} action="Retry" onPress={loadRest} />
        ) : null
      }
      contentContainerStyle={PADDING}
      {...usePullToRefresh(list.refetch)}
      tabIndex={0}
      {...props}
    />
  );
};

const Spaced = styled(Column)`
  padding-bottom: ${({ $tight }) => ($tight ? 2 : 10)}px;
`;
