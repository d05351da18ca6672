import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderUi } from '../../../../test/renderUi';
import { DateField, NumberField, SelectField, TextField } from '..';

function renderField(FieldComponent, defaultValue, fieldProps = {}) {
  const form = {};
  function Form() {
    const methods = useForm({ defaultValues: { field: defaultValue } });
    Object.assign(form, methods);
    return <FieldComponent control={methods.control} name="field" label="Field" {...fieldProps} />;
  }
  renderUi(<Form />);
  return form;
}

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

describe('TextField', () => {
  it.each([
    ['errors:field.required', 'Fill this in'],
    ['Already bound: H-1 {{x}}', 'Already bound: H-1 {{x}}'],
  ])('shows the error "%s" as "%s"', async (message, expectedText) => {
    const form = renderField(TextField, '');

    await act(async () => form.setError('field', { message }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('NumberField', () => {
  it.each([
    ['12', 12],
    ['1,5', 1.5],
    ['', null],
    ['12 months', NaN],
    ['1.000', NaN],
    ['1e3', NaN],
  ])('reads "%s" as %s', (text, expectedValue) => {
    const form = renderField(NumberField, 6);

    fireEvent.changeText(screen.getByLabelText('Field'), text);

    expect(form.getValues('field')).toBe(expectedValue);
  });

  it('replaces the typed text when the form sets another value', () => {
    const form = renderField(NumberField, 6);
    fireEvent.changeText(screen.getByLabelText('Field'), '3');

    act(() => form.setValue('field', 12));

    expect(screen.getByLabelText('Field')).toHaveDisplayValue('12');
  });
});

describe('SelectField', () => {
  const options = Array.from({ length: 500 }, (_, index) => ({
    value: `unit-${index}`,
    label: `Bay ${index}`,
  }));

  it('stores the option that is chosen from a search', async () => {
    const form = renderField(SelectField, null, { options });
    pressButton('Field');

    fireEvent.changeText(screen.getByLabelText('Search'), 'bay 417');
    fireEvent.press(await screen.findByRole('radio', { name: 'Bay 417' }));

    expect(form.getValues('field')).toBe('unit-417');
  });

  it('stores null when an optional field is cleared', () => {
    const form = renderField(SelectField, 'unit-1', { options, isOptional: true });

    pressButton('Clear Field');

    expect(form.getValues('field')).toBeNull();
  });
});

describe('DateField', () => {
  it("opens the picker on today's date when empty", () => {
    const form = renderField(DateField, null);

    pressButton('Field');
    fireEvent.press(screen.getByTestId('date-picker-confirm'));

    expect(form.getValues('field')).toBe('2027-01-15');
  });

  it('keeps the value when the picker is cancelled', () => {
    const form = renderField(DateField, '2024-03-09');

    pressButton('Field, 9 March 2024');
    fireEvent.press(screen.getByTestId('date-picker-cancel'));

    expect(form.getValues('field')).toBe('2024-03-09');
  });

  it('stores the first of the month when only a month and year are chosen', () => {
    const form = renderField(DateField, null, { allowsMonthOnly: true });

    pressButton('Month and year only, Field');
    pressButton('Previous year');
    pressButton('August 2026');

    expect(form.getValues('field')).toBe('2026-08-01');
  });

  it('disables a month after the maximum date', () => {
    renderField(DateField, null, { allowsMonthOnly: true, maximumDate: '2027-01-15' });

    pressButton('Month and year only, Field');

    expect(screen.getByRole('button', { name: 'February 2027' })).toBeDisabled();
  });
});
