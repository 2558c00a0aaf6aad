import { StyleSheet, Text } from 'react-native';
import { colours, fonts } from '../utils/theme';

// Registered once: the browser build works out an inline style afresh for every element.
const TONES = StyleSheet.create(Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])));
const styles = StyleSheet.create({ centred: { textAlign: 'center' }, bold: { ...fonts.bold } });

/** `tone` is the name of a theme colour. */
const typeface = (font, fontSize, defaultTone, defaults) => {
  const { base } = StyleSheet.create({
    base: { ...font, fontSize, lineHeight: Math.round(fontSize * 1.3), flexShrink: 1 },
  });
  return ({ tone = defaultTone, centred, bold, style, ...props }) => (
    <Text {...defaults} {...props} style={[base, TONES[tone], centred && styles.centred, bold && styles.bold, style]} />
  );
};

export const PageTitle = typeface(fonts.heavy, 27, 'onBrand', { role: 'heading', 'aria-level': 1 });
export const Heading = typeface(fonts.heavy, 19, 'text', { role: 'heading', 'aria-level': 2 });
export const Strong = typeface(fonts.bold, 17, 'text');
export const Body = typeface(fonts.medium, 16, 'text');
export const Small = typeface(fonts.medium, 14, 'muted');
export const Tiny = typeface(fonts.bold, 12, 'muted', { maxFontSizeMultiplier: 1.3 });
