import { RequiredText } from '@/lib/forms/formRules';

import { MAX_NOTE_LENGTH } from './findings';

export class ReasonForm {
  @RequiredText(MAX_NOTE_LENGTH)
  reason: string = '';
}
