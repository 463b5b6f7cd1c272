import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ayari/domain/time/durations';

import { Button } from '../../src/components/common/Button';
import { Pill } from '../../src/components/common/Pill';
import { Row } from '../../src/components/common/Row';
import { Text } from '../../src/components/common/Text';
import { sendPanelChange } from './panelClient';

const STEPS = [
  { label: '+10 minutes', durationMs: 10 * MINUTE_MS },
  { label: '+1 hour', durationMs: HOUR_MS },
  { label: '+12 hours', durationMs: 12 * HOUR_MS },
  { label: '+1 day', durationMs: DAY_MS },
];

export function ClockTab({ offsetMs }: { offsetMs: number }) {
  return (
    <>
      <Text variant="section">{new Date(Date.now() + offsetMs).toLocaleString()}</Text>
      <Row wrap gap="sm">
        {STEPS.map(({ label, durationMs }) => (
          <Pill
            key={label}
            label={label}
            onPress={() => sendPanelChange({ clockOffsetMs: offsetMs + durationMs })}
          />
        ))}
      </Row>
      <Button
        label="Back to the real time"
        variant="secondary"
        disabled={offsetMs === 0}
        onPress={() => sendPanelChange({ clockOffsetMs: 0 })}
      />
    </>
  );
}
