import { StickyNote } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { TaskIcon } from '../../components/drawing/TaskIcon';
import { Tap } from '../../components/Tap';
import { Body, Tiny } from '../../components/Type';
import { colours, fonts, gangInk, sizes } from '../../utils/theme';
import { BAR } from './gridLayout';

/** A visit with its task drawn, edged in its gang's colour. With `onPress` it is a button. `low` is for the wide grid. */
export const VisitCard = ({ title, detail, task, gang, low, hasNote, ...props }) => {
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame style={[styles.card, low && styles.low, { borderLeftColor: gangInk(gang) }]} {...props}>
      <TaskIcon task={task} colour={gangInk(gang)} />
      <View style={styles.words}>
        <Body bold numberOfLines={low ? 1 : 2} maxFontSizeMultiplier={1.2} style={low ? styles.lowTitle : styles.title}>
          {title}
        </Body>
        {Boolean(detail) && (
          <Tiny numberOfLines={1} maxFontSizeMultiplier={1.2} style={fonts.medium}>
            {detail}
          </Tiny>
        )}
      </View>
      {hasNote && <StickyNote role="img" aria-label="It has a note" size={15} color={colours.warn} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.target,
    paddingHorizontal: 5,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    borderRadius: 10,
    borderLeftWidth: 5,
    backgroundColor: colours.sheet,
  },
  words: { flex: 1, minWidth: 0 },
  title: { fontSize: 15 },
  low: { minHeight: BAR },
  lowTitle: { fontSize: 14, lineHeight: 17 },
});
