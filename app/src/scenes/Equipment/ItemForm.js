import { CATEGORIES, itemChange, newItem } from '../../../../rules/equipment/schemas.js';
import { ChoiceField } from '../../components/form/ChoiceField';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { useEquipmentActions, useItems } from '../../queries/equipment';
import { CATEGORY_LOOKS } from './wording';

const OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LOOKS[value].label }));

const REMOVE = {
  title: 'Remove this item?',
  message: 'Only an item that was never issued can be removed.',
};

export const ItemForm = ({ route }) => {
  const id = route.params?.id;
  const { saveItem, removeItem } = useEquipmentActions();
  return (
    <EditOrCreate query={useItems()} id={id} find>
      {(item) => (
        <FormScreen
          title={item ? 'Edit item' : 'New item'}
          schema={item ? itemChange : newItem}
          initial={item ?? { category: 'tool' }}
          onSave={(values) => saveItem(id, values)}
          remove={item?.qty_out === 0 && { label: 'Remove item', question: REMOVE, onRemove: () => removeItem(id) }}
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
