import { RULES_VERSION } from '../../../../rules/basics/version.js';
import { Banner } from '../../components/Banner';
import { useMe } from '../../queries/core';
import { takeUpdate } from '../../services/device/host';

const WORDS = {
  title: 'Update Putlog',
  message: 'This version may show hours or pay wrongly. Your taps are still being sent.',
};

export const UpdatePrompt = () =>
  useMe().outdated_rules === RULES_VERSION && (
    <Banner {...WORDS} action={takeUpdate && 'Update'} onPress={takeUpdate} />
  );
