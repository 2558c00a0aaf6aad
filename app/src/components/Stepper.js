import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import styled from 'styled-components/native';
import { IconButton } from './IconButton';
import { Across } from './Layout';
import { Strong } from './Type';

// So that the arrows stay under the finger as the label changes.
const STEADY = { minWidth: 140 };

/** Steps through weeks, days or months. `onStep` gets -1 or 1. */
export const Stepper = ({ label, unit, onStep, atEnd }) => (
  <Centred>
    <IconButton Icon={ChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
    <Strong centred style={STEADY}>
      {label}
    </Strong>
    <IconButton Icon={ChevronRight} label={`Next ${unit}`} disabled={atEnd} onPress={() => onStep(1)} />
  </Centred>
);

const Centred = styled(Across)`
  justify-content: center;
`;
