import type { RecallCreatePayload } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { MAX_NOTE_LENGTH } from '@/lib/fieldRules';
import {
  OptionalText,
  RequiredText,
  Rule,
  toFieldError,
  toOptionalText,
} from '@/lib/forms/formRules';
import { checkRecallFields } from '@/lib/recall';

type BoundName = 'serialFrom' | 'serialTo' | 'manufacturedFrom' | 'manufacturedTo';

function RangeBound(name: BoundName) {
  return Rule<RecallForm>((_, form) => {
    const code = checkRecallFields(toRecallPayload(form))[name];
    if (code === 'required') return 'safety:recall.errors.incompleteRange';
    return code === 'invalid' ? 'safety:recall.errors.incomparableBounds' : toFieldError(code);
  });
}

export class RecallForm {
  @RequiredText(120)
  manufacturer = '';

  @RequiredText(120)
  model = '';

  @OptionalText(100)
  @RangeBound('serialFrom')
  serialFrom = '';

  @OptionalText(100)
  @RangeBound('serialTo')
  serialTo = '';

  @RangeBound('manufacturedFrom')
  manufacturedFrom: CalendarDate | null = null;

  @RangeBound('manufacturedTo')
  manufacturedTo: CalendarDate | null = null;

  @OptionalText(MAX_NOTE_LENGTH)
  note = '';
}

export function toRecallPayload(values: RecallForm): RecallCreatePayload {
  return {
    manufacturer: values.manufacturer.trim(),
    model: values.model.trim(),
    serialFrom: toOptionalText(values.serialFrom),
    serialTo: toOptionalText(values.serialTo),
    manufacturedFrom: values.manufacturedFrom,
    manufacturedTo: values.manufacturedTo,
    note: toOptionalText(values.note),
  };
}
