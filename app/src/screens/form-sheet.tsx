import { useForm, useSelector } from '@tanstack/react-form';
import type { Result } from 'neverthrow';
import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps } from 'react-native';

import { AppText } from '../components/app-text';
import { Button } from '../components/button';
import { Sheet } from '../components/sheet';
import { SheetHeading } from '../components/sheet-heading';
import { TextField } from '../components/text-field';
import { maxFontScales, spacing } from '../components/theme';
import { type AppError, getErrorMessage } from '../domain/error-messages';
import { useCloseModal } from './routes';
import { useAnnouncement } from './use-announcement';

interface FormSheetProps {
  title: string;
  description: string;
  label: string;
  initialValue?: string;
  inputProps: TextInputProps;
  submitLabel: string;
  parseInput: (input: string) => Result<string, AppError>;
  /** Receives the parsed value. An error is shown beside the field, which keeps its text. */
  onSubmit: (value: string) => Result<void, AppError> | Promise<Result<void, AppError>>;
  onSuccess: () => void;
}

/** A sheet with one validated field and its submit button. */
export function FormSheet({
  title,
  description,
  label,
  initialValue = '',
  inputProps,
  submitLabel,
  parseInput,
  onSubmit,
  onSuccess,
}: FormSheetProps): ReactElement {
  const closeModal = useCloseModal();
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

  // In the footer, the field and its error stay visible when the keyboard leaves little height.
  const footer = (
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
        <AppText variant="caption" color="danger" maxFontSizeMultiplier={maxFontScales.fixed}>
          {errorMessage}
        </AppText>
      )}
      <Button
        label={submitLabel}
        isBusy={isSubmitting}
        onPress={handleSubmit}
        style={styles.submitButton}
      />
    </>
  );

  return (
    <Sheet onClose={closeModal} footer={footer}>
      <SheetHeading title={title} description={description} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  submitButton: { marginTop: spacing.xs },
});
