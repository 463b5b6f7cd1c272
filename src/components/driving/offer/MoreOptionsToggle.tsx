import { useTranslation } from 'react-i18next';
import { Icon } from '../../common/Icon';
import { Row } from '../../common/Row';
import { RowLabel } from '../../common/RowLabel';
import { Touchable } from '../../common/Touchable';

interface MoreOptionsToggleProps {
  isExpanded: boolean;
  onPress: () => void;
}

export function MoreOptionsToggle({ isExpanded, onPress }: MoreOptionsToggleProps) {
  const { t } = useTranslation(['offer', 'common']);
  return (
    <Touchable label={t('common:moreOptions')} aria-expanded={isExpanded} onPress={onPress}>
      <Row>
        <RowLabel
          icon="tune-variant"
          label={t('common:moreOptions')}
          description={t('moreOptions')}
        />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} tone="accent" />
      </Row>
    </Touchable>
  );
}
