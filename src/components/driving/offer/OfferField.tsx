import { use, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useFormContext, type FieldPath, type FieldPathValue } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { RevealFieldContext } from '../../../hooks/driving/useErrorScroll';
import type { Offer } from '../../../hooks/driving/useOfferSchema';
import type { OfferValues } from '../../../types/offer';
import { FormField, type FieldBinding } from '../../forms/FormField';

interface OfferFieldProps<Name extends FieldPath<OfferValues>> {
  name: Name;
  render: (field: FieldBinding<FieldPathValue<OfferValues, Name>>) => ReactElement;
  /** Shares a wrapping Row with its siblings. */
  isColumn?: boolean;
}

const MIN_COLUMN_WIDTH = 150;

/** A FormField of the offer that scrolls into view when a submit finds it invalid. */
export function OfferField<Name extends FieldPath<OfferValues>>({
  name,
  render,
  isColumn = false,
}: OfferFieldProps<Name>) {
  const { control, formState, getFieldState } = useFormContext<OfferValues, unknown, Offer>();
  const { fontScale } = useWindowDimensions();
  const revealField = use(RevealFieldContext);
  const viewRef = useRef<View>(null);
  const isInvalid = getFieldState(name, formState).invalid;

  const revealIfInvalid = useEffectEvent(() => {
    if (isInvalid && viewRef.current) revealField?.(viewRef.current);
  });
  useEffect(() => revealIfInvalid(), [formState.submitCount]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={isColumn && { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * fontScale }}
    >
      <FormField control={control} name={name} render={render} />
    </View>
  );
}
