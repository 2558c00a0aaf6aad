import { StyleSheet, View } from 'react-native';
import { withSiteNames } from '../../../../rules/basics/siteName.js';
import { Choices } from '../../components/Choices';
import { Small } from '../../components/Type';
import { colours, sizes } from '../../utils/theme';
import { useWide } from '../../utils/useWide';

/** Won jobs that have no visit. One that is `held` goes into the next day tapped. */
export const Tray = ({ jobs, held, onHold }) =>
  jobs.length > 0 && (
    <Strip>
      <Small bold tone="text" aria-live="polite">
        {held ? 'Now tap its day' : 'Won, with no visit booked'}
      </Small>
      <Choices
        scrolls
        label="Won, with no visit booked"
        options={withSiteNames(jobs).map((job) => ({ value: job.id, label: job.site_name }))}
        value={held?.id}
        onChange={(id) => onHold(id === held?.id ? null : id)}
      />
    </Strip>
  );

const Strip = ({ children }) => <View style={[styles.strip, useWide() && styles.across]}>{children}</View>;

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: 6,
    gap: 4,
    borderTopWidth: 1,
    borderTopColor: colours.line,
  },
  across: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
