import { siteName } from '../../../../rules/basics/siteName.js';
import { today } from '../../../../rules/basics/time.js';
import { signedSiteLog } from '../../../../rules/siteLogs/schemas.js';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { toast } from '../../components/prompts';
import { Strong } from '../../components/Type';
import { useJob } from '../../queries/jobs';
import { useLogDraft, useQueueLog } from '../../queries/siteLogs';
import { PhotosField } from './PhotosField';
import { SignatureField } from './SignatureField';
import { VoiceField } from './VoiceField';

const withFileCount = (values) => ({
  ...values,
  file_count: [...values.photos, values.voice, values.signature].filter(Boolean).length,
});

/** It needs nothing from the server: the job is read only for its name. `site` names a job that this phone may not have. */
export const SiteLogEditor = ({ route }) => {
  const { jobId, site } = route.params;
  const address = useJob(jobId).data?.site_address ?? site;
  const draft = useLogDraft(jobId);
  const queueLog = useQueueLog();
  if (!draft) return null;

  const save = async ({ signature, signer_name: signerName, ...log }, { photos, voice }) => {
    await queueLog(log, { photos, voice, signature, signerName }, address && siteName(address));
    toast('Log saved on this phone, pending upload.');
  };

  return (
    <FormScreen
      title="Site log"
      schema={signedSiteLog}
      initial={{ job_id: jobId, date: today(), progress: null, photos: [], signature: null, voice: null }}
      draft={draft}
      toRequest={withFileCount}
      onSave={save}
    >
      {Boolean(address) && <Strong>{address}</Strong>}
      <Field name="date" label="Date" kind="date" />
      <Field name="progress" label="Progress" kind="long" placeholder="What was put up, altered or struck?" />
      <PhotosField />
      <VoiceField />
      <SignatureField />
    </FormScreen>
  );
};
