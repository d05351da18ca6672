import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import { RequiredText } from '@/lib/forms/formRules';

export class ReasonForm {
  @RequiredText(MAX_NOTE_LENGTH)
  reason: string = '';
}
