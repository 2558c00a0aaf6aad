import { useLayoutEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Figure } from '../../components/drawing/Figure';
import { Tap } from '../../components/Tap';
import { Tiny } from '../../components/Type';
import { BOARD, FIGURE_HEIGHT } from './Scenery';
import { MOTION_MS } from './useComingsAndGoings';
import { captionOf, spokenLabel } from './words';

/** Walks on to the boards or off them. */
const Moving = ({ motion, children }) => {
  const isArriving = motion === 'arriving';
  const [presence] = useState(() => new Animated.Value(isArriving ? 0 : 1));
  useLayoutEffect(() => {
    Animated.timing(presence, {
      toValue: isArriving ? 1 : 0,
      duration: MOTION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [isArriving, presence]);
  const walk = presence.interpolate({ inputRange: [0, 1], outputRange: [isArriving ? -18 : 18, 0] });
  return (
    <Animated.View style={[styles.figure, { opacity: presence, transform: [{ translateX: walk }] }]}>
      {children}
    </Animated.View>
  );
};

/** A figure on the boards, with their name and time below. `box` is their place in the drawing. */
export const PersonOnSite = ({ person, name, date, colour, box, onPress }) => {
  const figure = <Figure person={person} colour={colour} height={FIGURE_HEIGHT} />;
  const warned = person.late || person.warnings.length > 0;
  return (
    <Tap aria-label={spokenLabel(person)} onPress={onPress} style={[styles.place, box]}>
      {person.motion ? <Moving motion={person.motion}>{figure}</Moving> : <View style={styles.figure}>{figure}</View>}
      <Tiny centred tone="text" numberOfLines={1} maxFontSizeMultiplier={1}>
        {name}
      </Tiny>
      <Tiny centred tone={warned ? 'warn' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.caption}>
        {captionOf(person, date)}
      </Tiny>
    </Tap>
  );
};

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  figure: { alignItems: 'center', marginBottom: BOARD + 3 },
  caption: { fontSize: 10, lineHeight: 13, letterSpacing: -0.4 },
});
