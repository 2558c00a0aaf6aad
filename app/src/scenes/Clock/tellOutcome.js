import { toast } from '../../components/prompts';

/** For a tap whose screen closes at once: says that it is saved, and then what became of it. */
export const tellOutcome = (waitForOutcome) => {
  toast('Pending · saved on this phone');
  waitForOutcome().then((outcome) => {
    if (outcome === 'sent') toast('Sent · the office has it');
    else if (outcome !== 'pending') toast(`Not accepted. ${outcome.error} It is in the Outbox.`, 'danger');
  });
};
