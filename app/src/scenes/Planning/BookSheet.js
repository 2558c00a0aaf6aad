import { useState } from 'react';
import styled from 'styled-components/native';
import { byId, sortBy } from '../../../../rules/basics/collections.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Choices } from '../../components/Choices';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../components/useAction';
import { useJobs } from '../../queries/jobs';
import { useArchivedJobs } from '../../queries/rota';
import { dayName, dotted, inWords } from '../../utils/format';
import { TASK_OPTIONS } from '../../utils/planWords';
import { sizes } from '../../utils/theme';

const JobRow = ({ job, onBook }) => {
  const [book] = useAction(() => onBook(job));
  return (
    <ListRow
      title={job.site_address}
      detail={dotted(job.ref, job.client_name, job.archived ? 'Archived' : inWords(job.stage))}
      onPress={book}
    />
  );
};

const ORDER = ['in_progress', 'won'];

/** One tap on a job books it. Those that are waiting for a visit come first; a search also finds archived ones. */
export const BookSheet = ({ gang, date, waitingJobs, actions, onClose }) => {
  const [search, setSearch] = useState('');
  const [task, setTask] = useState(null);
  const jobs = useJobs({ search });
  const archived = useArchivedJobs(search);
  const likelyFirst = sortBy(jobs.rows, (job) => -ORDER.indexOf(job.stage));
  const rows = [...byId([...(search ? [] : waitingJobs), ...likelyFirst, ...(search ? archived.rows : [])]).values()];
  const book = async (job) => (await actions.book(job, { gang, date, task })) && onClose();

  return (
    <BottomSheet list title={`Book ${gang.name}, ${dayName(date)}`} onClose={onClose}>
      <Top $gap={8}>
        <Choices
          scrolls
          label="Task"
          options={TASK_OPTIONS}
          value={task}
          onChange={(chosen) => setTask(chosen === task ? null : chosen)}
        />
        <SearchField label="Search jobs" value={search} onChange={setSearch} />
      </Top>
      <PagedList
        list={jobs}
        rows={rows}
        empty={{ title: search ? 'No job matches' : 'No jobs yet' }}
        renderRow={(job) => <JobRow job={job} onBook={book} />}
      />
    </BottomSheet>
  );
};

const Top = styled(Column)`
  padding: 4px ${sizes.gutter}px 0px;
`;
