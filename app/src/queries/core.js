// Every read names the topics that it depends on. A write, or word from the server, refetches the reads on screen for those topics.
import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { request } from '../services/api';
import { withQuery } from '../services/http.js';
import { outboxOf } from '../services/outbox';
import { useSession } from '../services/session';
import { cacheOf } from '../services/stored';
import { createWriter } from '../services/writer';
import { useOnScreen } from '../utils/useOnScreen';

const PAGE = 50;

// The network's own word on being offline is unreliable, so requests are always tried. Live updates bring failed reads back.
export const createQueryClient = () =>
  new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 60_000 } } });

/** With null, refetches everything. */
export const refetchTopics = (client, topics) =>
  client.invalidateQueries({
    predicate: (query) => !topics || Boolean(query.meta?.topics.some((topic) => topics.includes(topic))),
  });

export const useMe = () => useSession((session) => session.user);

/** `keep` stores the reply on the phone, for opening with no signal. `sent_before` then says how much of the outbox it reflects. */
export const readOptions = (userId, url, { topics, keep }) => ({
  queryKey: [url],
  meta: { topics },
  queryFn: async ({ signal }) => {
    const sentBefore = outboxOf(userId).getSnapshot().sent;
    const { data } = await request(url, { signal });
    if (!keep) return data;
    const kept = Array.isArray(data) ? data : { ...data, sent_before: sentBefore };
    cacheOf(userId).write(url, kept);
    return kept;
  },
  initialData: keep ? () => cacheOf(userId).read(url) : undefined,
  initialDataUpdatedAt: 0,
});

/** One reply. Other options are React Query's. */
export const useRead = (path, { query, topics, keep, ...options }) =>
  useQuery({
    ...readOptions(useMe().id, withQuery(path, query), { topics, keep }),
    subscribed: useOnScreen(),
    ...options,
  });

/** A paged list, with the pages so far as `rows`. `whole` fetches every page; `keep` stores the first. */
export const useList = (path, { query, topics, whole, keep, ...options }) => {
  const cache = cacheOf(useMe().id);
  const url = withQuery(path, { limit: whole ? null : PAGE, ...query });
  const list = useInfiniteQuery({
    queryKey: [url, 'pages'],
    meta: { topics },
    queryFn: async ({ pageParam, signal }) => {
      const page = await request(withQuery(path, { limit: whole ? null : PAGE, ...query, cursor: pageParam }), {
        signal,
      });
      if (keep && !pageParam) cache.write(url, { pages: [page], pageParams: [null] });
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    initialData: keep ? () => cache.read(url) : undefined,
    initialDataUpdatedAt: 0,
    placeholderData: keepPreviousData,
    subscribed: useOnScreen(),
    ...options,
  });
  const { data, dataUpdatedAt, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch } = list;
  useEffect(() => {
    if (whole && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [whole, hasNextPage, isFetching, error, fetchNextPage]);
  const rows = useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]);
  return { url, data, dataUpdatedAt, rows, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch };
};

/** Returns `(method, path, body) => data` (see `createWriter`). Reads of `topics` are refetched afterwards, whatever the outcome. */
export const useWrite = (...topics) => {
  const client = useQueryClient();
  const [write] = useState(() => createWriter(request));
  return (method, path, body) => write(method, path, body).finally(() => refetchTopics(client, topics));
};
