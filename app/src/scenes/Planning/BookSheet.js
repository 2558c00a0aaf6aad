import { useState } from 'react';
import styled from 'styled-components/native';
import { byId, sortBy } from '../../../../rules/basics/collections.js';
import { ACTIVITIES } from '../../../../rules/hours/shifts.js';
import { newJob } from '../../../../rules/jobs/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Across, Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { useAction } from '../../components/useAction';
import { useJobs, useSaveJob } from '../../queries/jobs';
import { useArchivedJobs } from '../../queries/rota';
import { dayName, dotted, inWords } from '../../utils/format';
import { onDay, TASK_OPTIONS } from '../../utils/planWords';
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

const NewJob = ({ site, onBook }) => {
  const save = useSaveJob();
  return (
    <InlineForm
      schema={newJob}
      initial={{ site_address: site || undefined }}
      onSave={(values) => save(values).then(onBook)}
      submitLabel="Add and book it"
    >
      <Field name="site_address" label="Site address" kind="name" />
      <Field name="client_name" label="Client" kind="name" />
    </InlineForm>
  );
};

const Activities = ({ date, onBook }) =>
  Object.entries(ACTIVITIES).map(([activity, name]) => (
    <Across key={activity} $wrap $gap={8}>
      <Button grow label={`${name} ${onDay(date)}`} onPress={() => onBook({ activity })} />
      <Button grow look="secondary" label={`${name} from then on`} onPress={() => onBook({ activity }, { to: null })} />
    </Across>
  ));

const ORDER = ['in_progress', 'won'];

/** One tap on a job books it. Those in the tray come first; a search also finds archived ones. */
export const BookSheet = ({ gang, date, trayItems, actions, onClose }) => {
  const [search, setSearch] = useState('');
  const [task, setTask] = useState(undefined);
  const [other, setOther] = useState(null);
  const jobs = useJobs({ search });
  const archived = useArchivedJobs(search);
  const likelyFirst = sortBy(jobs.rows, (job) => -ORDER.indexOf(job.stage));
  const waiting = trayItems.filter((item) => !item.visit_id);
  const rows = [...byId([...(search ? [] : waiting), ...likelyFirst, ...(search ? archived.rows : [])]).values()];
  const book = async (job, more) => (await actions.book(job, { gang, date, task, ...more })) && onClose();
  const title = `Book ${gang.name}, ${dayName(date)}`;

  if (other)
    return (
      <BottomSheet title={title} onClose={onClose}>
        {other === 'job' ? <NewJob site={search} onBook={book} /> : <Activities date={date} onBook={book} />}
      </BottomSheet>
    );
  return (
    <BottomSheet list title={title} onClose={onClose}>
      <Top $gap={8}>
        <Choices
          scrolls
          label="Task"
          options={TASK_OPTIONS}
          value={task}
          onChange={(chosen) => setTask(chosen === task ? undefined : chosen)}
        />
        <SearchField label="Search jobs" value={search} onChange={setSearch} />
        <Across $wrap $gap={8}>
          <Button grow look="secondary" label="New job" onPress={() => setOther('job')} />
          <Button grow look="secondary" label="Yard or Travel" onPress={() => setOther('activity')} />
        </Across>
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
