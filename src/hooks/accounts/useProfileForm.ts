import { accountContract } from '@ayari/domain/accounts/contract';
import type { User } from '@ayari/domain/accounts/documents';
import { createPhoneTextSchema } from '@ayari/domain/phones/parsePhone';
import { useCommand } from '../useCommand';
import { useFailureText } from '../useFailureText';
import { useLanguage } from '../useLanguage';
import { usePhotoUploads } from '../usePhotoUploads';
import { useZodForm } from '../useZodForm';
import { usePhoneEntry } from './usePhoneEntry';

const fieldsSchema = accountContract.saveProfile.input.omit({ photo_url: true, language: true });

/** The state of Profile setup and Edit profile. `initial` is read on the first render only. */
export function useProfileForm(initial: Partial<User>, onSaved?: () => void) {
  const language = useLanguage();
  const getFailureText = useFailureText();
  const command = useCommand('saveProfile');
  const phoneEntry = usePhoneEntry(initial.phone ?? null);
  const uploads = usePhotoUploads({ maxCount: 1, initialUrls: [initial.photo_url ?? null] });
  const form = useZodForm(
    fieldsSchema.extend({ phone: createPhoneTextSchema(phoneEntry.country) }),
    {
      display_name: initial.display_name ?? '',
      phone: phoneEntry.initialText,
      gender: initial.gender,
      country: initial.country ?? phoneEntry.country,
      home_town_id: initial.home_town_id ?? '',
    },
  );
  const photoUrl = uploads.urls[0] ?? null;

  const submitForm = form.handleSubmit(async (fields) => {
    if (!uploads.isComplete) return;
    const result = await command.run({ ...fields, photo_url: photoUrl, language });
    if (result.ok) {
      onSaved?.();
    } else if (result.failure.code.startsWith('gender_')) {
      command.clearFailure();
      form.setError('gender', { message: getFailureText(result.failure) });
    }
  });

  const { errors, isDirty, isSubmitted } = form.formState;
  const isPhotoBlocking = isSubmitted && !uploads.isComplete;
  return {
    control: form.control,
    command,
    phoneEntry,
    uploads,
    submitForm,
    isPhotoBlocking,
    hasErrors: isPhotoBlocking || Object.keys(errors).length > 0,
    hasChanges: isDirty || !uploads.isComplete || photoUrl !== (initial.photo_url ?? null),
  };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
