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
import { watchIfSlow } from '../utils/slowReads';
import { useHeldWhileBehind } from '../utils/useHeldWhileBehind';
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

const asKept = (kept) => kept;

/**
 * `keep` stores the reply on the phone, for opening with no signal. `sent_before` then says how much of the outbox it reflects.
 * `standIn(kept)` chooses what to show until the server answers, where the phone holds the same data elsewhere too.
 */
export const readOptions = (userId, url, { topics, keep, standIn = asKept }) => ({
  queryKey: [url],
  meta: { topics },
  queryFn: async ({ signal }) => {
    const sentBefore = outboxOf(userId).getSnapshot().sent;
    const { data } = await watchIfSlow(request(url, { signal }));
    if (!keep) return data;
    const kept = Array.isArray(data) ? data : { ...data, sent_before: sentBefore };
    cacheOf(userId).write(url, kept);
    return kept;
  },
  initialData: keep ? () => standIn(cacheOf(userId).read(url) ?? undefined) : undefined,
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

const RESTING = { enabled: false, notifyOnChangeProps: [] };

// Once it has had its first answer, a screen that is not in front holds on to it and is neither refetched nor redrawn.
const useRestWhileBehind = (queryKey) => {
  const state = useQueryClient().getQueryState(queryKey);
  return !useOnScreen() && (state?.dataUpdateCount || state?.errorUpdateCount) ? RESTING : null;
};

/** One reply. Other options are React Query's. */
export const useRead = (path, { query, topics, keep, standIn, ...options }) => {
  const url = withQuery(path, query);
  useRenewedDaily(url);
  return useQuery({
    ...readOptions(useMe().id, url, { topics, keep, standIn }),
    ...options,
    ...useRestWhileBehind([url]),
  });
};

const asOnePage = (rows) =>
  rows?.length ? { pages: [{ data: rows, next_cursor: null }], pageParams: [null] } : undefined;

/**
 * A paged list, with the pages so far as `rows`. `whole` fetches every page; `keep` stores the first, and until then `standIn()` may give rows.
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
      const pageUrl = withQuery(path, { limit: whole ? null : PAGE, ...query, cursor: pageParam });
      const page = await watchIfSlow(request(pageUrl, { signal }));
      if (keep && !pageParam) cache.write(url, { pages: [page], pageParams: [null] });
      return page;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    initialData: keep ? () => cache.read(url) ?? asOnePage(standIn?.()) : undefined,
    initialDataUpdatedAt: 0,
    placeholderData: (rows, before) => (before?.meta.filter === filter ? rows : undefined),
    ...options,
    ...useRestWhileBehind(queryKey),
  });
  const { dataUpdatedAt, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch } = list;
  const data = useHeldWhileBehind(list.data);
  useEffect(() => {
    if (whole && hasNextPage && !isFetching && !error) fetchNextPage();
  }, [whole, hasNextPage, isFetching, error, fetchNextPage]);
  const rows = useMemo(() => data?.pages.flatMap((page) => page.data) ?? [], [data]);
  return { url, data, dataUpdatedAt, rows, error, hasNextPage, isFetching, isPlaceholderData, fetchNextPage, refetch };
};

/** The rows of `path` that its lists hold, the freshest list first. */
export const rowsLoaded = (client, path) =>
  sortBy(
    client.getQueryCache().findAll({ predicate: (list) => list.meta?.path === path }),
    (list) => -list.state.dataUpdatedAt,
  )
    .flatMap((list) => list.state.data?.pages ?? [])
    .flatMap((page) => page.data);

/** Returns `(method, path, body) => data` (see `createWriter`). Reads of `topics` are refetched afterwards, whatever the outcome. */
export const useWrite = (...topics) => {
  const client = useQueryClient();
  const refetch = () => refetchTopics(client, topics);
  const [write] = useState(() => createWriter(request, refetch));
  return (method, path, body) => write(method, path, body).finally(refetch);
};

/** For a write that the server may want confirmed: `(method, path, body)` gives the `send` that `askIfNeeded` takes. */
export const useConfirmedWrite = (...topics) => {
  const write = useWrite(...topics);
  return (method, path, body) => (confirmed) =>
    write(method, `${path}${path.includes('?') ? '&' : '?'}confirmed=${confirmed}`, body);
};

/** What was kept as the present week may be last week by now. */
export const onlyForWeek = (query, monday) =>
  query.data && query.data.week_start !== monday
    ? { data: undefined, error: query.error, refetch: query.refetch }
    : query;
