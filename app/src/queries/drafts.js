import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { openDraft } from '../services/drafts';
import { useMe } from './core';

const openForms = new Set();

// A screen that has been left stays mounted while it slides away.
const isInItsStack = ({ navigation, route }) => navigation.getState().routes.some(({ key }) => key === route.key);

/**
 * For a FormScreen's `draft`: see `openDraft`. A draft has one form. If that is open under another tab, this returns null,
 * closes its own screen and goes to the other.
 */
export const useDraft = (name, filesIn) => {
  const { id: userId } = useMe();
  const [navigation, route] = [useNavigation(), useRoute()];
  const [form] = useState({ userId, name, navigation, route });
  const [other] = useState(() =>
    [...openForms].find((open) => open.userId === userId && open.name === name && isInItsStack(open)),
  );
  const [draft] = useState(() => (other ? null : openDraft(userId, name, filesIn)));
  useEffect(() => {
    if (!other) {
      openForms.add(form);
      return () => openForms.delete(form);
    }
    form.navigation.goBack();
    other.navigation.navigate(other.route.name, other.route.params);
    return undefined;
  }, [form, other]);
  return draft;
};
