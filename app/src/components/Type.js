import { Text } from 'react-native';
import { colours, fonts } from '../utils/theme';

const CENTRED = { textAlign: 'center' };

/** `tone` is the name of a theme colour. */
const typeface = (font, fontSize, defaultTone, defaults) => {
  const base = { ...font, fontSize, lineHeight: Math.round(fontSize * 1.3), flexShrink: 1 };
  return ({ tone = defaultTone, centred, bold, style, ...props }) => (
    <Text {...defaults} {...props} style={[base, { color: colours[tone] }, centred && CENTRED, bold && fonts.bold, style]} />
  );
};

export const PageTitle = typeface(fonts.heavy, 27, 'onBrand', { role: 'heading', 'aria-level': 1 });
export const Heading = typeface(fonts.heavy, 19, 'text', { role: 'heading', 'aria-level': 2 });
export const Strong = typeface(fonts.bold, 17, 'text');
export const Body = typeface(fonts.medium, 16, 'text');
export const Small = typeface(fonts.medium, 14, 'muted');
export const Tiny = typeface(fonts.bold, 12, 'muted', { maxFontSizeMultiplier: 1.3 });
