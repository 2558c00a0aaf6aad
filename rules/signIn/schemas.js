import * as z from 'zod';
import { email, id, name, text } from '../basics/fields.js';

export const codeRequest = z.object({ email });

export const codeAnswer = z.object({
  email,
  code: text(20)
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, 'Type the six digits from the email.'),
});

const base64url = z
  .string()
  .max(20_000)
  .regex(/^[\w-]+=*$/);

/** What a device answers to a challenge. The WebAuthn library checks the content. */
const passkeyAnswer = (response) =>
  z.object({
    id: base64url,
    rawId: base64url,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: base64url, ...response }),
  });

export const newPasskey = z.object({ name, passkey: passkeyAnswer({ attestationObject: base64url }) });

export const emailProof = codeAnswer.extend({ attempt: id.optional() });

export const signInProof = emailProof
  .partial()
  .extend({
    passkey: passkeyAnswer({ authenticatorData: base64url, signature: base64url }).optional(),
  })
  .refine((proof) => proof.passkey || proof.email, { path: ['email'], error: 'Fill this in.' })
  .refine((proof) => proof.passkey || proof.code, { path: ['code'], error: 'Fill this in.' });

export const companyChoice = z.object({ company_id: id.nullable() });
