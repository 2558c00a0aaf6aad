import { View } from 'react-native';
import styled from 'styled-components/native';
import { Across, Grow } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { colours, sizes } from '../../utils/theme';

/** One line of the report's table, heading or job: `title`, then a cell for each of `columns`, with `children` underneath. */
export const ReportLine = ({ title, columns, renderCell, onPress, children }) => (
  <Frame as={onPress ? Tap : View} onPress={onPress} $job={Boolean(onPress)}>
    <Across $gap={6}>
      <Grow>{title}</Grow>
      {columns.map((column) => (
        <Cell key={column.label} $width={column.width}>
          {renderCell(column)}
        </Cell>
      ))}
    </Across>
    {children}
  </Frame>
);

const Frame = styled.View`
  padding: ${({ $job }) => ($job ? 10 : 0)}px 12px;
  border-radius: ${sizes.radius}px;
  background-color: ${({ $job }) => ($job ? colours.card : colours.sheet)};
`;

const Cell = styled.View`
  min-width: ${({ $width }) => $width}px;
  align-items: flex-end;
`;
