import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api/ApiError';
import type { FieldErrors } from '@/api/types';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useErrorMessage } from '@/hooks/data';
import { MutationRefusedError } from '@/sync/enqueue';
import { getErrorCode } from '@/sync/errorCode';

/** A save to the phone ends sooner, so its form does not render again for a spinner that would only flash. */
const SUBMIT_SPINNER_DELAY_MS = 200;

function getFieldErrors(error: unknown): FieldErrors {
  const isRefusal = error instanceof MutationRefusedError || error instanceof ApiError;
  return (isRefusal && error.fields) || {};
}

/**
 * Runs one asynchronous user action at a time, and keeps the message of its failure.
 * `runAction` never rejects, and ignores a call while another action is running.
 * `isRunning` turns true once an action has run for `runningDelayMs`.
 */
export function useAction({ runningDelayMs = 0 } = {}) {
  const { crashReporter } = useDeviceAdapters();
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // State changes too late to stop the second press of a double tap.
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    if (runningDelayMs > 0) timer = setTimeout(() => setIsRunning(true), runningDelayMs);
    else setIsRunning(true);
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      if (getErrorCode(error) === 'unknown') crashReporter.recordError(error);
      setErrorMessage(getErrorMessage(error));
    } finally {
      clearTimeout(timer);
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}

/**
 * Validates `form` and passes its values to `save`. When the save is refused, the errors of
 * fields that have the same name in the payload and in the form are shown beside those fields.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<unknown>,
) {
  const { runAction, isRunning, errorMessage } = useAction({
    runningDelayMs: SUBMIT_SPINNER_DELAY_MS,
  });

  function isFormField(name: string): name is FieldPath<Values> {
    return name in form.getValues();
  }

  function showFieldErrors(error: unknown): void {
    let shouldFocus = true;
    for (const [name, code] of Object.entries(getFieldErrors(error))) {
      if (!isFormField(name)) continue;
      form.setError(name, { message: `errors:field.${code}` }, { shouldFocus });
      shouldFocus = false;
    }
  }

  function submit(): Promise<void> {
    return runAction(async () => {
      try {
        await form.handleSubmit((values) => save(values))();
      } catch (error) {
        showFieldErrors(error);
        throw error;
      }
    });
  }

  return { submit, isSubmitting: isRunning, errorMessage };
}
