import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useFormContext, type FieldPath, type FieldPathValue } from 'react-hook-form';
import { View } from 'react-native';
import { RevealFieldContext } from '../../../hooks/driving/useErrorScroll';
import type { Offer } from '../../../hooks/driving/useOfferSchema';
import type { OfferValues } from '../../../types/offer';
import { FormField, type FieldBinding } from '../../forms/FormField';

interface OfferFieldProps<Name extends FieldPath<OfferValues>> {
  name: Name;
  render: (field: FieldBinding<FieldPathValue<OfferValues, Name>>) => ReactElement;
}

/** A FormField of the offer that scrolls into view when a submit finds it invalid. */
export function OfferField<Name extends FieldPath<OfferValues>>({
  name,
  render,
}: OfferFieldProps<Name>) {
  const { control, formState, getFieldState } = useFormContext<OfferValues, unknown, Offer>();
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  const isInvalid = getFieldState(name, formState).invalid;

  const revealIfInvalid = useEffectEvent(() => {
    if (isInvalid && viewRef.current) revealField?.(viewRef.current);
  });
  useEffect(() => revealIfInvalid(), [formState.submitCount]);

  return (
    <View ref={viewRef} collapsable={false}>
      <FormField control={control} name={name} render={render} />
    </View>
  );
}
