import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { refusalOf } from '../../../../rules/basics/refusal.js';
import { checkTimes } from '../../../../rules/hours/shifts.js';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Across, Card } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Body, Small } from '../../components/Type';
import { useClocking } from '../../queries/clocking';
import { useOutbox } from '../../queries/outbox';
import { dotted } from '../../utils/format';
import { describeItem } from './describeItem';

const DISCARD = {
  title: 'Discard this?',
  message: 'It is only on this phone, so the office will never get it.',
  yes: 'Discard',
  danger: true,
};

const useRemedy = (items) => {
  const [first] = items;
  const lastOf = (kind) => items.filter((item) => item.kind === kind).pop();
  const finish = lastOf('clock_out');
  const { replace } = useOutbox();
  const navigation = useNavigation();
  const { claimShift, clockOut } = useClocking();
  if (first.kind === 'clock_out')
    return { label: 'Enter the finish time', onPress: () => navigation.navigate('FinishForm', { id: first.entry_id }) };
  if (first.kind === 'site_log')
    return { label: 'View and send', onPress: () => navigation.navigate('RefusedLog', { id: first.body.id }) };
  if (first.kind !== 'clock_in') return { label: 'Send again', onPress: () => replace([first.id], items) };

  const { body, label } = first;
  if (!finish && !body.out_at) return { label: 'Clock out', onPress: () => clockOut([{ ...label, ...body }]) };
  const notes = [(lastOf('note') ?? first).body.note, finish?.body.note];
  const breaks = [
    finish?.body.break_minutes,
    lastOf('break')?.body.break_minutes,
    finish?.body.day_break_minutes,
    body.break_minutes,
  ];
  const shift = {
    ...body,
    out_at: finish?.body.out_at ?? body.out_at,
    break_minutes: breaks.find(Boolean) ?? 0,
    note: notes.filter(Boolean).join('\n').slice(0, LIMITS.note),
  };
  if (!finish || refusalOf(() => checkTimes(shift)))
    return { label: 'Correct and send', onPress: () => navigation.navigate('MissedShift', { entryId: body.id }) };
  const reason = `Clocked on the phone but not accepted: ${first.error}`;
  return {
    label: 'Send as a missed shift',
    onPress: () => claimShift([{ id: label.user_id, name: label.user_name }], label, { ...shift, reason }),
  };
};

/** Something that the server turned down, with whatever needed it. It stays until it is sent another way or discarded. */
export const RefusedCard = ({ items }) => {
  const { discard } = useOutbox();
  const remedy = useRemedy(items);
  return (
    <Card $gap={8}>
      <Across>
        <Chip label="Not accepted" tone="danger" />
      </Across>
      <Body bold>{items[0].error}</Body>
      {items.map((item) => (
        <Small key={item.id} selectable>
          {dotted(describeItem(item).title, describeItem(item).detail)}
        </Small>
      ))}
      <Across $wrap>
        <Button grow {...remedy} />
        <Button
          grow
          look="danger"
          label="Discard"
          onPress={async () => (await ask(DISCARD)) && discard(items.map((item) => item.id))}
        />
      </Across>
    </Card>
  );
};
