// A drawing has hundreds of shapes, and a browser knows them without a component around each.
import { unstable_createElement as createStyledElement } from 'react-native';

export const Svg = (props) => createStyledElement('svg', props);
export const Circle = 'circle';
export const G = 'g';
export const Path = 'path';
export const Rect = 'rect';
