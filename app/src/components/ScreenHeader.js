import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { ArrowLeft } from 'lucide-react-native';
import styled from 'styled-components/native';
import { useIsReadSlow } from '../utils/slowReads';
import { sizes } from '../utils/theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Across, Grow } from './Layout';
import { PageTitle, Small, Tiny } from './Type';

// A screen opens with what it last held, which must not pass for new while the signal is slow.
const Updating = () => useIsReadSlow() && <TopLine tone="onBrand">Updating…</TopLine>;

export const ScreenHeader = ({ title, action, note }) => {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState((state) => state.routes[0].key === key);
  return (
    <Bar $gap={0} $isFirst={isFirst}>
      <Updating />
      {!isFirst && <IconButton Icon={ArrowLeft} label="Back" tone="onBrand" onPress={navigation.goBack} />}
      <Grow>
        <PageTitle numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </PageTitle>
      </Grow>
      {Boolean(note) && <Note tone="onBrand">{note}</Note>}
      {Boolean(action) && <Button look="header" {...action} />}
    </Bar>
  );
};

const Bar = styled(Across)`
  min-height: 72px;
  padding: 12px 4px 6px ${({ $isFirst }) => ($isFirst ? 16 : 4)}px;
`;

const Note = styled(Small)`
  padding: 0px ${sizes.gutter}px;
`;

// It takes no room, so that nothing moves under a finger.
const TopLine = styled(Tiny)`
  position: absolute;
  top: 2px;
  left: 0px;
  right: 0px;
  text-align: center;
`;
