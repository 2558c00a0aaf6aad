import { Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { name } from '../../../../rules/basics/fields.js';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { today } from '../../../../rules/basics/time.js';
import { bankHolidayChange } from '../../../../rules/pay/schemas.js';
import { NATIONS } from '../../../../rules/rota/calendar.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { BottomSheet } from '../../components/BottomSheet';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { ask } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { Small } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { useMe } from '../../queries/core';
import { useBankHolidays, usePayActions } from '../../queries/pay';
import { fullDate } from '../../utils/format';

const newHoliday = bankHolidayChange.extend({ name });

const Holiday = ({ holiday, onRemove }) => {
  const [remove] = useAction(onRemove);
  return (
    <ListRow
      date={holiday.date}
      title={holiday.name}
      end={onRemove && <IconButton Icon={Trash2} label={`Remove ${holiday.name}`} tone="danger" onPress={remove} />}
    />
  );
};

export const BankHolidays = () => {
  const me = useMe();
  const [year, setYear] = useState(Number(today().slice(0, 4)));
  const [adding, setAdding] = useState(false);
  const { setBankHoliday } = usePayActions();

  const remove = async (holiday) => {
    const change = { date: holiday.date, name: null };
    const question = { title: `Make ${fullDate(holiday.date)} an ordinary day?`, yes: 'Remove it', danger: true };
    if (await ask(question)) await askIfNeeded(setBankHoliday(change));
  };
  const add = async (change) => {
    await askIfNeeded(setBankHoliday(change));
    setYear(Number(change.date.slice(0, 4)));
    setAdding(false);
  };

  return (
    <Screen
      title="Bank holidays"
      pinned={<Stepper unit="year" label={String(year)} onStep={(direction) => setYear(year + direction)} />}
      add={isAdmin(me) && { label: 'Add a bank holiday', onPress: () => setAdding(true) }}
    >
      <Small>
        For {NATIONS[me.company.nation]}. Nobody is expected on these days, and hours on them can have bands of their
        own.
      </Small>
      <Loaded query={useBankHolidays(year)}>
        {(holidays) =>
          holidays.map((holiday) => (
            <Holiday key={holiday.date} holiday={holiday} onRemove={isAdmin(me) ? () => remove(holiday) : undefined} />
          ))
        }
      </Loaded>
      {adding && (
        <BottomSheet title="Add a bank holiday" onClose={() => setAdding(false)}>
          <InlineForm schema={newHoliday} initial={{}} onSave={add} submitLabel="Add it">
            <Field name="date" label="Date" kind="date" />
            <Field name="name" label="Name" kind="name" />
          </InlineForm>
        </BottomSheet>
      )}
    </Screen>
  );
};
