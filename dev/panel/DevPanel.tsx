import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../src/components/common/BottomSheet';
import { Callout } from '../../src/components/common/Callout';
import { SegmentedTabs } from '../../src/components/common/SegmentedTabs';
import { Text } from '../../src/components/common/Text';
import { colors, radii, spacing } from '../../src/constants/theme';
import { ClockTab } from './ClockTab';
import { usePanelState } from './panelClient';
import { PeopleTab } from './PeopleTab';
import { SmsTab } from './SmsTab';
import { StandInsTab } from './StandInsTab';

const TABS = [
  { value: 'people', label: 'People' },
  { value: 'sms', label: 'SMS' },
  { value: 'standIns', label: 'Fakes' },
  { value: 'clock', label: 'Clock' },
] as const;

export function DevPanel() {
  const state = usePanelState();
  const [isOpen, setIsOpen] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('people');
  const closePanel = () => setIsOpen(false);

  function handlePhoneCopied() {
    closePanel();
    // The next step of signing in is to read the code.
    setTab('sms');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.handle}>
          <Text variant="overline" tone="onAccent" style={styles.handleLabel}>
            Dev
          </Text>
        </View>
      </Pressable>
      <BottomSheet visible={isOpen} title="Dev panel" onClose={closePanel}>
        <SegmentedTabs options={TABS} value={tab} onChange={setTab} />
        {!state && <Callout tone="warning" message="No answer yet. Is npm run dev running?" />}
        {tab === 'people' && <PeopleTab onCopied={handlePhoneCopied} />}
        {state && tab === 'sms' && <SmsTab messages={state.smsInbox} />}
        {state && tab === 'standIns' && <StandInsTab standIns={state.standIns} />}
        {state && tab === 'clock' && <ClockTab offsetMs={state.clockOffsetMs} />}
      </BottomSheet>
    </>
  );
}

const HANDLE_HEIGHT = 64;

const styles = StyleSheet.create({
  target: { position: 'absolute', top: '40%', right: 0, paddingLeft: spacing.sm },
  // As wide as the screens' gutter, so that it covers none of their content.
  handle: {
    width: spacing.lg,
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.chip,
    borderBottomLeftRadius: radii.chip,
    backgroundColor: colors.info,
  },
  handleLabel: { width: HANDLE_HEIGHT, textAlign: 'center', transform: [{ rotate: '-90deg' }] },
});
