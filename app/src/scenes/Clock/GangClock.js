import { useState } from 'react';
import { inChargeOf } from '../../../../rules/basics/roles.js';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useClockPlan } from '../../queries/clockPlan';
import { useMe } from '../../queries/core';
import { GangTap } from './GangTap';

const MODES = [
  { value: 'in', label: 'In' },
  { value: 'move', label: 'Move' },
  { value: 'out', label: 'Out' },
];

export const GangClock = () => {
  const me = useMe();
  const plan = useClockPlan({ wholeCompany: true });
  const [chosenId, chooseGang] = useState(null);
  const [mode, setMode] = useState('in');
  const [ticksIn, setTicksIn] = useState({});
  const hasOpen = (gang) => plan.entries.some((entry) => entry.gang_id === gang.id && entry.status === 'open');
  const gangs = plan.gangs.filter((gang) => inChargeOf(me, gang.id) && (!gang.disbanded_on || hasOpen(gang)));
  const ownGangId = plan.rota.dayOf(me.id, plan.date).gang_id;
  const gang =
    [chosenId, ownGangId, ...me.led_gang_ids].map((id) => gangs.find((each) => each.id === id)).find(Boolean) ??
    gangs[0];
  const options = gangs.map((each) => ({ value: each.id, label: each.name }));
  // Who was unticked is remembered for each list until the day ends.
  const list = `${gang?.id} ${mode} ${plan.date}`;

  return (
    <Screen
      list
      title="Clock my gang"
      tabs={{ options: MODES, value: mode, onChange: setMode }}
      pinned={
        gangs.length > 1 && <Choices scrolls label="Gang" options={options} value={gang.id} onChange={chooseGang} />
      }
    >
      <Loaded tellsAge query={plan.query}>
        {() =>
          gang ? (
            <GangTap
              key={list}
              plan={plan}
              gang={gang}
              mode={mode}
              ticks={ticksIn[list] ?? {}}
              setTicks={(ticks) => setTicksIn({ ...ticksIn, [list]: ticks })}
            />
          ) : (
            <EmptyState title="No gang to clock" message="The office forms gangs in Workforce." />
          )
        }
      </Loaded>
    </Screen>
  );
};
