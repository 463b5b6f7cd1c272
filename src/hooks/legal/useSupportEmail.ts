import { getSetup } from '../../services/setup';

export function useSupportEmail(): string {
  return getSetup().config.supportEmail;
}
