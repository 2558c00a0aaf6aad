import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import styled from 'styled-components/native';
import { sizes } from '../utils/theme';
import { EmptyState } from './EmptyState';
import { Column } from './Layout';
import { LIST_TUNING } from './listTuning';
import { isWithdrawn, Loaded } from './Loaded';
import { OutOfDate } from './OutOfDate';
import { usePullToRefresh } from './usePullToRefresh';

const PADDING = { padding: sizes.gutter, paddingBottom: 96 };

/**
 * A list from `useList`, in a `<Screen list>`. It draws only what is visible and fetches more near the end.
 * `empty` is EmptyState's props. It goes back to the top for another filter, or another `search` made on the phone.
 */
export const PagedList = ({ list, rows = list.rows, renderRow, header, empty, search, ...props }) => {
  const view = useRef(null);
  useEffect(() => {
    view.current.scrollToOffset({ offset: 0, animated: false });
  }, [list.url, search]);
  return (
    <FlashList
      ref={view}
      data={isWithdrawn(list) ? [] : rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <Spaced>{renderRow(item)}</Spaced>}
      onEndReached={() => list.hasNextPage && !list.isFetching && list.fetchNextPage()}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {Boolean(list.error && list.data) && !isWithdrawn(list) && (
            <Spaced>
              <OutOfDate query={list} />
            </Spaced>
          )}
          {Boolean(header) && <Spaced>{header}</Spaced>}
        </>
      }
      ListEmptyComponent={
        <Loaded tellsAge query={list}>
          {() => <EmptyState {...empty} />}
        </Loaded>
      }
      contentContainerStyle={PADDING}
      {...LIST_TUNING}
      {...usePullToRefresh(list.refetch)}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...props}
    />
  );
};

const Spaced = styled(Column)`
  padding-bottom: 10px;
`;
