import { View } from 'react-native';
import { Body, Small } from './Type';

/** One fact of a record, under its green label. Nothing is drawn for an empty value. */
export const Detail = ({ label, value }) =>
  Boolean(value) && (
    <View>
      <Small bold tone="good">
        {label}
      </Small>
      <Body selectable>{value}</Body>
    </View>
  );
