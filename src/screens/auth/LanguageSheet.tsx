import { LANGUAGES, type Language } from '@ayari/domain/languages';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ChoicePills } from '../../components/common/ChoicePills';
import { useStoredValue } from '../../hooks/useStoredValue';
import { chosenLanguage } from '../../redux/slices/language';

/** Each name is in its own language, so that it can be found from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  sw: 'Kiswahili',
};

export function LanguageSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('auth');
  const [choice, updateChoice] = useStoredValue(chosenLanguage);
  const options = [
    ...LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] })),
    { value: null, label: t('language.device') },
  ];

  function selectLanguage(language: Language | null) {
    void updateChoice(() => language);
    onClose();
  }

  return (
    <BottomSheet visible={visible} title={t('language.title')} onClose={onClose}>
      <ChoicePills
        hideLabel
        label={t('language.title')}
        options={options}
        value={choice}
        onChange={selectLanguage}
      />
    </BottomSheet>
  );
}
