import { CATEGORIES, itemChange } from '../../../../rules/equipment/schemas.js';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ask } from '../../components/prompts';
import { useEquipmentActions, useItems } from '../../queries/equipment';
import { CATEGORY_LOOKS } from './wording';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

const REMOVE = {
  title: 'Remove this item?',
  message: 'Only an item that was never issued can be removed.',
  yes: 'Remove',
  danger: true,
};

export const ItemForm = ({ navigation, route }) => {
  const id = route.params?.id;
  const { saveItem, removeItem } = useEquipmentActions();
  const confirmRemove = async () => (await ask(REMOVE)) && removeItem(id).then(navigation.goBack);
  return (
    <EditOrCreate query={useItems()} id={id} find>
      {(item) => (
        <FormScreen
          title={item ? 'Edit item' : 'New item'}
          schema={itemChange}
          initial={item ?? { category: 'tool' }}
          onSave={(values) => saveItem(id, values)}
          footer={item?.qty_out === 0 && <Button label="Remove item" look="danger" onPress={confirmRemove} />}
        >
          <Field name="name" label="Name" />
          <ChoiceField name="category" label="Category" options={OPTIONS} />
          <Field
            name="size"
            label="Size (optional)"
            kind="capitals"
            hint="Leave it empty to give the size each time you issue it."
          />
        </FormScreen>
      )}
    </EditOrCreate>
  );
};
