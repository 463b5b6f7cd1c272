import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { colors, radii, spacing } from '../../constants/theme';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { Photo } from '../photos/Photo';

const ASPECT_RATIO = 3 / 2;
/** Only the current photo and its neighbours are downloaded. */
const RENDER_WINDOW_SIZE = 3;
const SWIPE_THRESHOLD_PX = 10;

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD_PX, SWIPE_THRESHOLD_PX]);
}

export function CarGallery({ urls }: { urls: string[] }) {
  const { t } = useTranslation('photos');
  const carouselRef = useRef<CarouselRef>(null);
  const [width, setWidth] = useState(0);
  const [currentIndex, setCurrentIndex] = useState(0);
  const size = { width, height: width / ASPECT_RATIO };

  if (urls.length === 0)
    return <Photo url={null} placeholderIcon="car-side" style={styles.placeholder} />;
  return (
    <View style={styles.frame} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Carousel
          ref={carouselRef}
          data={urls}
          loop={false}
          defaultIndex={currentIndex}
          renderWindowSize={RENDER_WINDOW_SIZE}
          style={size}
          onConfigurePanGesture={configurePanGesture}
          onSnapToItem={setCurrentIndex}
          renderItem={({ item, index }) => (
            <Photo
              canRetry
              url={item}
              size="full"
              label={t('position', { position: String(index + 1), total: String(urls.length) })}
              style={size}
            />
          )}
        />
      )}
      {urls.length > 1 && (
        <Row gap="none" style={styles.pager}>
          <IconButton
            icon="chevron-left"
            variant="plain"
            tone="primary"
            label={t('previous')}
            disabled={currentIndex === 0}
            onPress={() => carouselRef.current?.prev()}
          />
          <Text variant="captionStrong">{`${currentIndex + 1} / ${urls.length}`}</Text>
          <IconButton
            icon="chevron-right"
            variant="plain"
            tone="primary"
            label={t('next')}
            disabled={currentIndex === urls.length - 1}
            onPress={() => carouselRef.current?.next()}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: ASPECT_RATIO, borderRadius: radii.card, overflow: 'hidden' },
  placeholder: { height: 120, borderRadius: radii.card },
  pager: {
    position: 'absolute',
    right: spacing.sm,
    top: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.backdrop,
  },
});
