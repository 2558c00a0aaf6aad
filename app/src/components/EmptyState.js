import styled from 'styled-components/native';
import { Button } from './Button';
import { Column } from './Layout';
import { Body, Strong } from './Type';

export const EmptyState = ({ title, message, action }) => (
  <Space>
    <Strong centred>{title}</Strong>
    {Boolean(message) && (
      <Body centred tone="muted">
        {message}
      </Body>
    )}
    {Boolean(action) && <Button {...action} />}
  </Space>
);

const Space = styled(Column)`
  padding: 32px 16px;
  align-items: center;
`;
