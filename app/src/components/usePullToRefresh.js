import { useAction } from './useAction';

/** A list's props for pulling it down to fetch it again. */
export const usePullToRefresh = (refetch) => {
  const [pull, refreshing] = useAction(() => refetch());
  return refetch ? { onRefresh: pull, refreshing } : {};
};
