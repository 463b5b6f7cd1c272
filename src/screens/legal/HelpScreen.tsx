import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { QuestionRow } from '../../components/legal/QuestionRow';
import { SupportContact } from '../../components/legal/SupportContact';
import { usePageSections } from '../../hooks/legal/usePageSections';
import type { ScreenProps } from '../../types/navigation';

const RELATED_PAGES = [
  { route: 'SafetyTips', page: 'tips', icon: 'shield-check-outline' },
  { route: 'Terms', page: 'terms', icon: 'file-document-outline' },
  { route: 'Privacy', page: 'privacy', icon: 'lock-outline' },
  { route: 'Credits', page: 'credits', icon: 'earth' },
] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation('legal');
  const questions = usePageSections('help');
  return (
    <Screen title={t('help.title')}>
      <MenuGroup>
        {questions.map((question) => (
          <QuestionRow key={question.title} {...question} />
        ))}
      </MenuGroup>
      <SupportContact />
      <MenuGroup>
        {RELATED_PAGES.map(({ route, page, icon }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={t(`${page}.title`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </MenuGroup>
    </Screen>
  );
}
