import { useWindowDimensions } from 'react-native';
import { isOffice } from '../../../../rules/basics/roles.js';
import { daysFrom } from '../../../../rules/basics/time.js';
import { useMe } from '../../queries/core';
import { useSheetWidth, useWide } from '../../utils/useWide';

export const WIDE_ROW = 28;

const NARROW = 370;
const ROOM_FOR_WORDS = 1100;

/** How the board's columns fit. `stacked` puts a name above its days. A weekend day on which nobody works is narrow. */
export const useBoardLayout = (gangs, week) => {
  const wide = useWide();
  const { width, fontScale } = useWindowDimensions();
  const roomy = useSheetWidth() >= ROOM_FOR_WORDS;
  const isUsed = (date) =>
    gangs.some(
      (gang) =>
        gang.entries.some((entry) => entry.work_date === date) ||
        gang.people.some(
          (person) => person.missing.includes(date) || person.absences.some((absence) => absence.date === date),
        ),
    );
  return {
    wide,
    roomy,
    stacked: width / fontScale < NARROW,
    showPay: isOffice(useMe()) && wide,
    nameWidth: wide ? 140 : 66,
    flexes: daysFrom(week, 7).map((date, index) => ({ flex: !wide || index < 5 || isUsed(date) ? 1 : 0.3 })),
  };
};
