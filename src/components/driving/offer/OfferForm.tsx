import type { Failure } from '@ayari/domain/errors';
import { LIMITS } from '@ayari/domain/limits';
import type { Ride } from '@ayari/domain/rides/documents';
import { countTakenSeats } from '@ayari/domain/rides/seats';
import { useState, type ReactNode } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { RevealFieldContext, useErrorScroll } from '../../../hooks/driving/useErrorScroll';
import type { Offer } from '../../../hooks/driving/useOfferSchema';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useZodForm } from '../../../hooks/useZodForm';
import type { OfferValues } from '../../../types/offer';
import { Callout } from '../../common/Callout';
import { CommandButton } from '../../common/CommandButton';
import { Screen } from '../../common/Screen';
import { gapStyles } from '../../common/spacingStyles';
import { TextField } from '../../common/TextField';
import { ItineraryCard } from '../../rides/ItineraryCard';
import { CarFields } from './CarFields';
import { DepartureFields } from './DepartureFields';
import { MoreOptions } from './MoreOptions';
import { MoreOptionsToggle } from './MoreOptionsToggle';
import { OfferField } from './OfferField';
import { OptionCard } from './OptionCard';
import { RouteEditor } from './RouteEditor';
import { SeatFields } from './SeatFields';

interface OfferFormProps {
  form: ReturnType<typeof useZodForm<OfferValues, Offer>>;
  title: string;
  /** The published ride that the form edits. Absent for a new offer. */
  editedRide?: Ride;
  /** Precedes the fields. */
  notice?: ReactNode;
  command: { isRunning: boolean; failure: Failure | null };
  onSubmit: (offer: Offer) => Promise<void>;
}

function hasOptionSet({ isSoldByLeg, isRepeated, instant_booking, stops }: OfferValues): boolean {
  return isSoldByLeg || isRepeated || instant_booking || stops.some((stop) => stop.meeting_point);
}

function hasOptionError({ stops, legPriceTexts, repeat }: FieldErrors<OfferValues>): boolean {
  return Boolean(
    legPriceTexts ?? repeat ?? stops?.some?.((stop) => stop?.meeting_point ?? stop?.offset_minutes),
  );
}

export function OfferForm({ form, title, editedRide, notice, command, onSubmit }: OfferFormProps) {
  const { t } = useTranslation(['offer', 'common', 'rides']);
  const isFemale = useCurrentUser().gender === 'female';
  const { scrollRef, contentRef, revealField, resetTarget } = useErrorScroll();
  const takenSeatCount = editedRide ? countTakenSeats(editedRide) : 0;
  // A booking that arrives during an edit must not hide fields that the driver has already changed.
  const [wasBooked] = useState(takenSeatCount > 0);
  const isLocked = wasBooked && takenSeatCount > 0;
  // An option that is already on must not be published unseen.
  const [isExpanded, setIsExpanded] = useState(() => hasOptionSet(form.getValues()));

  function submitOffer() {
    Keyboard.dismiss();
    resetTarget();
    void form.handleSubmit(onSubmit, (errors) => {
      if (hasOptionError(errors)) setIsExpanded(true);
    })();
  }

  return (
    <Screen
      title={title}
      scrollRef={scrollRef}
      footer={
        <CommandButton
          command={command}
          label={t(editedRide ? 'saveChanges' : 'publish')}
          onPress={submitOffer}
        />
      }
    >
      <FormProvider {...form}>
        <RevealFieldContext value={revealField}>
          <View ref={contentRef} collapsable={false} style={gapStyles.lg}>
            {notice}
            {editedRide && isLocked ? (
              <>
                <Callout
                  icon="lock-outline"
                  title={t('locked.title')}
                  message={t('locked.message')}
                />
                <ItineraryCard ride={editedRide} />
              </>
            ) : (
              <>
                <RouteEditor />
                <DepartureFields />
              </>
            )}
            <SeatFields takenSeatCount={takenSeatCount} />
            {!isLocked && <CarFields />}
            {!isLocked && isFemale && (
              <OfferField
                name="women_only"
                render={({ value, onChange }) => (
                  <OptionCard
                    icon="human-female"
                    tone="women"
                    label={t('common:womenOnly')}
                    description={t('rides:detail.womenOnlyNote')}
                    value={value}
                    onChange={onChange}
                  />
                )}
              />
            )}
            <OfferField
              name="notes"
              render={({ onChange, ...field }) => (
                <TextField
                  {...field}
                  multiline
                  label={t('notes.label')}
                  placeholder={t('notes.placeholder')}
                  characterLimit={LIMITS.notesLength}
                  onChangeText={onChange}
                />
              )}
            />
            {!isLocked && (
              <MoreOptionsToggle
                isExpanded={isExpanded}
                onPress={() => setIsExpanded(!isExpanded)}
              />
            )}
            {(isExpanded || isLocked) && (
              <MoreOptions isLocked={isLocked} isRepeatable={!editedRide} />
            )}
          </View>
        </RevealFieldContext>
      </FormProvider>
    </Screen>
  );
}
