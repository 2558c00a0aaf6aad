import { useState } from 'react';
import { stageMove } from '../../../../rules/jobs/schemas.js';
import { movesFrom } from '../../../../rules/jobs/stages.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Across } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { useRest } from '../../components/useRest';
import { useJobActions } from '../../queries/jobs';
import { inWords, optionsFrom } from '../../utils/format';

const COMPLETE = {
  title: 'Is the job complete?',
  message: 'It comes off its gangs’ rota, so they will no longer be offered it.',
  yes: 'Yes, completed',
};

export const StageButtons = ({ job }) => {
  const { move } = useJobActions(job);
  const [goingBack, setGoingBack] = useState(false);
  const [moving, setMoving] = useState(false);
  const [resting, rest] = useRest();
  const { forward, back } = movesFrom(job.stage);
  const backLabel = job.stage === 'lost' ? 'Reopen' : 'Move back';
  // The next stage's button is drawn before the move has finished, in the same place.
  const goForward = async (stage) => {
    if (stage === 'completed' && !(await ask(COMPLETE))) return;
    setMoving(true);
    await move({ stage })
      .then(rest)
      .finally(() => setMoving(false));
  };

  return (
    <>
      <Across $wrap $gap={8}>
        {forward.map((stage) => (
          <Button
            key={stage}
            grow
            disabled={moving || resting}
            label={`Mark ${inWords(stage).toLowerCase()}`}
            look={stage === 'lost' ? 'secondary' : 'primary'}
            onPress={() => goForward(stage)}
          />
        ))}
        {back.length > 0 && <Button grow look="secondary" label={backLabel} onPress={() => setGoingBack(true)} />}
      </Across>
      {goingBack && (
        <BottomSheet title={backLabel} onClose={() => setGoingBack(false)}>
          <InlineForm
            schema={stageMove}
            initial={{ stage: back[back.length - 1] }}
            onSave={(values) => move(values).then(() => setGoingBack(false))}
            submitLabel="Move the job"
          >
            <ChoiceField name="stage" label="Back to" options={optionsFrom(back)} />
            <Field name="reason" label="Reason (optional)" hint="Kept in the job’s history with your name." />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};
