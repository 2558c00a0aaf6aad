import styled from 'styled-components/native';
import { hoursAndMinutes, toMs } from '../../../../rules/basics/time.js';
import { Strong } from '../../components/Type';
import { fonts } from '../../utils/theme';
import { useNow } from '../../utils/useNow';

/** The only thing that redraws each second. */
export const Elapsed = ({ since }) => {
  const seconds = Math.max(0, Math.floor((useNow(1000) - toMs(since)) / 1000));
  return (
    <Digits role="timer" tone="onBrand" style={fonts.heavy} maxFontSizeMultiplier={1}>
      {`${hoursAndMinutes(Math.floor(seconds / 60))}:${String(seconds % 60).padStart(2, '0')}`}
    </Digits>
  );
};

const Digits = styled(Strong)`
  font-size: 42px;
  line-height: 50px;
  font-variant: tabular-nums;
`;
