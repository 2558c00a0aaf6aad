import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { nowInstant } from '../../../rules/basics/time.js';
import { TOPIC } from '../../../rules/basics/topics.js';
import { DEFAULT_SETTINGS } from '../../../rules/reminders/reminders.js';
import { useOnline } from '../services/api';
import { reportCrash } from '../services/crashReports';
import { askOnceToNotify } from '../services/push/phoneChannel';
import { holdReminders, NO_REMINDERS, planReminders } from '../services/push/reminders';
import { useClockPlan } from './clockPlan';
import { readOptions, useMe, useWrite } from './core';

const report = (error) => reportCrash(error, { where: 'Setting reminders' });

export const useReminderSettings = () =>
  useQuery(readOptions(useMe().id, '/reminders', { topics: [TOPIC.notices], keep: true }));

export const useReminderActions = () => {
  const write = useWrite(TOPIC.notices);
  return {
    choose: (choices) => write('PATCH', '/reminders', choices),
    setTime: (values) => write('PUT', '/reminders/time', values),
  };
};

const useReminderPlan = () => {
  const me = useMe();
  const { rota, entries, openEntryOf } = useClockPlan();
  const settings = useReminderSettings().data ?? DEFAULT_SETTINGS;
  const own = entries.filter((entry) => entry.user_id === me.id);
  const person = { userId: me.id, rota, entries: own, open: openEntryOf(me.id), settings };
  // As text, so that the phone is troubled only when the plan has really changed.
  const text = JSON.stringify(me.active ? planReminders(person, nowInstant()) : NO_REMINDERS);
  return useMemo(() => JSON.parse(text), [text]);
};

/** Keeps the phone's reminders in step with the rota and the person's taps, sent or not. */
export const useRemindersOnPhone = () => {
  const plan = useReminderPlan();
  const online = useOnline();
  const [asked, setAsked] = useState(false);
  useEffect(() => {
    askOnceToNotify().then(() => setAsked(true), report);
  }, []);
  useEffect(() => {
    const hold = () => holdReminders(plan).catch(report);
    hold();
    // Notifications may have been allowed in the phone's settings meanwhile.
    const watch = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => watch.remove();
  }, [plan, online, asked]);
};

export const useNoReminders = () =>
  useEffect(() => {
    holdReminders(NO_REMINDERS).catch(report);
  }, []);
