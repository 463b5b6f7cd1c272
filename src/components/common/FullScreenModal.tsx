import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { IconButton } from './IconButton';
import { ModalFrame, type ModalProps } from './ModalFrame';
import { OverlayHost } from './OverlayHost';
import { PageLayout, type PageContentProps } from './PageLayout';
import { ScreenHeader } from './ScreenHeader';

interface FullScreenModalProps extends ModalProps, PageContentProps {
  headerRight?: ReactNode;
}

export function FullScreenModal({
  visible,
  title,
  onClose,
  onHidden,
  headerRight,
  ...contentProps
}: FullScreenModalProps) {
  const { t } = useTranslation('common');
  const closeButton = <IconButton icon="close" label={t('close')} onPress={onClose} />;
  return (
    <ModalFrame
      visible={visible}
      title={title}
      onClose={onClose}
      onHidden={onHidden}
      backgroundColor={colors.page}
    >
      <PageLayout
        header={<ScreenHeader title={title} left={closeButton} right={headerRight} />}
        {...contentProps}
      />
      <OverlayHost isEnabled={visible} />
    </ModalFrame>
  );
}
