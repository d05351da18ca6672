import { isEmail, Length } from 'class-validator';

import { Rule } from '../forms/formRules';

export const SIGN_IN_CODE_LENGTH = 6;

/** Returns a translation key, or undefined for a valid address. */
export function checkEmail(text: string): string | undefined {
  return isEmail(text.trim()) ? undefined : 'auth:email.invalid';
}

export class EmailForm {
  @Rule(checkEmail)
  email = '';
}

export class CodeForm {
  @Length(SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LENGTH, { message: 'auth:code.incomplete' })
  code = '';
}

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
