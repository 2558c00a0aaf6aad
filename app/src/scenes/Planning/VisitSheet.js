import { useNavigation } from '@react-navigation/native';
import { byId } from '../../../../rules/basics/collections.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { addDays, daysBetween, daysFrom, today, weekStart } from '../../../../rules/basics/time.js';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Detail } from '../../components/Detail';
import { Labelled } from '../../components/form/Labelled';
import { Across } from '../../components/Layout';
import { Body, Small } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { dayName, dotted } from '../../utils/format';
import { describeDates, TASK_OPTIONS, taskName } from '../../utils/planWords';
import { DayStrip } from './DayStrip';
import { forgetLastChange } from './usePlanActions';
import { siteOfVisit } from './words';

const FEW_GANGS = 8;

const GangChoices = ({ gangs, gangId, onChoose }) => (
  <Labelled label="Move to gang">
    <Choices
      scrolls={gangs.length > FEW_GANGS}
      label="Move to gang"
      options={gangs.map((gang) => ({ value: gang.id, label: gang.name }))}
      value={gangId}
      onChange={(id) => id !== gangId && onChoose(byId(gangs).get(id))}
    />
  </Labelled>
);

/** All that dragging does, by taps. A visit that is already running changes from `date`. */
const Changes = ({ visit, date, rota, gangs, actions, onClose }) => {
  const gang = rota.gangs.get(visit.gang_id);
  const stops = rota.visitsOf(gang.id, date);
  const [before, after] = [-1, 1].map((step) => stops[stops.indexOf(visit) + step]);
  const [run] = useAction((change) => change().then(onClose));
  const nextWorkingDay = (step) =>
    daysFrom(visit.to, 14)
      .map((_, index) => addDays(visit.to, step * (index + 1)))
      .find(rota.isWorkingDay);
  const moveTo = (to) => {
    if (to < today()) throw invalid('That day has passed.');
    return actions.move(visit, date, { gang, days: daysBetween(date, to) });
  };
  const button = (label, change, look = 'secondary') => (
    <Button grow look={look} label={label} onPress={() => change().then(onClose)} />
  );

  return (
    <>
      {visit.from < date && <Small>Changes apply from {dayName(date)}. Earlier days stay as they are.</Small>}
      <Choices
        label="Task"
        options={TASK_OPTIONS}
        value={visit.task}
        onChange={(task) => run(() => actions.change(visit, date, { task }))}
      />
      <Labelled label="Move to day">
        <DayStrip date={date} onChange={(to) => to !== date && run(() => moveTo(to))} />
      </Labelled>
      {gangs.length > 1 && (
        <GangChoices
          gangs={gangs}
          gangId={gang.id}
          onChoose={(other) => run(() => actions.move(visit, date, { gang: other, days: 0 }))}
        />
      )}
      <Across $wrap $gap={8}>
        {Boolean(visit.to) && button('A day longer', () => actions.stretch(visit, date, nextWorkingDay(1)))}
        {visit.to > date &&
          button('A day shorter', () => actions.stretch(visit, date, [date, nextWorkingDay(-1)].sort()[1]))}
        {before && button('Earlier in the day', () => actions.putBefore(visit, before, date))}
        {after && button('Later in the day', () => actions.putBefore(after, visit, date))}
        {button('A week later', () => moveTo(addDays(date, 7)))}
        {button(
          visit.from < date ? `Remove from ${dayName(date, 'ddd')}` : 'Remove',
          () => actions.remove(visit, date),
          'danger',
        )}
      </Across>
    </>
  );
};

export const VisitSheet = ({ visit, date, rota, gangs, actions, onClose }) => {
  const navigation = useNavigation();
  const job = rota.jobs.get(visit.job_id);
  const priced = visit.to
    ? { from: visit.from, to: visit.to }
    : { from: [visit.from, weekStart(date)].sort()[1], to: date };
  const isFirstStop = rota.visitsOf(visit.gang_id, date)[0] === visit;
  const go = (screen, params) => {
    if (screen === 'AssignmentForm') forgetLastChange();
    onClose();
    navigation.navigate(screen, params);
  };
  return (
    <BottomSheet title={siteOfVisit(rota, visit)} onClose={onClose}>
      <Body>
        {dotted(
          rota.gangs.get(visit.gang_id).name,
          describeDates(visit),
          taskName(visit.task),
          isFirstStop ? rota.startTimeOf(visit, date) : visit.start_time,
          job?.client_name,
        )}
      </Body>
      <Detail label="Note for the gang" value={visit.note} />
      {actions && date >= today() && <Changes {...{ visit, date, rota, gangs, actions, onClose }} />}
      {Boolean(job) && (
        <Across $wrap $gap={8}>
          {actions && (
            <Button
              grow
              look="quiet"
              label="Time, note and dates"
              onPress={() => go('AssignmentForm', { jobId: job.id, id: visit.id, date })}
            />
          )}
          {actions && (
            <Button
              grow
              look="quiet"
              label="Add a price"
              onPress={() => go('PriceForm', { jobId: job.id, gangId: visit.gang_id, ...priced })}
            />
          )}
          <Button grow look="quiet" label="Open the job" onPress={() => go('Job', { id: job.id })} />
        </Across>
      )}
    </BottomSheet>
  );
};
