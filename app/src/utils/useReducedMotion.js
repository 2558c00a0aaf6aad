import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create(() => false);

const follow = (reduced) => useReducedMotion.setState(reduced, true);

AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
