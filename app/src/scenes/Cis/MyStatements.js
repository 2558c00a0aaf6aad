import { useState } from 'react';
import { today } from '../../../../rules/basics/time.js';
import { taxMonthOf } from '../../../../rules/cis/cis.js';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { Strong } from '../../components/Type';
import { useMyStatement } from '../../queries/cis';
import { PDF_ACTION } from '../../services/device/pdf';
import { Amount } from '../Jobs/Amount';
import { shareStatements, statementOf } from './statement';
import { dayBeside, monthName } from './wording';

const Statement = ({ summary }) => (
  <>
    {Object.entries(statementOf(summary, summary.rows[0])).map(([title, lines]) => (
      <Card key={title} $gap={6}>
        <Strong>{title}</Strong>
        {lines.map(([label, value]) => (
          <Amount key={label} label={label} value={value} />
        ))}
      </Card>
    ))}
    <Button look="secondary" label={PDF_ACTION} onPress={() => shareStatements(summary)} />
  </>
);

export const MyStatements = () => {
  const [month, setMonth] = useState(() => taxMonthOf(today()));
  return (
    <Screen
      title="My CIS statements"
      pinned={
        <Stepper
          label={monthName(month)}
          unit="tax month"
          onStep={(direction) => setMonth(taxMonthOf(dayBeside(month, direction)))}
        />
      }
    >
      <Loaded query={useMyStatement(month.from)}>
        {(summary) =>
          summary.rows.length ? (
            <Statement summary={summary} />
          ) : (
            <EmptyState title="No CIS payment to you in this tax month" message="Step back for earlier months." />
          )
        }
      </Loaded>
    </Screen>
  );
};
