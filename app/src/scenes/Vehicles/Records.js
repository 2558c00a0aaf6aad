import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';

/** A whole list inside a tab that already scrolls. `children` draws one row. */
export const Records = ({ list, empty, children }) => (
  <Loaded query={list}>
    {() => (list.rows.length ? <Column $gap={8}>{list.rows.map(children)}</Column> : <EmptyState {...empty} />)}
  </Loaded>
);
