import { SheetModal, SHEETS_ASK } from './BottomSheet';
import { usePrompts } from './prompts';
import { Question } from './Question';
import { QUESTION, useIsAnySheetOpen, useSheetTurn } from './sheetStack';
import { Toast } from './Toast';

const QuestionSheet = ({ question }) => (
  <SheetModal turn={useSheetTurn(QUESTION)} title={question.title} onClose={() => question.answer(null)}>
    <Question question={question} />
  </SheetModal>
);

/** Draws what `ask` and `toast` were last given. */
export const Dialogs = () => {
  const question = usePrompts((prompts) => prompts.question);
  const isLeftToSheet = useIsAnySheetOpen() && SHEETS_ASK;
  return (
    <>
      <Toast />
      {question && !isLeftToSheet && <QuestionSheet question={question} />}
    </>
  );
};
