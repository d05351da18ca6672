import type { Company, CompanyUpdatePayload } from '@/api/types';

import { OptionalText, RequiredText, toOptionalText } from '../forms/formRules';

export class CompanyForm {
  @RequiredText(120)
  name = '';

  @RequiredText(2)
  country = '';

  @RequiredText(64)
  timeZone = '';

  @OptionalText(500)
  address = '';
}

export class JoinCompanyForm {
  @RequiredText(64)
  inviteCode = '';
}

export function toCompanyValues({ name, country, timeZone, address }: Company): CompanyForm {
  return { name, country, timeZone, address: address ?? '' };
}

export function toCompanyPayload(values: CompanyForm): CompanyUpdatePayload {
  return { ...values, name: values.name.trim(), address: toOptionalText(values.address) };
}
