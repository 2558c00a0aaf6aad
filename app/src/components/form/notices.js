import { getIn } from 'formik';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Across, Column } from '../Layout';

const AFTER_LOST_REPLY = {
  unknown: {
    tone: 'warn',
    title: 'Not confirmed yet',
    message: 'The server cannot be reached, so this may not be saved. Saving again is safe: it is only stored once.',
  },
  saved: {
    tone: 'good',
    title: 'It was saved',
    message: 'The reply was lost, but the server has it. If you change anything, save again to correct it.',
  },
  not_saved: { tone: 'danger', title: 'Not saved', message: 'It did not reach the server. Save it again.' },
};

const REMOVED = {
  tone: 'danger',
  title: 'This has been removed',
  message: 'Someone removed it while it was open, so it cannot be saved.',
};

const theirChange = ({ fields, base }, name) => {
  const { label, describe } = fields.get(name) ?? {};
  if (!label) return 'They changed the same details as you.';
  if (base[name] === null || base[name] === undefined) return `They emptied “${label}”.`;
  const theirs = describe(base[name]);
  return theirs ? `They changed “${label}” to ${theirs}.` : `They changed “${label}”.`;
};

const Clash = ({ form }) => (
  <Column $gap={8}>
    <Banner
      role="alert"
      title="Someone else has just changed this"
      message={form.clashes.map((name) => theirChange(form, name)).join('\n')}
    />
    <Across $wrap $gap={8}>
      <Button grow look="secondary" label="Keep mine" onPress={form.keepMine} />
      <Button grow look="secondary" label="Use theirs" onPress={form.takeTheirs} />
    </Across>
  </Column>
);

// A wrong field may be scrolled out of sight, so it is also named at the top.
const wrongFields = ({ fields, errors }) => {
  const wrong = [...fields].filter(([name]) => getIn(errors, name)).map(([, field]) => `“${field.label}”`);
  return wrong.length > 0 && `Check ${wrong.join(', ')}.`;
};

/** What a form has to say about being saved, or null. `nameFields` is for one that may be taller than the screen. */
export const noticeFor = (form, { nameFields } = {}) => {
  if (form.removed) return <Banner role="alert" {...REMOVED} />;
  if (form.clashes.length && !form.isSubmitting) return <Clash form={form} />;
  const complaint = (nameFields && wrongFields(form)) || form.failure;
  const title = form.lostReply === 'saved' ? 'Your changes were not saved' : nameFields && 'Not saved';
  if (complaint) return <Banner role="alert" tone="danger" title={title} message={complaint} />;
  return form.lostReply ? <Banner role="alert" {...AFTER_LOST_REPLY[form.lostReply]} /> : null;
};
