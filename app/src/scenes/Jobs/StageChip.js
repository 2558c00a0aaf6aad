import { Chip } from '../../components/Chip';
import { inWords } from '../../utils/format';

const TONES = { quoted: 'warn', won: 'good', in_progress: 'good', lost: 'danger' };

export const StageChip = ({ stage }) => <Chip label={inWords(stage)} tone={TONES[stage]} />;
