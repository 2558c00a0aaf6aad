import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { isOffice } from '../../../../rules/basics/roles.js';
import { dayInWeek, hoursAndMinutes, today } from '../../../../rules/basics/time.js';
import { needsCorrecting, totalMinutes } from '../../../../rules/hours/shifts.js';
import { Button } from '../../components/Button';
import { Across, Card, Column, Grow } from '../../components/Layout';
import { Heading, Small } from '../../components/Type';
import { useMe } from '../../queries/core';
import { gangColour } from '../../utils/theme';
import { ApproveButton } from './ApproveButton';
import { EntryRow } from './EntryRow';
import { WeekGrid } from './WeekGrid';

/** One gang's week. The pending grid also shows what is approved already, ticked, so that no day looks missing. */
export const GangSheet = ({ gang, week, tab, approval }) => {
  const navigation = useNavigation();
  const me = useMe();
  const addExtra = () =>
    navigation.navigate('ExtraForm', {
      userIds: gang.people.map(({ id }) => id).join(),
      date: dayInWeek(week, today()),
    });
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
      <WeekGrid entries={entries} people={gang.people} week={week} />
      {tab === 'pending' && <ApproveButton entries={entries} approval={approval} />}
      {isOffice(me) && <Button look="quiet" label="Add an extra for the gang" onPress={addExtra} />}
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
