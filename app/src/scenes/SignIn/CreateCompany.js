import { useState } from 'react';
import { newCompanyForm } from '../../../../rules/company/schemas.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { createCompany, signOut } from '../../queries/account';
import { useMe } from '../../queries/core';
import { CompanySwitcher } from './CompanySwitcher';
import { DeleteAccountButton } from './DeleteAccountButton';
import { Invitations } from './Invitations';

/** For someone who is signed in and has no company open. */
export const CreateCompany = () => {
  const me = useMe();
  const [startingOwn, setStartingOwn] = useState(false);
  const mayCreate = me?.may_create_company !== false;
  const leave = (
    <>
      <Button label="Sign out" look="quiet" onPress={signOut} />
      <DeleteAccountButton />
    </>
  );

  if (me?.must_choose && !startingOwn)
    return (
      <Screen title="Choose your firm">
        <Invitations />
        {mayCreate && <Button label="Start a company of my own" look="quiet" onPress={() => setStartingOwn(true)} />}
        {leave}
      </Screen>
    );

  return (
    <Screen title={mayCreate ? 'Create company' : 'Join your firm'}>
      <Body tone="muted">
        Joining a firm that already uses Putlog? Ask its owner to add {me?.email}, then sign in again.
      </Body>
      {mayCreate && (
        <InlineForm schema={newCompanyForm} initial={{}} onSave={createCompany} submitLabel="Create company">
          <Field name="name" label="Company name" kind="name" />
          <Field name="owner_name" label="Your name" kind="name" />
          <Field name="utr" label="Company UTR (optional)" kind="capitals" />
        </InlineForm>
      )}
      <CompanySwitcher />
      {leave}
    </Screen>
  );
};
