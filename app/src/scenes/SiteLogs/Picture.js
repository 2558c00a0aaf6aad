import { ActivityIndicator, Image, StyleSheet } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Small } from '../../components/Type';
import { colours } from '../../utils/theme';

/** Fills its parent with what `usePicture` gives. The parent names it for screen readers. */
export const Picture = ({ query: { data, error }, fit = 'contain' }) => {
  if (data?.svg) return <SvgXml xml={data.svg} width="100%" height="100%" />;
  if (data) return <Image aria-hidden source={{ uri: data.uri }} resizeMode={fit} style={StyleSheet.absoluteFill} />;
  return error ? (
    <Small centred>Not loaded. Tap to retry</Small>
  ) : (
    <ActivityIndicator aria-hidden color={colours.good} />
  );
};
