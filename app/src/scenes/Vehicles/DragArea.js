import { useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useScrollHold } from '../../components/scrollHold';

const SLOP = 8;

/**
 * Covers its parent, and reports taps and drags as points within it. A finger that sets off sideways drags, and may then go
 * anywhere; one that sets off up or down is left to scroll the page. A mouse drags in any direction.
 */
export const DragArea = ({ onTap, onDrag, onDrop, onCancel }) => {
  const press = useRef(null);
  const holdScroll = useScrollHold();

  const begin = ({ nativeEvent: { locationX, locationY, pageX, pageY, type } }) => {
    press.current = {
      from: { x: locationX, y: locationY },
      pageX,
      pageY,
      isMouse: type === 'mousedown',
      intent: 'tap',
    };
  };
  const movement = ({ nativeEvent }) => ({
    dx: nativeEvent.pageX - press.current.pageX,
    dy: nativeEvent.pageY - press.current.pageY,
  });
  const report = (listener) => (event) => {
    const { from } = press.current;
    const { dx, dy } = movement(event);
    listener(from, { x: from.x + dx, y: from.y + dy });
  };

  const startsDragging = (event) => {
    if (press.current?.intent !== 'tap') return false;
    const { dx, dy } = movement(event);
    if (Math.hypot(dx, dy) < SLOP) return false;
    press.current.intent = press.current.isMouse || Math.abs(dx) > Math.abs(dy) ? 'drag' : 'scroll';
    return press.current.intent === 'drag';
  };
  const takeDrag = () => {
    holdScroll(true);
    return true;
  };
  const endDrag = (listener) => (event) => {
    holdScroll(false);
    listener(event);
  };
  const finishTap = (event) => {
    if (press.current.intent !== 'tap') return;
    // A browser would follow the touch with a click, on whatever screen the tap opens.
    event.preventDefault();
    onTap(press.current.from);
  };

  // The outer view takes over from the inner one, because Android is told to stop scrolling only as a view takes a touch.
  return (
    <View
      style={styles.cover}
      onMoveShouldSetResponder={startsDragging}
      onResponderGrant={takeDrag}
      onResponderMove={report(onDrag)}
      onResponderRelease={endDrag(report(onDrop))}
      onResponderTerminationRequest={() => false}
      onResponderTerminate={endDrag(onCancel)}
    >
      <View
        style={styles.cover}
        onStartShouldSetResponder={() => true}
        onResponderGrant={begin}
        onResponderRelease={finishTap}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    inset: 0,
    ...Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' } }),
  },
});
