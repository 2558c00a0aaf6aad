import { Columns3 } from 'lucide-react-native';
import { Fragment, useState } from 'react';
import { IMPORT_KINDS } from '../../../../rules/imports/fields.js';
import { Banner } from '../../components/Banner';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';
import { ListRow } from '../../components/ListRow';
import { TickRow } from '../../components/TickRow';
import { counted } from '../../utils/format';

const NOT_USED = { value: '', label: 'Not used' };

/** The columns, with what the user has chosen laid over what the server matched. */
const columnsOf = (layout, chosen) =>
  layout.columns.map((column, place) => ({
    place,
    title: column.heading || `Column ${place + 1}`,
    example: column.example,
    field: (chosen ? chosen[place] : column.field) ?? '',
  }));

/** Which sheet is read and what each of its columns holds, with a panel for changing that. */
export const Columns = ({ kind, layout, choices, onChoose }) => {
  const [isOpen, setOpen] = useState(false);
  const [editing, setEditing] = useState(null);
  const { fields } = IMPORT_KINDS[kind];
  const options = [NOT_USED, ...Object.entries(fields).map(([value, { label }]) => ({ value, label }))];
  const columns = columnsOf(layout, choices.columns);
  const filled = columns.filter((column) => column.example);
  const unused = filled.filter((column) => !column.field).map((column) => column.title);

  // A field is in one column only, so choosing it here takes it from any other.
  const match = (place, field) => {
    const elsewhere = (column) => (column.field === field ? '' : column.field);
    onChoose({ columns: columns.map((column) => (column.place === place ? field : elsewhere(column))) });
    setEditing(null);
  };

  return (
    <>
      {layout.sheets.length > 1 && (
        <Labelled label="Sheet">
          <Choices
            label="Sheet"
            options={layout.sheets.map((name) => ({ value: name, label: name }))}
            value={layout.sheet}
            onChange={(sheet) => onChoose({ sheet, columns: null, has_headings: null, answers: {} })}
          />
        </Labelled>
      )}
      {Boolean(layout.error) && <Banner role="alert" tone="danger" message={layout.error} />}
      <ListRow
        Icon={Columns3}
        title={`${counted(filled.length - unused.length, 'column')} matched`}
        detail={unused.length ? `Not used: ${unused.join(', ')}` : 'Tap to check or change them'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Columns" onClose={() => setOpen(false)}>
          <TickRow
            title="The sheet has headings"
            detail={layout.heading_row && `In row ${layout.heading_row}`}
            ticked={choices.has_headings ?? Boolean(layout.heading_row)}
            onChange={(ticked) => onChoose({ has_headings: ticked })}
          />
          {filled.map(({ place, title, example, field }) => (
            <Fragment key={place}>
              <ListRow
                title={title}
                detail={example}
                aria-expanded={editing === place}
                end={<Chip label={fields[field]?.label ?? NOT_USED.label} tone={field ? 'good' : 'warn'} />}
                onPress={() => setEditing(editing === place ? null : place)}
              />
              {editing === place && (
                <Choices
                  label={`${title} holds`}
                  options={options}
                  value={field}
                  onChange={(next) => match(place, next)}
                />
              )}
            </Fragment>
          ))}
          <Button label="Done" onPress={() => setOpen(false)} />
        </BottomSheet>
      )}
    </>
  );
};
