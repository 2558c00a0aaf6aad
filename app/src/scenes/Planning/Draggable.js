import { useRef, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';

const SLOP = 8;

// On a touch screen a drag must set off sideways, since up and down scrolls the list.
const hasSetOff = ({ dx, dy }) => Math.hypot(dx, dy) > SLOP && (Platform.OS === 'web' || Math.abs(dx) > Math.abs(dy));

/** Reports a drag as { dx, dy } from where the finger or mouse went down. `onEnd` gets null if it was broken off. */
export const Draggable = ({ onMove, onEnd, style, children, ...props }) => {
  const latest = useRef();
  latest.current = { onMove, onEnd };
  const [responder] = useState(() => {
    let start;
    let isDragging;
    const movedBy = ({ moveX, moveY }) => ({ dx: moveX - start.pageX, dy: moveY - start.pageY });
    return PanResponder.create({
      onStartShouldSetPanResponderCapture: ({ nativeEvent }) => {
        start = { pageX: nativeEvent.pageX, pageY: nativeEvent.pageY };
        isDragging = false;
        // A mouse can leave the bar in one move, so it is held from the start. A click still gets through.
        return !children || Platform.OS === 'web';
      },
      onMoveShouldSetPanResponderCapture: (_, gesture) => Boolean(start) && hasSetOff(movedBy(gesture)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, gesture) => {
        isDragging ||= hasSetOff(movedBy(gesture));
        if (isDragging) latest.current.onMove(movedBy(gesture));
      },
      onPanResponderRelease: (_, gesture) => latest.current.onEnd(isDragging ? movedBy(gesture) : null),
      onPanResponderTerminate: () => latest.current.onEnd(null),
    });
  });
  return (
    <View style={[styles.unselectable, style]} {...responder.panHandlers} {...props}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ unselectable: { userSelect: 'none' } });
