import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { siteName } from '../../../../rules/basics/siteName.js';
import { today } from '../../../../rules/basics/time.js';
import { signedSiteLog } from '../../../../rules/siteLogs/schemas.js';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { toast } from '../../components/prompts';
import { Strong } from '../../components/Type';
import { useJob } from '../../queries/jobs';
import { useLogDraft } from '../../queries/siteLogs';
import { PhotosField } from './PhotosField';
import { SignatureField } from './SignatureField';
import { VoiceField } from './VoiceField';

/** It needs nothing from the server: the job is read only for its name. */
export const SiteLogEditor = ({ route }) => {
  const { jobId } = route.params;
  const job = useJob(jobId).data;
  const draft = useLogDraft();
  const [initial] = useState(() => ({
    id: uuid(),
    job_id: jobId,
    date: today(),
    progress: null,
    photos: [],
    signature: null,
    voice: null,
  }));

  const save = async ({ signature, signer_name: signerName, ...log }, { photos, voice }) => {
    await draft.save(log, { photos, voice, signature, signerName }, job && siteName(job.site_address));
    toast('Log saved on this phone, pending upload.');
  };

  return (
    <FormScreen title="Site log" schema={signedSiteLog} initial={initial} onSave={save}>
      {job && <Strong>{job.site_address}</Strong>}
      <Field name="date" label="Date" kind="date" />
      <Field name="progress" label="Progress" kind="long" placeholder="What was put up, altered or struck?" />
      <PhotosField hold={draft.hold} />
      <VoiceField hold={draft.hold} />
      <SignatureField />
    </FormScreen>
  );
};
