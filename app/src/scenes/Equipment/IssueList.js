import { useState } from 'react';
import { isOffice } from '../../../../rules/basics/roles.js';
import { Chip } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Body, Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { useIssues } from '../../queries/equipment';
import { CATEGORY_LOOKS, datesOf, kindAndSize, whatWasIssued } from './wording';
import { ReturnSheet } from './ReturnSheet';

/** Everyone's issues, or with `userId` one person's. */
export const IssueList = ({ userId, search, returned }) => {
  const office = isOffice(useMe());
  const issues = useIssues({ user_id: userId, search, returned });
  const [chosen, setChosen] = useState(null);
  const none = returned
    ? { title: 'Nothing has been returned' }
    : { title: 'Nothing is issued', message: 'Tools, PPE and workwear appear here when the office issues them.' };

  return (
    <>
      <PagedList
        list={issues}
        empty={search ? { title: 'Nothing matches' } : none}
        renderRow={(issue) => (
          <ListRow
            Icon={CATEGORY_LOOKS[issue.category].Icon}
            title={whatWasIssued(issue)}
            end={issue.user_active ? undefined : <Chip label="Left" tone="warn" />}
            onPress={office ? () => setChosen(issue) : undefined}
          >
            {!userId && <Body>{issue.user_name}</Body>}
            <Small>{kindAndSize(issue)}</Small>
            <Small>{datesOf(issue)}</Small>
          </ListRow>
        )}
      />
      {chosen && <ReturnSheet issue={chosen} onClose={() => setChosen(null)} />}
    </>
  );
};
