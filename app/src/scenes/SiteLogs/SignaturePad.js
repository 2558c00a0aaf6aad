import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import styled from 'styled-components/native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Across, Column } from '../../components/Layout';
import { ask } from '../../components/prompts';
import { Small } from '../../components/Type';
import { colours, sizes } from '../../utils/theme';
import { Paper } from './Paper';

const [WIDTH, HEIGHT] = [600, 400];
const PEN = `fill="none" stroke="${colours.brandDark}" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"`;

const svgOf = (path) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}"><path d="${path}" ${PEN}/></svg>`;

const DISCARD = { title: 'Throw this signature away?', yes: 'Throw away', no: 'Keep signing', danger: true };

const yes = () => true;
const no = () => false;

/** In a sheet of its own, so that drawing cannot scroll the form or swipe back from it. `onDone` gets the SVG's text. */
export const SignaturePad = ({ onDone, onClose }) => {
  const [path, setPath] = useState('');
  const [space, setSpace] = useState({ width: WIDTH, height: HEIGHT });
  // On a phone held sideways, the pad shrinks to leave room for the buttons.
  const zoom = Math.min(space.width / WIDTH, space.height / HEIGHT);
  const pointOf = ({ nativeEvent }) =>
    `${Math.round(nativeEvent.locationX / zoom)} ${Math.round(nativeEvent.locationY / zoom)}`;
  const draw = (step) => setPath((before) => before + step);
  const close = async () => (!path || (await ask(DISCARD))) && onClose();

  return (
    <BottomSheet list title="Signature" onClose={close}>
      <Room>
        <Space onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}>
          <Paper
            role="img"
            aria-label="Signature pad"
            style={[styles.pad, { width: WIDTH * zoom }]}
            onStartShouldSetResponder={yes}
            onResponderTerminationRequest={no}
            onResponderGrant={(touch) => draw(`M${pointOf(touch)}l0 1`)}
            onResponderMove={(touch) => draw(`L${pointOf(touch)}`)}
          >
            <View style={styles.ink}>{Boolean(path) && <SvgXml xml={svgOf(path)} width="100%" height="100%" />}</View>
          </Paper>
        </Space>
        <Small centred>Sign in the box with a finger.</Small>
        <Across $wrap>
          <Button grow look="secondary" label="Clear" disabled={!path} onPress={() => setPath('')} />
          <Button grow label="Done" disabled={!path} onPress={() => onDone(svgOf(path))} />
        </Across>
      </Room>
    </BottomSheet>
  );
};

const Room = styled(Column)`
  flex: 1;
  padding: 0px ${sizes.gutter}px ${sizes.gutter}px;
`;

const Space = styled.View`
  flex: 1;
  justify-content: center;
  overflow: hidden;
`;

const styles = StyleSheet.create({
  pad: { alignSelf: 'center', ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }) },
  // Touches must land on the pad itself, whose coordinates they then carry.
  ink: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
