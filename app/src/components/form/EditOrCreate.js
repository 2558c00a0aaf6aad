import { Loaded } from '../Loaded';
import { Screen } from '../Screen';

/** Holds a form back until the record to edit has loaded. With no `id` there is none to wait for. `find` picks it out of a list. */
export const EditOrCreate = ({ id, query, find, children }) => {
  const record = id && (find ? query.rows.find((row) => row.id === id) : query.data);
  if (!id || record) return children(record || null);
  return (
    <Screen title="Edit">
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
};
