import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/theme';
import { FullScreenModal } from '../common/FullScreenModal';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Photo } from './Photo';
import { ZoomableView } from './ZoomableView';

interface PhotoViewerProps {
  /** The photo to open. Null hides the viewer. */
  url: string | null;
  /** The set that `url` belongs to, if the user can page through it. */
  urls?: readonly string[];
  title?: string;
  onClose: () => void;
}

interface PhotoPagerProps extends Pick<PhotoViewerProps, 'title' | 'onClose'> {
  urls: readonly string[];
  initialIndex: number;
}

function PhotoPager({ urls, initialIndex, title, onClose }: PhotoPagerProps) {
  const { t } = useTranslation('photos');
  const [index, setIndex] = useState(initialIndex);
  const positionLabel = t('position', { position: String(index + 1), total: String(urls.length) });

  function changePage(step: number) {
    if (urls[index + step]) setIndex(index + step);
  }

  const footer = urls.length > 1 && (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        label={t('previous')}
        disabled={index === 0}
        onPress={() => changePage(-1)}
      />
      <Text aria-live="polite" tone="secondary">
        {positionLabel}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('next')}
        disabled={index === urls.length - 1}
        onPress={() => changePage(1)}
      />
    </Row>
  );

  return (
    <FullScreenModal
      visible
      title={title ?? t('photo')}
      onClose={onClose}
      scroll={false}
      footer={footer}
    >
      <ZoomableView key={index} onSwipe={changePage}>
        <Photo
          canRetry
          url={urls[index] ?? null}
          size="full"
          resizeMode="contain"
          label={positionLabel}
          style={styles.photo}
        />
      </ZoomableView>
    </FullScreenModal>
  );
}

/** Downloads the full size of only the photo on screen. */
export function PhotoViewer({ url, urls = [], ...props }: PhotoViewerProps) {
  if (url === null) return null;
  const pageUrls = urls.includes(url) ? urls : [url];
  return <PhotoPager key={url} urls={pageUrls} initialIndex={pageUrls.indexOf(url)} {...props} />;
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.transparent },
});
