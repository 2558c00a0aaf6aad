import { useNavigation } from '@react-navigation/native';
import { Download } from 'lucide-react-native';
import { useState } from 'react';
import { pounds } from '../../../../rules/basics/money.js';
import { PACKAGES } from '../../../../rules/payroll/packages.js';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Choices } from '../../components/Choices';
import { Labelled } from '../../components/form/Labelled';
import { Loaded } from '../../components/Loaded';
import { TickRow } from '../../components/TickRow';
import { ByHand } from './ByHand';
import { Small } from '../../components/Type';
import { useAction } from '../../components/useAction';
import { useMe } from '../../queries/core';
import { sharePayRun, useChoosePackage, usePackageFile } from '../../queries/payroll';
import { counted } from '../../utils/format';
import { Amount } from '../Jobs/Amount';

const OPTIONS = [
  ...Object.entries(PACKAGES).map(([value, label]) => ({ value, label })),
  { value: null, label: 'Neither' },
];

const describeDifference = ({ name, pence }) => `${name} ${Math.abs(pence)}p ${pence > 0 ? 'more' : 'less'}`;

const BrightPayItems = () => {
  const { company } = useMe();
  const remember = useChoosePackage();
  const [choose] = useAction((takesFive) =>
    remember({ payroll_package: 'brightpay', brightpay_items: takesFive ? 5 : 2 }),
  );
  return (
    <TickRow
      title="Ours takes five items of a kind"
      detail="It does if CSV Import Preferences says 10. Otherwise the file keeps to two."
      ticked={company.brightpay_items === 5}
      onChange={choose}
    />
  );
};

const WhatItMakes = ({ run, layout, file }) => {
  const navigation = useNavigation();
  const name = PACKAGES[layout];
  const isBlocked = file.problems.some((problem) => problem.blocks);
  const leftOut = file.problems.length > 0;
  return (
    <>
      <Amount
        bold
        label={`${name} will work out`}
        detail={counted(file.people, 'employee')}
        value={pounds(file.file_pence)}
      />
      {file.differences.length > 0 && (
        <Small>
          It multiplies hours, to two decimal places, by the rate, so it differs from the run by pence:{' '}
          {file.differences.map(describeDifference).join(', ')}.
        </Small>
      )}
      {file.problems.map((problem) => (
        <Banner
          key={problem.user_id}
          title={`${pounds(problem.pay_pence)} is not in the file`}
          message={problem.error}
          action="Mend"
          onPress={() =>
            problem.needs === 'sage_numbers'
              ? navigation.navigate('SageNumbersForm')
              : navigation.navigate('PersonForm', { id: problem.user_id })
          }
        />
      ))}
      {!isBlocked && !file.is_empty && (
        <Button
          Icon={Download}
          label={leftOut ? `${name} file, without them` : `${name} file`}
          onPress={() => sharePayRun(run, { layout, ...(leftOut && { leave_out: true }) })}
        />
      )}
      <ByHand run={run} layout={layout} />
      {layout === 'brightpay' && <BrightPayItems />}
      {layout === 'sage' && (
        <Button look="quiet" label="Sage payment numbers" onPress={() => navigation.navigate('SageNumbersForm')} />
      )}
    </>
  );
};

/** The employees' pay as the firm's payroll package takes it. The choice of package is remembered. */
export const PackageFile = ({ run }) => {
  const { company } = useMe();
  const [layout, setLayout] = useState(company.payroll_package);
  const remember = useChoosePackage();
  const [choose] = useAction((chosen) => {
    setLayout(chosen);
    return remember({ payroll_package: chosen });
  });
  const query = usePackageFile(run, layout);
  return (
    <>
      <Labelled label="Payroll package">
        <Choices label="Payroll package" options={OPTIONS} value={layout} onChange={choose} />
      </Labelled>
      {Boolean(layout) && (
        <Loaded query={query}>{(file) => <WhatItMakes run={run} layout={layout} file={file} />}</Loaded>
      )}
    </>
  );
};
