import { getCarName } from '@ayari/domain/rentals/cars';
import type { CarTerms } from '@ayari/domain/rentals/documents';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { Column } from '../common/Column';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { Text } from '../common/Text';
import { Photo } from '../photos/Photo';

interface CarSummaryProps {
  car: CarTerms;
  photoUrl: string | null;
  subtitle: string;
  children?: ReactNode;
}

/** A thumbnail beside the car's name. */
export function CarSummary({ car, photoUrl, subtitle, children }: CarSummaryProps) {
  return (
    <Row wrap>
      <Photo url={photoUrl} placeholderIcon="car-side" style={styles.photo} />
      <Column>
        <Stack gap="xs" align="flex-start">
          <Text variant="subtitle" numberOfLines={2}>
            {getCarName(car)}
          </Text>
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
          {children}
        </Stack>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ photo: { width: 96, height: 72, borderRadius: radii.input } });
