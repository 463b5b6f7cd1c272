import { GENDERS } from '@ayari/domain/accounts/documents';
import { LIMITS } from '@ayari/domain/limits';
import { parsePhone } from '@ayari/domain/phones/parsePhone';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ProfileForm } from '../../hooks/accounts/useProfileForm';
import { formatInlinePhone } from '../../utils/formatInlinePhone';
import { ChoicePills } from '../common/ChoicePills';
import { TextField } from '../common/TextField';
import { CountryField } from '../fields/CountryField';
import { PhoneField } from '../fields/PhoneField';
import { FormField } from '../forms/FormField';
import { PhotoSlot } from '../photos/PhotoSlot';
import { TownField } from '../towns/TownField';

interface ProfileFieldsProps {
  form: ProfileForm;
  verifiedPhone: string | null;
}

export function ProfileFields({ form, verifiedPhone }: ProfileFieldsProps) {
  const { t } = useTranslation(['profile', 'auth']);
  const { control, phoneEntry } = form;
  const homeCountry = useWatch({ control, name: 'country' });
  const genderOptions = GENDERS.map((value) => ({ value, label: t(`genders.${value}`) }));

  function getPhoneHint(text: string): string {
    const parsed = parsePhone(text, phoneEntry.country);
    return verifiedPhone && parsed.ok && parsed.value !== verifiedPhone
      ? t('form.otherPhone', { phone: formatInlinePhone(verifiedPhone) })
      : t('auth:phone.hint');
  }

  return (
    <>
      <PhotoSlot
        hideLabel
        shape="circle"
        label={t('form.photo')}
        uploads={form.uploads}
        error={form.isPhotoBlocking ? t('form.photoPending') : undefined}
      />
      <FormField
        control={control}
        name="display_name"
        render={({ onChange, ...field }) => (
          <TextField
            {...field}
            label={t('form.name')}
            placeholder={t('form.namePlaceholder')}
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
            characterLimit={LIMITS.nameLength}
            onChangeText={onChange}
          />
        )}
      />
      <FormField
        control={control}
        name="gender"
        render={(field) => (
          <ChoicePills
            {...field}
            label={t('form.gender')}
            hint={t('form.genderHint')}
            error={field.error && (field.value ? field.error : t('form.genderRequired'))}
            options={genderOptions}
          />
        )}
      />
      <FormField
        control={control}
        name="country"
        render={(field) => <CountryField {...field} label={t('form.country')} />}
      />
      <FormField
        control={control}
        name="home_town_id"
        render={(field) => (
          <TownField {...field} label={t('form.homeTown')} homeCountry={homeCountry} />
        )}
      />
      <FormField
        control={control}
        name="phone"
        render={(field) => (
          <PhoneField
            {...field}
            label={t('auth:phone.label')}
            hint={getPhoneHint(field.value)}
            country={phoneEntry.country}
            onCountryChange={phoneEntry.setCountry}
          />
        )}
      />
    </>
  );
}
