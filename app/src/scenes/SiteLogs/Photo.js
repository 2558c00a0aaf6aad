import { useState } from 'react';
import styled from 'styled-components/native';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Tap } from '../../components/Tap';
import { usePicture } from '../../queries/siteLogs';
import { colours, sizes } from '../../utils/theme';
import { Picture } from './Picture';

export const Photo = ({ photo, label, onRemove }) => {
  const query = usePicture(photo);
  const [enlarged, setEnlarged] = useState(false);
  return (
    <>
      <Thumbnail aria-label={label} onPress={() => (query.error ? query.refetch() : setEnlarged(true))}>
        <Picture query={query} fit="cover" />
      </Thumbnail>
      {enlarged && (
        <BottomSheet list title={label} onClose={() => setEnlarged(false)}>
          <Room>
            <Whole role="img" aria-label={`${label}, enlarged`}>
              <Picture query={query} />
            </Whole>
            {onRemove && <Button look="danger" label="Remove photo" onPress={onRemove} />}
          </Room>
        </BottomSheet>
      )}
    </>
  );
};

const Thumbnail = styled(Tap)`
  width: 84px;
  height: 84px;
  justify-content: center;
  overflow: hidden;
  border-radius: 12px;
  background-color: ${colours.line};
`;

const Room = styled(Column)`
  flex: 1;
  padding: 0px ${sizes.gutter}px ${sizes.gutter}px;
`;

const Whole = styled.View`
  flex: 1;
  justify-content: center;
`;
