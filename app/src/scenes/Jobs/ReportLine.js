import { View } from 'react-native';
import styled from 'styled-components/native';
import { Grow } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { colours, sizes } from '../../utils/theme';

/** One line of the report's table, heading or job: `children` on the left, then a cell for each of `columns`. */
export const ReportLine = ({ columns, renderCell, onPress, children }) => (
  <Frame as={onPress ? Tap : View} onPress={onPress} $job={Boolean(onPress)}>
    <Grow>{children}</Grow>
    {columns.map((column) => (
      <Cell key={column.label} $width={column.width}>
        {renderCell(column)}
      </Cell>
    ))}
  </Frame>
);

const Frame = styled.View`
  padding: ${({ $job }) => ($job ? 10 : 0)}px 12px;
  flex-direction: row;
  align-items: center;
  gap: 6px;
  border-radius: ${sizes.radius}px;
  background-color: ${({ $job }) => ($job ? colours.card : colours.sheet)};
`;

const Cell = styled.View`
  min-width: ${({ $width }) => $width}px;
  align-items: flex-end;
`;
