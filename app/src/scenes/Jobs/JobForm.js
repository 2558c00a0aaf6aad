import { pick } from '../../../../rules/basics/collections.js';
import { jobChange, newJob } from '../../../../rules/jobs/schemas.js';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useJob, useSaveJob } from '../../queries/jobs';

const FIELDS = ['client_name', 'site_address', 'ref', 'agreed_value_pence', 'start_date'];

export const JobForm = ({ navigation, route }) => {
  const id = route.params?.id;
  const save = useSaveJob(id);
  return (
    <EditOrCreate query={useJob(id)} id={id}>
      {(job) => (
        <FormScreen
          title={job ? 'Edit job' : 'New job'}
          schema={job ? jobChange : newJob}
          initial={pick(job ?? {}, FIELDS)}
          onSave={save}
          onSaved={job ? undefined : (added) => navigation.replace('Job', { id: added.id })}
        >
          <Field name="client_name" label="Client" kind="name" />
          <Field
            name="site_address"
            label="Site address"
            kind="name"
            hint="The part before the first comma is the site’s short name."
          />
          <Field name="agreed_value_pence" label="Agreed value (optional)" kind="money" />
          <Field name="start_date" label="Start date (optional)" kind="date" />
          <Field name="ref" label="Reference (optional)" kind="capitals" hint="Numbered for you if empty." />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
