import styled from 'styled-components/native';
import { needsCorrecting, totalMinutes } from '../../../../rules/hours/shifts.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { Across, Card, Column, Grow } from '../../components/Layout';
import { Heading, Small } from '../../components/Type';
import { gangColour } from '../../utils/theme';
import { ApproveButton } from './ApproveButton';
import { EntryRow } from './EntryRow';
import { WeekGrid } from './WeekGrid';

/** One gang's week. The pending grid also shows what is approved already, ticked, so that no day looks missing. */
export const GangSheet = ({ gang, week, tab, approval }) => {
  if (tab === 'rejected') {
    return (
      <Column $gap={8}>
        <Heading>{gang.name}</Heading>
        {gang.entries.filter(needsCorrecting).map((entry) => (
          <EntryRow key={entry.id} entry={entry} named />
        ))}
      </Column>
    );
  }

  const entries = gang.entries.filter((entry) => (tab === 'approved' ? entry.status === 'approved' : !entry.dismissed));
  return (
    <Sheet $gap={8}>
      <Across $gap={8}>
        <Dot $fill={gangColour(gang)} />
        <Grow>
          <Heading>{gang.name}</Heading>
        </Grow>
        <Small bold>{hoursAndMinutes(totalMinutes(entries))}</Small>
      </Across>
      <WeekGrid entries={entries} week={week} />
      {tab === 'pending' && <ApproveButton entries={entries} approval={approval} />}
    </Sheet>
  );
};

const Sheet = styled(Card)`
  padding: 12px 10px;
`;

const Dot = styled.View`
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background-color: ${({ $fill }) => $fill};
`;
