import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { EmptyState } from '../EmptyState';
import { Loaded } from '../Loaded';
import { Screen } from '../Screen';
import { StoredRecord } from './context';

/** Returns a function that reads `query` again, and resolves once the screen has been drawn with the reply. */
const useRefresh = (query) => {
  const [waiting, setWaiting] = useState(null);
  const drawnAt = query.dataUpdatedAt;
  useEffect(() => {
    if (waiting && drawnAt >= waiting.fetchedAt) waiting.resolve();
  }, [waiting, drawnAt]);
  return async () => {
    const { error, dataUpdatedAt: fetchedAt } = await query.refetch();
    if (error) throw error;
    await new Promise((resolve) => setWaiting({ fetchedAt, resolve }));
  };
};

const Removed = () => {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="This has been removed"
      message="There is nothing left to edit."
      action={{ label: 'Go back', onPress: navigation.goBack }}
    />
  );
};

/**
 * Holds a form back until the record to edit has loaded. With no `id` there is none to wait for. `find` picks it out of a list.
 * The form then follows that record (see `useForm`). An `id` of `true` only waits for the query.
 */
export const EditOrCreate = ({ id, query, find, children }) => {
  const refresh = useRefresh(query);
  const found = id && (find ? query.rows.find((row) => row.id === id) : query.data);
  const isUnlisted = find && !found && Boolean(query.data) && !query.hasNextPage && !query.isFetching;
  const isGone = Boolean(id) && (isUnlisted || query.error?.status === 404);
  // A record that is removed while its form is open stays on screen, with what was typed.
  const [last, setLast] = useState({ record: null, removed: false });
  if (found && !isGone && (found !== last.record || last.removed)) setLast({ record: found, removed: false });
  if (isGone && !last.removed) setLast({ ...last, removed: true });

  if (!id) return children(null);
  if (!last.record || query.error?.status === 403)
    return (
      <Screen title="Edit">
        {last.removed ? <Removed /> : <Loaded query={{ error: query.error, refetch: query.refetch }} />}
      </Screen>
    );
  if (id === true) return children(last.record);
  return (
    <StoredRecord.Provider value={{ refresh, removed: last.removed }}>{children(last.record)}</StoredRecord.Provider>
  );
};
