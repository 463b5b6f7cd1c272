import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface StarInputProps extends FieldProps {
  /** 0 or `null` until a rating is chosen. */
  value: number | null;
  onChange: (stars: number) => void;
}

const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarInput({ value, onChange, ...fieldProps }: StarInputProps) {
  const { t } = useTranslation('common');
  return (
    <FieldFrame {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} gap="sm" justify="center">
        {STAR_VALUES.map((stars) => {
          const isFilled = stars <= (value ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              label={t('stars', { count: stars })}
              aria-checked={stars === value}
              onPress={() => onChange(stars)}
              style={styles.star}
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                tone={isFilled ? 'accent' : 'muted'}
                size={40}
              />
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  star: { alignItems: 'center', justifyContent: 'center' },
});
