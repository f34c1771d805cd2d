import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import Chip from '../../src/components/Chip';
import SectionLabel from '../../src/components/SectionLabel';
import SegmentedControl from '../../src/components/SegmentedControl';
import { useAppContext } from '../../src/hooks/useAppContext';

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'fail', label: 'Fail' },
  { value: 'pending', label: 'Pending' },
];

const CONNECTIVITY_OPTIONS = [
  { value: 'reachable', label: 'Reachable' },
  { value: 'stalled', label: 'Stalled' },
  { value: 'unreachable', label: 'Unreachable' },
];

function describeOwnership({ ownsPro, isPending }) {
  if (isPending) return 'A purchase is waiting for approval.';
  return ownsPro ? 'The store account owns Pro.' : 'The store account does not own Pro.';
}

export default function BillingControls() {
  const { billing } = useAppContext();
  const [state, setState] = useState(billing.getState);

  async function applyControl(control, value) {
    await control(value);
    setState(billing.getState());
  }

  return (
    <View>
      <SectionLabel label="Billing" />
      <View className="gap-2">
        <SegmentedControl
          label="Purchase outcome"
          options={OUTCOME_OPTIONS}
          value={state.purchaseOutcome}
          onChange={(value) => applyControl(billing.setPurchaseOutcome, value)}
        />
        <SegmentedControl
          label="Store connectivity"
          options={CONNECTIVITY_OPTIONS}
          value={state.connectivity}
          onChange={(value) => applyControl(billing.setConnectivity, value)}
        />
        <View className="flex-row flex-wrap gap-2">
          <Chip label="Approve or grant Pro" onPress={() => applyControl(billing.setOwnsPro, true)} />
          <Chip label="Refund" onPress={() => applyControl(billing.setOwnsPro, false)} />
        </View>
        <AppText variant="caption" color="foreground-muted">
          {describeOwnership(state)}
        </AppText>
      </View>
    </View>
  );
}
