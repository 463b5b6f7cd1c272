import { useTranslation } from 'react-i18next';
import { CarBorrowerFields } from '../../components/cars/CarBorrowerFields';
import { CarDetailsFields } from '../../components/cars/CarDetailsFields';
import { CarFallback } from '../../components/cars/CarFallback';
import { CarOfferFields } from '../../components/cars/CarOfferFields';
import { InsuranceNote } from '../../components/cars/InsuranceNote';
import { PhotoFormFooter } from '../../components/cars/PhotoFormFooter';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useCarForm, type EditedCar } from '../../hooks/cars/useCarForm';
import { useCarRecord } from '../../hooks/cars/useCarRecord';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useResource } from '../../hooks/useResource';
import { useToast } from '../../hooks/useToast';
import { carResource } from '../../redux/api/cars';
import type { ScreenProps } from '../../types/navigation';

function CarForm({ edited }: { edited?: EditedCar }) {
  const { t } = useTranslation(['cars', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const form = useCarForm(edited, () => {
    showToast({ message: t('form.saved') });
    navigation.popTo('MyCars');
  });
  return (
    <Screen
      title={t(edited ? 'form.editTitle' : 'form.title')}
      gap="xl"
      footer={
        <PhotoFormFooter
          label={t('common:save')}
          command={form.command}
          hasErrors={form.hasErrors}
          arePhotosSent={form.uploads.isComplete}
          onSubmit={() => void form.submitForm()}
        />
      }
    >
      <Section title={t('form.car')}>
        <CarDetailsFields form={form} />
      </Section>
      <Section title={t('form.offer')}>
        <CarOfferFields form={form} />
      </Section>
      <Section title={t('form.borrowers')}>
        <CarBorrowerFields form={form} />
      </Section>
      <InsuranceNote reader="owner" />
    </Screen>
  );
}

export function ListCarScreen({ route }: ScreenProps<'ListCar'>) {
  const { t } = useTranslation('cars');
  const carId = route.params?.carId ?? null;
  const car = useResource(carResource, carId);
  const record = useCarRecord(carId);
  if (carId === null) return <CarForm />;
  if (!car.data || !record.data) {
    return <CarFallback title={t('form.editTitle')} loadable={car.data ? record : car} />;
  }
  return <CarForm key={carId} edited={{ car: car.data, plate: record.data.plate }} />;
}
