import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Highlights } from '../../components/auth/Highlights';
import { BrandMark } from '../../components/common/BrandMark';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { spacing } from '../../constants/theme';
import { useIsTallWindow } from '../../hooks/accounts/useIsTallWindow';
import { useLanguage } from '../../hooks/useLanguage';
import { getSetup } from '../../services/setup';
import type { ScreenProps } from '../../types/navigation';
import { GoogleButton } from './GoogleButton';
import { LANGUAGE_NAMES, LanguageSheet } from './LanguageSheet';

const LINKED_ROUTES = ['Terms', 'Privacy', 'Help'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const isTall = useIsTallWindow();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { useGoogleSignIn } = getSetup();

  return (
    <Screen header="none" padding="none" contentStyle={styles.content}>
      <Button
        compact
        variant="text"
        icon="translate"
        label={languageName}
        aria-label={t('language.change', { name: languageName })}
        onPress={() => setIsSheetVisible(true)}
        style={styles.language}
      />
      <Stack gap={isTall ? 'xxl' : 'lg'} justify="center" style={styles.introduction}>
        <Stack gap={isTall ? 'sm' : 'none'} align="center">
          <BrandMark size={isTall ? 104 : 64} />
          <Text role="heading" variant="display">
            Ayari
          </Text>
          <Text tone="secondary" align="center">
            {t('tagline')}
          </Text>
        </Stack>
        <Highlights />
      </Stack>
      <Stack>
        <Button
          icon="cellphone"
          label={t('withPhone')}
          onPress={() => navigation.navigate('PhoneSignIn')}
        />
        {useGoogleSignIn && <GoogleButton useGoogleSignIn={useGoogleSignIn} />}
        <Text variant="micro" tone="muted" align="center">
          {t('agreement')}
        </Text>
      </Stack>
      <Row wrap gap="none" justify="center">
        {LINKED_ROUTES.map((route) => (
          <Touchable
            key={route}
            role="link"
            onPress={() => navigation.navigate(route)}
            style={styles.link}
          >
            <Text variant="captionStrong" tone="accent">
              {t(`links.${route}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  language: { alignSelf: 'flex-end', marginRight: -spacing.sm },
  introduction: { flexGrow: 1, paddingBottom: spacing.lg },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.md },
});
