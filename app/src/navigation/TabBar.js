import { memo } from 'react';
import { Platform } from 'react-native';
import styled from 'styled-components/native';
import { sortBy } from '../../../rules/basics/collections.js';
import { isApprover } from '../../../rules/basics/roles.js';
import { useClocks } from '../queries/clockPlan';
import { useMe } from '../queries/core';
import { Tap } from '../components/Tap';
import { PageTitle, Strong, Tiny } from '../components/Type';
import { colours, sizes } from '../utils/theme';
import { SIDE_BAR_ORDER, TABS } from './tabs';
import { useTabsDrawnAhead } from './useTabsDrawnAhead';

const SIDE_PADDING = 12;

// Only a browser knows `aria-current`, and it does not allow `aria-selected` on a link.
const currentMark = (isCurrent) =>
  Platform.OS === 'web' ? { 'aria-current': isCurrent && 'page' } : { 'aria-selected': isCurrent };

const clearOf = (insets, wide) =>
  wide
    ? {
        width: sizes.sideBar + insets.left,
        paddingTop: SIDE_PADDING + insets.top,
        paddingLeft: SIDE_PADDING + insets.left,
        paddingBottom: insets.bottom,
      }
    : { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: insets.bottom };

// The bar is drawn again at every move, and at most two of these change.
const Item = memo(({ routeKey, routeName, isCurrent, wide, navigation }) => {
  const { name, label: usual = name, approversLabel, Icon } = TABS.find((tab) => routeName === `${tab.name}Tab`);
  const label = (isApprover(useMe()) && wide && approversLabel) || usual;
  const tone = isCurrent ? 'good' : 'muted';
  // A tab's own stack hears this event, and goes back to its first screen if the tab is already open.
  const open = () => {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isCurrent) navigation.navigate(routeName);
  };
  const Frame = wide ? SideItem : BottomItem;
  return (
    <Frame role="link" aria-label={label} {...currentMark(isCurrent)} $on={isCurrent} onPress={open}>
      <Icon size={24} color={colours[tone]} strokeWidth={isCurrent ? 2.6 : 1.8} />
      {wide ? <Strong tone={tone}>{label}</Strong> : <Tiny tone={tone}>{label.toUpperCase()}</Tiny>}
    </Frame>
  );
});

/** Along the bottom of a phone, and down the side of a wide screen. A screen with `tabBarHidden` is left out. */
export const TabBar = ({ state, descriptors, navigation, insets, wide }) => {
  const Bar = wide ? SideBar : BottomBar;
  const hidesClock = !useClocks() && wide;
  const shown = sortBy(
    state.routes.filter(
      ({ key, name }) => !descriptors[key].options.tabBarHidden && !(hidesClock && name === 'ClockTab'),
    ),
    ({ name }) => (wide ? SIDE_BAR_ORDER.indexOf(name) : 0),
  );
  useTabsDrawnAhead(
    navigation,
    shown.map(({ name }) => name),
  );
  return (
    <Bar role="navigation" style={clearOf(insets, wide)}>
      {wide && (
        <Brand role="none" aria-level={undefined} tone="good">
          Putlog
        </Brand>
      )}
      {shown.map(({ key, name }) => (
        <Item
          key={key}
          routeKey={key}
          routeName={name}
          isCurrent={state.routes[state.index].key === key}
          wide={wide}
          navigation={navigation}
        />
      ))}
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
  padding: ${SIDE_PADDING}px;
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
