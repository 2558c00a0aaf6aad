import { PagedList } from '../../components/PagedList';
import { Heading } from '../../components/Type';
import { groupsOf } from './groups';
import { PayRow } from './PayRow';

/** A run's people under `header`, employees and subcontractors apart. */
export const PayRows = ({ query, ...props }) => (
  <PagedList
    list={query}
    rows={query.data ? groupsOf(query.data).flatMap((group) => [group, ...group.rows]) : []}
    keyExtractor={(row) => (row.user_id ? `${row.user_id} ${row.cis_status}` : row.id)}
    getItemType={(row) => (row.user_id ? 'person' : 'group')}
    renderRow={(row) => (row.user_id ? <PayRow row={row} /> : <Heading>{row.name}</Heading>)}
    {...props}
  />
);
