// What a day shows in place of visits.
import { StyleSheet, View } from 'react-native';
import { today } from '../../../../rules/basics/time.js';
import { Button } from '../../components/Button';
import { Tap } from '../../components/Tap';
import { Body, Small, Tiny } from '../../components/Type';
import { describeAbsences } from '../../utils/planWords';
import { colours, fonts, sizes } from '../../utils/theme';
import { siteOfVisit } from './words';

// Not a stop for the keyboard, which uses the day's own + button: that one is still there after the booking.
export const NothingPlanned = ({ style, ...props }) => {
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame tabIndex={-1} style={[styles.box, styles.unplanned, style]} {...props}>
      <Small bold tone="warn" numberOfLines={2} maxFontSizeMultiplier={1.2}>
        {props.onPress ? '+ ' : ''}Nothing planned
      </Small>
    </Frame>
  );
};

/** Given the `rota`, it names the day's visits too. */
export const GangOff = ({ day, rota, style, ...props }) => (
  <Tap style={[styles.box, style]} {...props}>
    <Body bold numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {describeAbsences(day.absences)}
    </Body>
    {rota && day.visits.length > 0 && (
      <Tiny tone="text" numberOfLines={1} style={fonts.medium}>
        {day.visits.map((visit) => siteOfVisit(rota, visit)).join(', ')}
      </Tiny>
    )}
  </Tap>
);

export const mayPushBack = (day, actions) =>
  Boolean(actions) && day.isOff && day.date >= today() && day.visits.some((visit) => visit.job_id && visit.to);

export const PushBack = ({ gang, day, actions, onDone, ...props }) =>
  mayPushBack(day, actions) && (
    <Button label="Push back a day" onPress={() => actions.pushBack(gang, day.date).then(onDone)} {...props} />
  );

export const isRainedOff = (day) => day.absences.some((absence) => absence.kind === 'weather');

const styles = StyleSheet.create({
  box: { minHeight: sizes.target, paddingHorizontal: 10, justifyContent: 'center', borderRadius: 10 },
  unplanned: { borderWidth: 2, borderStyle: 'dashed', borderColor: colours.amber, backgroundColor: colours.warnFill },
});
