import { useState } from 'react';
import { Refusal } from '../../../../rules/basics/refusal.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ask } from '../../components/prompts';
import { TickRow } from '../../components/TickRow';
import { Small } from '../../components/Type';
import { useConfirmImport, useImportProgress } from '../../queries/imports';
import { counted } from '../../utils/format';
import { adviceOn, invitesInWords, titlesInWords, WORDING } from './wording';

const MOST_NAMED = 10;

const askAboutOffice = (people) => {
  const named = people.slice(0, MOST_NAMED).map(({ name, role, email }) => `${name}, ${role}: ${email ?? 'no email'}`);
  const others = people.length > MOST_NAMED ? [`and ${people.length - MOST_NAMED} more`] : [];
  return ask({
    title: 'Let them see everyone’s pay?',
    message: ['Whoever signs in with these emails will see the whole firm.', ...named, ...others].join('\n'),
    yes: 'Import',
  });
};

const noticeOf = (error) =>
  error instanceof Refusal && error.status < 500
    ? { title: 'Not imported', message: error.message }
    : { title: 'Not confirmed yet', message: `${error.message} Pressing Import again will not add anything twice.` };

/** What is left to choose about a preview, and the button that imports it. */
export const Confirm = ({ kind, source, query, choices, onChoose, onImported }) => {
  const confirm = useConfirmImport(kind, source);
  const [leaveOut, setLeaveOut] = useState(false);
  const [invite, setInvite] = useState(false);
  const [notice, setNotice] = useState(null);
  const [importing, setImporting] = useState(false);
  const done = useImportProgress(importing);
  const { added, changed, problems, offers } = query.data;
  const invites = invite ? offers.invites : 0;

  const submit = async () => {
    if (offers.office?.length && !(await askAboutOffice(offers.office))) return;
    setImporting(true);
    try {
      onImported(await confirm(query.data, { ...choices, leave_out_problems: leaveOut, invite }));
    } catch (error) {
      setNotice(noticeOf(error));
      if (error.status === 409) await query.refetch();
    } finally {
      setImporting(false);
    }
  };

  const nextStep = () => {
    if (query.isFetching) return <Small centred>Checking the rows again…</Small>;
    if (problems.length && !leaveOut) return <Small>{adviceOn(query.data)}</Small>;
    if (added + changed)
      return <Button label={`Import ${counted(added + changed, ...WORDING[kind].nouns)}`} onPress={submit} />;
    if (invites) return <Button label={`Send ${counted(invites, 'invite')}`} onPress={submit} />;
    return <Small>There is nothing to add or change.</Small>;
  };

  return (
    <>
      {offers.unknown_titles?.length > 0 && (
        <TickRow
          title="These are workers"
          detail={titlesInWords(offers.unknown_titles)}
          ticked={choices.unknown_titles_are_workers}
          onChange={(ticked) => onChoose({ unknown_titles_are_workers: ticked })}
        />
      )}
      {offers.roles_and_emails > 0 && (
        <TickRow
          title="Change roles and emails too"
          detail={`The sheet has a different one for ${counted(offers.roles_and_emails, 'person', 'people')}`}
          ticked={choices.change_roles_and_emails}
          onChange={(ticked) => onChoose({ change_roles_and_emails: ticked })}
        />
      )}
      {offers.invites > 0 && (
        <TickRow title="Email invites" detail={invitesInWords(offers)} ticked={invite} onChange={setInvite} />
      )}
      {problems.length > 0 && (
        <TickRow
          title={`Leave out ${counted(problems.length, 'row with a problem', 'rows with problems')}`}
          ticked={leaveOut}
          onChange={setLeaveOut}
        />
      )}
      {notice && <Banner role="alert" tone="danger" {...notice} />}
      {Boolean(done) && <Banner role="status" title={`Saving: ${Math.floor(100 * done)}% done`} />}
      {nextStep()}
    </>
  );
};
