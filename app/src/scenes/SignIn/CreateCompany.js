import { newCompany } from '../../../../rules/company/schemas.js';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import { InlineForm } from '../../components/form/InlineForm';
import { Screen } from '../../components/Screen';
import { Body } from '../../components/Type';
import { createCompany, signOut } from '../../queries/account';
import { useMe } from '../../queries/core';
import { CompanySwitcher } from './CompanySwitcher';

export const CreateCompany = () => (
  <Screen title="Create company">
    <Body tone="muted">
      Joining a firm that already uses Putlog? Ask its owner to add {useMe()?.email}, then sign in again.
    </Body>
    <InlineForm schema={newCompany} initial={{}} onSave={createCompany} submitLabel="Create company">
      <Field name="name" label="Company name" kind="name" />
      <Field name="owner_name" label="Your name" kind="name" />
      <Field name="utr" label="Company UTR (optional)" kind="capitals" />
    </InlineForm>
    <CompanySwitcher />
    <Button label="Sign out" look="quiet" onPress={signOut} />
  </Screen>
);
