import type { UpdateProfileRequest, User } from '@/api/types';

import type { CalendarDate } from '../calendarDate';
import { OptionalText, RequiredText, toOptionalText } from '../forms/formRules';

export class ProfileForm {
  @RequiredText(120)
  name = '';

  @OptionalText(120)
  firm = '';

  @OptionalText(200)
  qualification = '';

  qualificationExpiresOn: CalendarDate | null = null;
}

export function toProfileValues(user: User): ProfileForm {
  return {
    name: user.name ?? '',
    firm: user.firm ?? '',
    qualification: user.qualification ?? '',
    qualificationExpiresOn: user.qualificationExpiresOn,
  };
}

export function toProfileChanges(values: ProfileForm): UpdateProfileRequest {
  return {
    name: values.name.trim(),
    firm: toOptionalText(values.firm),
    qualification: toOptionalText(values.qualification),
    qualificationExpiresOn: values.qualificationExpiresOn,
  };
}

export function getFirstName({ name }: Pick<User, 'name'>): string {
  return name?.trim().split(/\s+/)[0] ?? '';
}
