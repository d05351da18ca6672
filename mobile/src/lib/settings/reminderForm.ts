import { checkInteger, type IntegerRange } from '../fieldRules';
import { Rule } from '../forms/formRules';

const REMINDER_DAYS_RANGE: IntegerRange = { min: 1, max: 365 };

export class ReminderForm {
  @Rule(
    (dayCount: number | null) =>
      checkInteger(dayCount ?? NaN, REMINDER_DAYS_RANGE) && 'settings:reminders.invalid',
  )
  reminderDays: number | null = null;
}
