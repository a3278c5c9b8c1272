import { useForm, useSelector } from '@tanstack/react-form';
import type { Result } from 'neverthrow';
import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { AppText } from '../components/app-text';
import { Button } from '../components/button';
import { TextField } from '../components/text-field';
import { type AppError, getErrorMessage } from '../domain/error-messages';
import { useAnnouncement } from './use-announcement';

interface SingleFieldFormProps {
  label: string;
  initialValue?: string;
  inputProps: TextInputProps;
  submitLabel: string;
  parseInput: (input: string) => Result<string, AppError>;
  /** Receives the parsed value. An error is shown beside the field, which keeps its text. */
  onSubmit: (value: string) => Result<void, AppError> | Promise<Result<void, AppError>>;
  onSuccess: () => void;
}

export function SingleFieldForm({
  label,
  initialValue = '',
  inputProps,
  submitLabel,
  parseInput,
  onSubmit,
  onSuccess,
}: SingleFieldFormProps): ReactElement {
  const form = useForm({
    defaultValues: { input: initialValue },
    // The same value can succeed on a second attempt, once the player or server answers.
    canSubmitWhenInvalid: true,
    validators: {
      onSubmit: ({ value }) => parseInput(value.input).match(() => undefined, getErrorMessage),
    },
    onSubmit: async ({ value, formApi }) => {
      const parsedInput = parseInput(value.input);
      const result = parsedInput.isOk() ? await onSubmit(parsedInput.value) : parsedInput;
      if (result.isOk()) onSuccess();
      else formApi.setErrorMap({ onSubmit: getErrorMessage(result.error) });
    },
  });
  const errorMessage = useSelector(form.store, (state) => state.errorMap.onSubmit);
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);
  useAnnouncement(errorMessage);

  function handleSubmit(): void {
    if (!isSubmitting) void form.handleSubmit();
  }

  return (
    <>
      <form.Field name="input">
        {(field) => (
          <TextField
            {...inputProps}
            label={label}
            autoFocus
            submitBehavior="submit"
            value={field.state.value}
            isInvalid={errorMessage !== undefined}
            onChangeText={field.handleChange}
            onSubmitEditing={handleSubmit}
          />
        )}
      </form.Field>
      {errorMessage !== undefined && (
        <AppText variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={handleSubmit} />
    </>
  );
}
