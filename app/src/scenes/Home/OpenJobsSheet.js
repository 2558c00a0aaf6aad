import { useState } from 'react';
import styled from 'styled-components/native';
import { byId } from '../../../../rules/basics/collections.js';
import { isClosed } from '../../../../rules/jobs/jobs.js';
import { BottomSheet } from '../../components/BottomSheet';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useJobs } from '../../queries/jobs';
import { dotted, inWords } from '../../utils/format';
import { sizes } from '../../utils/theme';

/** Chooses a job that people can clock in on. Work in hand is fetched apart, since a sheet may start with pages of old jobs. */
export const OpenJobsSheet = ({ onChoose, onClose }) => {
  const [search, setSearch] = useState('');
  const inProgress = useJobs({ search, stage: 'in_progress' });
  const won = useJobs({ search, stage: 'won' });
  const newest = useJobs({ search });
  const jobs = [...byId([...inProgress.rows, ...won.rows, ...newest.rows]).values()];
  return (
    <BottomSheet list title="Which job?" onClose={onClose}>
      <Padded>
        <SearchField label="Search jobs" value={search} onChange={setSearch} />
      </Padded>
      <PagedList
        list={newest}
        rows={jobs.filter((job) => !isClosed(job))}
        empty={{ title: 'No open job found', message: 'Search by its site or client.' }}
        renderRow={(job) => (
          <ListRow
            title={job.site_address}
            detail={dotted(job.ref, job.client_name, inWords(job.stage))}
            onPress={() => onChoose(job)}
          />
        )}
      />
    </BottomSheet>
  );
};

const Padded = styled.View`
  padding: 6px ${sizes.gutter}px;
`;
