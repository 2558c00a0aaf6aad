import { pounds } from '../../../../rules/basics/money.js';
import { Across } from '../../components/Layout';
import { Body } from '../../components/Type';
import { StageChip } from './StageChip';

/** The stage and, for those who are sent it, the agreed value. */
export const JobStage = ({ job }) => (
  <Across $spread $wrap>
    <StageChip stage={job.stage} />
    {job.agreed_value_pence !== undefined && (
      <Body bold>
        {job.agreed_value_pence === null ? 'No agreed value yet' : `Agreed value ${pounds(job.agreed_value_pence)}`}
      </Body>
    )}
  </Across>
);
