import { useMemo, useState } from 'react';
import { addDays, today } from '../../../../rules/basics/time.js';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { useWhereNow } from '../../queries/whereNow';
import { dateParam } from '../../utils/dateParam';
import { dayName, optionsFrom, recently } from '../../utils/format';
import { WeekPlan } from '../Planning/WeekPlan';
import { DayView } from './DayView';
import { FilterBar } from './FilterBar';
import { COUNTS, findPeople } from './filters';
import { ListView } from './ListView';
import { PersonSheet } from './PersonSheet';
import { SitesView } from './SitesView';

const VIEWS = { sites: SitesView, day: DayView, list: ListView };
const TABS = optionsFrom(['sites', 'day', 'week', 'list']);

const Present = ({ tabs }) => {
  const tab = tabs.value;
  const [earlier, setEarlier] = useState(null);
  const [filter, setFilter] = useState({ search: '', gangId: null, count: null });
  const [selectedId, select] = useState(null);
  const date = tab === 'day' ? earlier : null;
  const { query, view, stale } = useWhereNow(date);

  const found = useMemo(() => (view ? findPeople(view, filter) : []), [view, filter]);
  const count = !date && COUNTS.find(({ id }) => id === filter.count);
  const people = useMemo(() => (count ? found.filter(count.test) : found), [found, count]);
  const selected = view?.people.find((person) => person.user_id === selectedId);
  const View = VIEWS[tab];

  const step = (direction) => {
    const next = addDays(date ?? today(), direction);
    setEarlier(next < today() ? next : null);
  };
  const empty = view?.people.length
    ? { title: 'Nobody matches', message: 'Clear the search or the filter.' }
    : {
        title: 'Nobody to show yet',
        message: 'People appear here once they are added, put in a gang and assigned to a job.',
      };

  return (
    <Screen
      list
      wide
      title="Where now"
      note={view && !date && `as of ${recently(view.asOf)}`}
      tabs={tabs}
      pinned={
        <>
          {stale && view && (
            <Banner tone="plain" title="No connection" message={`This is how it stood at ${recently(view.asOf)}.`} />
          )}
          {view?.people.length > 0 && (
            <FilterBar
              people={date ? null : found}
              gangs={[...view.gangs.values()]}
              filter={filter}
              onChange={setFilter}
            />
          )}
          {tab === 'day' && (
            <Stepper unit="day" label={date ? dayName(date, 'ddd D MMM YYYY') : 'Today'} atEnd={!date} onStep={step} />
          )}
        </>
      }
    >
      <Loaded tellsAge query={query}>
        {() => (
          <View
            key={JSON.stringify(filter)}
            view={view}
            people={people}
            stale={stale}
            empty={empty}
            onSelect={select}
          />
        )}
      </Loaded>
      {selected && <PersonSheet person={selected} view={view} onClose={() => select(null)} />}
    </Screen>
  );
};

/** Params: the `view` on show, and for Week its `date`. */
export const WhereNow = ({ navigation, route }) => {
  const { view, date } = route.params ?? {};
  const tabs = {
    options: TABS,
    value: TABS.find(({ value }) => value === view)?.value ?? 'sites',
    onChange: (name) => navigation.setParams({ view: name }),
  };
  if (tabs.value !== 'week') return <Present tabs={tabs} />;
  return <WeekPlan tabs={tabs} date={dateParam(date)} onDate={(chosen) => navigation.setParams({ date: chosen })} />;
};
