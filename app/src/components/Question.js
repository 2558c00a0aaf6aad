import { Button } from './Button';
import { SheetPanel } from './SheetPanel';
import { Body } from './Type';

/** What `ask` was given. */
export const Question = ({ question }) => (
  <SheetPanel title={question.title} onClose={() => question.answer(null)}>
    {Boolean(question.message) && <Body>{question.message}</Body>}
    <Button label={question.yes} look={question.danger ? 'danger' : 'primary'} onPress={() => question.answer(true)} />
    <Button label={question.no} look="secondary" onPress={() => question.answer(false)} />
  </SheetPanel>
);
