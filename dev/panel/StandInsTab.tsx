import { ChoicePills } from '../../src/components/common/ChoicePills';
import { BEHAVIORS } from '../standIns/behaviors';
import { sendPanelChange } from './panelClient';
import type { PanelState } from './panelState';

/** Turns `paymentGateway` or `payment_gateway` into "Payment gateway". */
function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function StandInsTab({ standIns }: Pick<PanelState, 'standIns'>) {
  return standIns.map((standIn) => (
    <ChoicePills<string>
      key={standIn.name}
      label={formatIdentifier(standIn.name)}
      options={BEHAVIORS[standIn.name].map((value) => ({ value, label: formatIdentifier(value) }))}
      value={standIn.behavior}
      onChange={(behavior) => sendPanelChange({ standIn: standIn.name, behavior })}
    />
  ));
}
