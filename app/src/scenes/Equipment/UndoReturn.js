import { Button } from '../../components/Button';
import { useEquipmentActions } from '../../queries/equipment';

export const UndoReturn = ({ issue, onDone }) => {
  const { undoReturn } = useEquipmentActions();
  return <Button label="Undo the return" look="secondary" onPress={() => undoReturn(issue.id).then(onDone)} />;
};
