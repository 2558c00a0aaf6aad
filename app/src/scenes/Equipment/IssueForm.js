import { newIssue } from '../../../../rules/equipment/schemas.js';
import { today } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { PickerField } from '../../components/form/PickerField';
import { useEquipmentActions, useItems } from '../../queries/equipment';
import { PersonField } from '../Workforce/PersonField';
import { kindAndSize } from './wording';

export const IssueForm = ({ navigation }) => {
  const items = useItems();
  const { issue } = useEquipmentActions();
  const options = items.rows.map((item) => ({ id: item.id, title: item.name, detail: kindAndSize(item) }));
  return (
    <FormScreen title="Issue an item" schema={newIssue} initial={{ qty: 1, issued_on: today() }} onSave={issue}>
      {({ values }) => (
        <>
          <PickerField
            name="item_id"
            label="Item"
            list={items}
            options={options}
            emptyMessage="Add an item to the catalogue first."
          />
          <Button look="quiet" label="Add an item to the catalogue" onPress={() => navigation.navigate('ItemForm')} />
          <PersonField name="user_id" label="Worker" />
          <Field name="qty" label="Quantity" kind="number" inputMode="numeric" selectTextOnFocus />
          <Field
            name="size"
            label="Size (optional)"
            kind="capitals"
            placeholder={items.rows.find((item) => item.id === values.item_id)?.size ?? ''}
          />
          <Field name="issued_on" label="Issued on" kind="date" />
        </>
      )}
    </FormScreen>
  );
};
