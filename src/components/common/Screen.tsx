import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderBackContext } from '@react-navigation/elements';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../hooks/useIsOffline';
import { IconButton } from './IconButton';
import { OfflineBanner } from './OfflineBanner';
import { PageLayout, type PageContentProps } from './PageLayout';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends PageContentProps {
  title?: string;
  /** Defaults to `large` on a tab root, and to `standard` elsewhere. */
  header?: 'standard' | 'large' | 'none';
  /** Replaces the title. */
  headerContent?: ReactNode;
  headerRight?: ReactNode;
  /** Defaults to the navigator's `goBack`, if there is a previous screen. */
  onBack?: () => void;
  /** When the displayed data was last confirmed. The offline banner shows its age. */
  syncedAtMs?: number | null;
}

export function Screen({
  title,
  header,
  headerContent,
  headerRight,
  onBack,
  syncedAtMs = null,
  ...contentProps
}: ScreenProps) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  // Read through the contexts: the corresponding hooks throw outside a navigator.
  const navigation = useContext(NavigationContext);
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const hasPreviousScreen = useContext(HeaderBackContext) !== undefined;

  const headerVariant = header ?? (hasTabBar ? 'large' : 'standard');
  const canGoBack = !hasTabBar && hasPreviousScreen;
  const handleBack = onBack ?? (canGoBack ? () => navigation?.goBack() : undefined);

  return (
    <PageLayout
      hasTabBar={hasTabBar}
      header={
        <>
          {headerVariant !== 'none' && (
            <ScreenHeader
              title={title}
              large={headerVariant === 'large'}
              left={
                handleBack && (
                  <IconButton icon="arrow-left" label={t('back')} onPress={handleBack} />
                )
              }
              content={headerContent}
              right={headerRight}
            />
          )}
          {isOffline && <OfflineBanner syncedAtMs={syncedAtMs} />}
        </>
      }
      {...contentProps}
    />
  );
}
