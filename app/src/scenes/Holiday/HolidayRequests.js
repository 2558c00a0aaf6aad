import { useState } from 'react';
import { askIfNeeded } from '../../components/askIfNeeded';
import { PagedList } from '../../components/PagedList';
import { toast } from '../../components/prompts';
import { Screen } from '../../components/Screen';
import { useRequestActions, useRequestsToDecide } from '../../queries/holiday';
import { DeclineSheet } from './DeclineSheet';
import { RequestCard } from './RequestCard';

const NONE = [];

export const HolidayRequests = () => {
  const query = useRequestsToDecide();
  const actions = useRequestActions();
  const [declining, setDeclining] = useState(null);
  const approve = async (request) => {
    await askIfNeeded(actions.approve(request));
    toast(`${request.name}’s time off is approved`);
  };
  const decline = async (values) => {
    await actions.decline(declining, values);
    toast(`${declining.name}’s time off is declined`);
    setDeclining(null);
  };
  return (
    <Screen list title="Time off to decide">
      <PagedList
        list={query}
        rows={query.data ?? NONE}
        empty={{ title: 'Nothing to decide', message: 'New requests appear on Home and in Week.' }}
        renderRow={(request) => (
          <RequestCard request={request} onApprove={() => approve(request)} onDecline={() => setDeclining(request)} />
        )}
      />
      {declining && <DeclineSheet request={declining} onSave={decline} onClose={() => setDeclining(null)} />}
    </Screen>
  );
};
