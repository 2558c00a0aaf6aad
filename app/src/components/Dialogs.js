import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { usePrompts } from './prompts';
import { Toast } from './Toast';
import { Body } from './Type';

/** Draws what `ask` and `toast` were last given. */
export const Dialogs = () => {
  const question = usePrompts((prompts) => prompts.question);
  return (
    <>
      <Toast />
      {question && (
        <BottomSheet title={question.title} onClose={() => question.answer(false)}>
          {Boolean(question.message) && <Body>{question.message}</Body>}
          <Button
            label={question.yes}
            look={question.danger ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <Button label={question.no} look="secondary" onPress={() => question.answer(false)} />
        </BottomSheet>
      )}
    </>
  );
};
