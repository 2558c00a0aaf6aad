import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useOutbox } from '../../queries/outbox';
import { counted } from '../../utils/format';
import { describeItem } from '../Outbox/describeItem';
import { CompanySwitcher } from './CompanySwitcher';
import { DeleteAccountButton } from './DeleteAccountButton';
import { SignOutButton } from './SignOutButton';

export const Leaver = () => {
  const { company } = useMe();
  const { items } = useOutbox();
  const refused = items.filter((item) => item.state === 'refused');
  const waiting = items.length - refused.length;
  return (
    <Screen title="Putlog">
      <Body>
        You no longer work for {company.name}. For 14 days, this phone can still send hours that you clocked before you
        left.
      </Body>
      {waiting > 0 && (
        <Banner message={`${counted(waiting, 'tap')} still to send. Keep the app open where there is signal.`} />
      )}
      {refused.length > 0 && (
        <Banner
          tone="danger"
          message={`${counted(refused.length, 'tap')} not accepted. Tell the office about these hours.`}
        />
      )}
      {refused.map((item) => (
        <ListRow key={item.id} {...describeItem(item)} />
      ))}
      {!items.length && <Banner tone="good" message="The office has everything from this phone." />}
      <CompanySwitcher />
      <SignOutButton />
      <DeleteAccountButton />
    </Screen>
  );
};
