import { pick } from '../../../../rules/basics/collections.js';
import { date } from '../../../../rules/basics/fields.js';
import { invalid } from '../../../../rules/basics/refusal.js';
import { today } from '../../../../rules/basics/time.js';
import { asPersonFields, fromPersonFields, lacksRate, termsOn } from '../../../../rules/pay/terms.js';
import { newPerson } from '../../../../rules/people/schemas.js';
import { askIfNeeded } from '../../components/askIfNeeded';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EditOrCreate } from '../../components/form/EditOrCreate';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { Small } from '../../components/Type';
import { usePayActions } from '../../queries/pay';
import { usePerson } from '../../queries/workforce';
import { firstName, fullDate } from '../../utils/format';
import { describeTerms } from '../../utils/payWords';
import { checkRate, TermsFields } from './TermsFields';

const schema = newPerson
  .pick({ pay_basis: true, hourly_rate_pence: true, day_rate_pence: true, overtime: true })
  .extend({ from: date.nullable() });

/** Params: `userId`, and to change one dated row its `from` ("start" for the first). Every other row is left as it is. */
export const TermsForm = ({ navigation, route }) => {
  const { userId, from } = route.params;
  const { setTerms } = usePayActions();

  const draw = (person) => {
    const hasRate = person.rates.some((each) => !lacksRate(each));
    const row = hasRate ? person.rates.find((each) => (each.from ?? 'start') === from) : person.rates[0];
    const others = person.rates.filter((each) => each !== row);
    const isFirst = !hasRate || row?.from === null;

    const save = async (values) => {
      const shown = row ?? termsOn(person.rates, today());
      const isSet = values.overtime === (row ?? person).overtime ? Boolean(shown.overtime_set) : true;
      const terms = {
        ...fromPersonFields(values, termsOn([])),
        overtime_set: isSet,
        from: isFirst ? null : values.from,
      };
      if (lacksRate(terms))
        throw invalid('Fill this in.', terms.basis === 'day' ? 'day_rate_pence' : 'hourly_rate_pence');
      if (!isFirst && !terms.from) throw invalid('Fill this in.', 'from');
      await checkRate(values);
      const rows = [...others.filter((other) => other.from !== terms.from), terms];
      return askIfNeeded(setTerms(person, rows));
    };
    const cancel = async () => {
      await askIfNeeded(setTerms(person, others));
      navigation.goBack();
    };

    return (
      <FormScreen
        title={`Pay for ${firstName(person.name)}`}
        schema={schema}
        initial={{
          ...(row ? asPersonFields(row) : pick(person, Object.keys(schema.shape))),
          from: isFirst ? null : (row?.from ?? today()),
        }}
        onSave={save}
        footer={!isFirst && row && <Button look="danger" label="Cancel this change of pay" onPress={cancel} />}
      >
        {({ values }) => (
          <>
            <TermsFields />
            {isFirst ? (
              <Small>These terms cover every day before any later change.</Small>
            ) : (
              <Field name="from" label="Starts on" kind="date" />
            )}
            {others
              .filter((other) => other.from && other.from >= (values.from ?? ''))
              .map((other) => (
                <Banner
                  key={other.from}
                  title={`${describeTerms(other)} from ${fullDate(other.from)}`}
                  message={other.from === values.from ? 'Saving replaces this.' : 'This still takes over then.'}
                  action={other.from !== values.from && 'Change or cancel'}
                  onPress={
                    other.from === values.from
                      ? undefined
                      : () => navigation.push('TermsForm', { userId, from: other.from })
                  }
                />
              ))}
          </>
        )}
      </FormScreen>
    );
  };

  return (
    <EditOrCreate id={userId} query={usePerson(userId)}>
      {draw}
    </EditOrCreate>
  );
};
