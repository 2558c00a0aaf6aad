import { Plus, Trash2 } from 'lucide-react-native';
import { v4 as uuid } from 'uuid';
import { LIMITS } from '../../../../rules/basics/limits.js';
import { pounds } from '../../../../rules/basics/money.js';
import { quoteTotal } from '../../../../rules/jobs/quotes.js';
import { linePrice } from '../../../../rules/jobs/quoteSchemas.js';
import { Button } from '../../components/Button';
import { useBinding } from '../../components/form/context';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { Across, Card, Grow } from '../../components/Layout';
import { Small, Strong } from '../../components/Type';
import { Amount } from './Amount';

const totalSoFar = (lines) => pounds(quoteTotal(lines.filter((line) => linePrice.safeParse(line).success)));

const describeLines = (lines) =>
  lines.map((line) => `${line.description} (${line.qty} × ${pounds(line.unit_pence)})`).join(', ');

export const QuoteLines = () => {
  const { value: lines, error, change } = useBinding('lines', 'Lines', null, describeLines);
  const remove = (line) => change(lines.filter((other) => other !== line));
  return (
    <>
      {lines.map((line, index) => (
        <Card key={line.id} role="group" aria-label={`Line ${index + 1}`}>
          <Across>
            <Grow>
              <Strong>Line {index + 1}</Strong>
            </Grow>
            <Strong>{totalSoFar([line])}</Strong>
            {lines.length > 1 && (
              <IconButton Icon={Trash2} tone="danger" label={`Remove line ${index + 1}`} onPress={() => remove(line)} />
            )}
          </Across>
          <Field name={`lines.${index}.description`} label="Description" />
          <Across $top>
            <Grow>
              <Field name={`lines.${index}.qty`} label="Quantity" kind="number" selectTextOnFocus />
            </Grow>
            <Grow>
              <Field name={`lines.${index}.unit_pence`} label="Unit price" kind="money" />
            </Grow>
          </Across>
        </Card>
      ))}
      {lines.length < LIMITS.quoteLines && (
        <Button
          look="secondary"
          Icon={Plus}
          label="Add a line"
          onPress={() => change([...lines, { id: uuid(), qty: 1 }])}
        />
      )}
      {Boolean(error) && (
        <Small bold tone="danger" role="alert">
          {error}
        </Small>
      )}
      <Amount bold label="Total" value={totalSoFar(lines)} />
    </>
  );
};
