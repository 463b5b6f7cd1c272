import type { Failure } from '@ayari/domain/errors';
import { useFailureText } from './useFailureText';
import { useToast } from './useToast';

/** For an action that has no CommandButton to show its failure. */
export function useFailureToast(): (failure: Failure) => void {
  const showToast = useToast();
  const getFailureText = useFailureText();
  return (failure) => showToast({ message: getFailureText(failure), tone: 'danger' });
}
