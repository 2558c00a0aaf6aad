// Every read names the topics that it depends on. A write, or word from the server, refetches the reads on screen for those topics.
import { QueryClient, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { sortBy } from '../../../rules/basics/collections.js';
import { request, useOnline } from '../services/api';
import { withQuery } from '../services/http.js';
import { outboxOf } from '../services/outbox';
import { useSession } from '../services/session';
import { cacheOf } from '../services/stored';
import { createWriter } from '../services/writer';
import { useOnScreen } from '../utils/useOnScreen';
import { useToday } from '../utils/useToday';

const PAGE = 50;

// The network's own word on being offline is unreliable, so requests are always tried. Live updates bring failed reads back.
export const createQueryClient = () => {
  const client = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: 60_000 } },
  });
  // With no signal nothing tells of a change. Trying each read again makes it fail, and so say that it is old.
  useOnline.subscribe((online) => online || client.invalidateQueries(undefined, { cancelRefetch: false }));
  // What was loaded under another role may no longer be theirs to see.
  useSession.subscribe(
    ({ user }, before) =>
      user?.id === before.user?.id && user?.role !== before.user?.role && client.invalidateQueries(),
  );
  return client;
};

/** With null, refetches everything. */
export const refetchTopics = (client, topics) =>
  client.invalidateQueries({
    predicate: (query) => !topics || Boolean(query.meta?.topics.some((topic) => topics.includes(topic))),
  });

export const useMe = () => useSession((session) => session.user);

const loadWhole = async (url, { signal }) => (await request(url, { signal })).data;

/**
 * `keep` stores the reply on the phone, for opening with no signal. `sent_before` then says how much of the outbox it reflects.
 * Until one has been kept, `standIn()` may find the same data elsewhere on the phone.
 * `load(url, context)` is for a read that asks only for what has changed.
 */
export const readOptions = (userId, url, { topics, keep, standIn, load = loadWhole }) => ({
  queryKey: [url],
  meta: { topics },
  queryFn: async (context) => {
    const sentBefore = outboxOf(userId).getSnapshot().sent;
    const data = await load(url, context);
    if (!keep) return data;
    const kept = Array.isArray(data) ? data : { ...data, sent_before: sentBefore };
    cacheOf(userId).write(url, kept);
    return kept;
  },
  initialData: keep ? () => cacheOf(userId).read(url) ?? standIn?.() : undefined,
  initialDataUpdatedAt: 0,
});

// Replies and the words around them depend on the date, so both are renewed at midnight.
const useRenewedDaily = (url) => {
  const client = useQueryClient();
  const date = useToday();
  const fetchedOn = useRef(date);
  useEffect(() => {
    if (fetchedOn.current !== date) client.invalidateQueries({ queryKey: [url] });
    fetchedOn.current = date;
  }, [client, url, date]);
};

// A screen that is not in front stops listening, but only once it has had its first answer.
const useListening = (queryKey) => {
  const state = useQueryClient().getQueryState(queryKey);
  return useOnScreen() || !(state?.dataUpdateCount || state?.errorUpdateCount);
};

/** One reply. Other options are React Query's. */
export const useRead = (path, { query, topics, keep, standIn, load, ...options }) => {
  const url = withQuery(path, query);
  useRenewedDaily(url);
  return useQuery({
    ...readOptions(useMe().id, url, { topics, keep, standIn, load }),
    subscribed: useListening([url]),
    ...options,
  });
};

const asOnePage = (rows) =>
  rows?.length ? { pages: [{ data: rows, next_cursor: null }], pageParams: [null] } : undefined;

/**
 * A paged list, with the pages so far as `rows`. `whole` fetches every page; `keep` stores the first.
 * While a search is typed the last rows stay. Under any other new filter they would mislead, so they go.
 */
export const useList = (path, { query, topics, whole, keep, standIn, ...options }) => {
  const cache = cacheOf(useMe().id);
  const url = withQuery(path, { limit: whole ? null : PAGE, ...query });
  const queryKey = [url, 'pages'];
  const filter = withQuery(path, { ...query, search: null });
  useRenewedDaily(url);
  const list = useInfiniteQuery({
    queryKey,
    meta: { topics, path, filter },
    queryFn: async ({ pageParam, signal }) => {
      const page = await request(withQuery(path, { limit: whole ? null : PAGE, ...query, cursor: pageParam }), {
        signal,
      });
      if (keep && !pageParam) cache.write(url, { pages: [page], pageParams: [null] });
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    initialData: keep ? () => cache.read(url) ?? asOnePage(standIn?.()) : undefined,
    initialDataUpdatedAt: 0,
    placeholderData: (rows, before) => (before?.meta.filter === filter ? rows : undefined),
    subscribed: useListening(queryKey),
    ...options,
  });
  const { data, dataUpdatedAt, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch } = list;
  useEffect(() => {
    if (whole && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [whole, hasNextPage, isFetching, error, fetchNextPage]);
  const rows = useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]);
  return { url, data, dataUpdatedAt, rows, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch };
};

/** The rows of `path` that any of its lists has loaded, the freshest list first. */
export const rowsLoaded = (client, path) => {
  const lists = client.getQueryCache().findAll({ predicate: (query) => query.meta?.path === path });
  return sortBy(lists, (list) => -list.state.dataUpdatedAt)
    .flatMap((list) => list.state.data?.pages ?? [])
    .flatMap((page) => page.data);
};

/** Returns `(method, path, body) => data` (see `createWriter`). Reads of `topics` are refetched afterwards, whatever the outcome. */
export const useWrite = (...topics) => {
  const client = useQueryClient();
  const refetch = () => refetchTopics(client, topics);
  const [write] = useState(() => createWriter(request, refetch));
  return (method, path, body) => write(method, path, body).finally(refetch);
};

/** What was kept as the present week may be last week by now. */
export const onlyForWeek = (query, monday) =>
  query.data && query.data.week_start !== monday
    ? { data: undefined, error: query.error, refetch: query.refetch }
    : query;
