import styled from 'styled-components/native';
import { pounds } from '../../../../rules/basics/money.js';
import { hoursAndMinutes } from '../../../../rules/basics/time.js';
import { COST_KINDS } from '../../../../rules/jobs/costSchemas.js';
import { Banner } from '../../components/Banner';
import { Card, Column } from '../../components/Layout';
import { Small } from '../../components/Type';
import { dotted, inWords } from '../../utils/format';
import { colours } from '../../utils/theme';
import { Amount } from './Amount';
import { ifWonText, marginText, poundsOrDash, profitTone } from './profitText';

export const ProfitPanel = ({ figures }) => {
  const { agreed_value_pence: agreed, cost_pence: spent } = figures;
  const tone = profitTone(figures);
  return (
    <Card>
      <Amount bold label="Profit" value={poundsOrDash(figures.profit_pence)} tone={tone} />
      <Amount bold label="Margin" value={marginText(figures)} tone={tone} />
      {agreed > 0 && (
        <Column $gap={4}>
          <Track aria-hidden>
            <Spent $tone={tone} $percent={Math.min(100, (spent / agreed) * 100).toFixed(1)} />
          </Track>
          <Small>
            {pounds(spent)} spent of {pounds(agreed)}
          </Small>
        </Column>
      )}
      {Boolean(ifWonText(figures)) && <Small>{ifWonText(figures)}</Small>}
      {figures.stage === 'lost' && <Small>This job was lost, so it earns nothing.</Small>}
      {agreed === null && figures.stage !== 'lost' && (
        <Small>Accept a quote, or give the job an agreed value, to see its profit.</Small>
      )}
      <Amount label="Agreed value" value={poundsOrDash(agreed)} />
      <Amount
        label="Labour"
        detail={dotted(
          `${hoursAndMinutes(figures.approved_minutes)} hours approved`,
          figures.premium_pence > 0 && `includes ${pounds(figures.premium_pence)} above basic rate`,
        )}
        value={figures.unpriced_minutes > 0 && !figures.labour_pence ? 'unpriced' : pounds(figures.labour_pence)}
      />
      {figures.unpriced_minutes > 0 && (
        <Banner
          title={`${hoursAndMinutes(figures.unpriced_minutes)} hours unpriced`}
          message="They are not in labour until whoever worked them has a rate."
        />
      )}
      {COST_KINDS.map((kind) => (
        <Amount key={kind} label={inWords(kind)} value={pounds(figures[`${kind}_pence`])} />
      ))}
      {figures.unapproved_minutes > 0 && (
        <Banner
          title={`${hoursAndMinutes(figures.unapproved_minutes)} hours not yet approved`}
          message={figures.unapproved_pence > 0 && `They will add ${pounds(figures.unapproved_pence)} to labour.`}
        />
      )}
    </Card>
  );
};

const Track = styled.View`
  height: 14px;
  overflow: hidden;
  border-radius: 7px;
  background-color: ${colours.line};
`;

const Spent = styled.View`
  height: 100%;
  width: ${({ $percent }) => $percent}%;
  background-color: ${({ $tone }) => colours[$tone]};
`;
