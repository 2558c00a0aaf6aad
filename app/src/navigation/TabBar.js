import styled from 'styled-components/native';
import { Tap } from '../components/Tap';
import { PageTitle, Strong, Tiny } from '../components/Type';
import { colours, sizes } from '../utils/theme';
import { TABS } from './tabs';

/** Along the bottom of a phone, and down the side of a wide screen. */
export const TabBar = ({ state, navigation, insets, wide }) => {
  // A tab's own stack hears this event, and goes back to its first screen if the tab is already open.
  const open = (route, isCurrent) => {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(route.name);
  };
  const [Bar, Item] = wide ? [SideBar, SideItem] : [BottomBar, BottomItem];
  return (
    <Bar role="navigation" style={{ paddingBottom: insets.bottom }}>
      {wide && (
        <Brand role="none" aria-level={undefined} tone="good">
          Putlog
        </Brand>
      )}
      {state.routes.map((route, index) => {
        const { name, Icon } = TABS[index];
        const isCurrent = state.index === index;
        const tone = isCurrent ? 'good' : 'muted';
        return (
          <Item
            key={route.key}
            role="link"
            aria-label={name}
            aria-current={isCurrent && 'page'}
            $on={isCurrent}
            onPress={() => open(route, isCurrent)}
          >
            <Icon size={24} color={colours[tone]} strokeWidth={isCurrent ? 2.6 : 1.8} />
            {wide ? <Strong tone={tone}>{name}</Strong> : <Tiny tone={tone}>{name.toUpperCase()}</Tiny>}
          </Item>
        );
      })}
    </Bar>
  );
};

const BottomBar = styled.View`
  flex-direction: row;
  border-top-width: 1px;
  border-top-color: ${colours.line};
  background-color: ${colours.sheet};
`;

const BottomItem = styled(Tap)`
  flex: 1;
  min-height: 60px;
  align-items: center;
  justify-content: center;
  gap: 3px;
  border-top-width: 3px;
  border-top-color: ${({ $on }) => ($on ? colours.good : 'transparent')};
`;

const SideBar = styled.View`
  width: ${sizes.sideBar}px;
  padding: 12px;
  gap: 4px;
  background-color: ${colours.card};
`;

const SideItem = styled(Tap)`
  min-height: 52px;
  padding: 0px 14px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  border-radius: 14px;
  background-color: ${({ $on }) => ($on ? colours.goodFill : 'transparent')};
`;

const Brand = styled(PageTitle)`
  flex-shrink: 0;
  padding: 10px 14px 18px;
`;
