import { useState } from 'react';
import { isAdmin } from '../../../../rules/basics/roles.js';
import { LATE_MINUTES, NIGHT_SHIFT_HOURS } from '../../../../rules/reminders/reminders.js';
import { reminderTime } from '../../../../rules/reminders/schemas.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Column } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { toast } from '../../components/prompts';
import { TickRow } from '../../components/TickRow';
import { Heading, Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useReminderActions, useReminderSettings } from '../../queries/reminders';
import { hasNotifications, hasOngoingNotice } from '../../services/device/notifications';

const rowsFor = ({ time }) =>
  [
    {
      name: 'still_on_site',
      title: 'Still on site?',
      detail: `${hasNotifications ? 'At' : 'By email at'} ${time}, or ${NIGHT_SHIFT_HOURS} hours into a night shift`,
    },
    hasNotifications && {
      name: 'not_clocked_in',
      title: 'Not clocked in yet',
      detail: `${LATE_MINUTES} minutes after you were due`,
    },
    hasOngoingNotice && {
      name: 'clocked_in',
      title: 'Clocked in since',
      detail: 'Stays in your notifications until you clock out',
    },
  ].filter(Boolean);

const FirmsTime = ({ time }) => {
  const { setTime } = useReminderActions();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  return (
    <>
      <Button look="secondary" label="Change the firm’s time" onPress={() => setEditing(true)} />
      {editing && (
        <BottomSheet title="Still on site?" onClose={close}>
          <InlineForm
            schema={reminderTime}
            initial={{ time }}
            onSave={(values) => setTime(values).then(close)}
            submitLabel="Save time"
          >
            <Field name="time" label="Ask at" kind="time" hint="For everyone still clocked in on a day shift." />
          </InlineForm>
        </BottomSheet>
      )}
    </>
  );
};

const Choices = ({ settings }) => {
  const { choose } = useReminderActions();
  const [saving, setSaving] = useState(null);
  const save = (choice) => {
    setSaving(choice);
    choose(choice)
      .catch((error) => toast(error.message, 'danger'))
      .finally(() => setSaving(null));
  };
  return rowsFor(settings).map(({ name, ...words }) => (
    <TickRow
      key={name}
      {...words}
      ticked={saving?.[name] ?? settings[name]}
      disabled={Boolean(saving)}
      onChange={(on) => save({ [name]: on })}
    />
  ));
};

export const ClockingReminders = () => {
  const me = useMe();
  return (
    <Column $gap={8}>
      <Heading>Remind me to clock</Heading>
      <Loaded query={useReminderSettings()}>
        {(settings) => (
          <>
            <Choices settings={settings} />
            {isAdmin(me) && <FirmsTime time={settings.time} />}
          </>
        )}
      </Loaded>
      <Small>There are no reminders on a day off.</Small>
    </Column>
  );
};
