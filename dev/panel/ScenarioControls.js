import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../src/components/AppText';
import Chip from '../../src/components/Chip';
import SectionLabel from '../../src/components/SectionLabel';
import { useAppContext } from '../../src/hooks/useAppContext';
import { runWriteTransaction } from '../../src/services/writeTransaction';
import { loadScenarioIfEmpty, SCENARIOS } from '../scenarios/scenarios';

function eraseLedger(appContext) {
  return runWriteTransaction(appContext, async (transaction) => {
    for (const table of ['attachments', 'repayments', 'entries', 'people'])
      await transaction.run(`DELETE FROM ${table}`);
    transaction.markChanged();
  });
}

export default function ScenarioControls({ onClose }) {
  const appContext = useAppContext();
  const [status, setStatus] = useState('A scenario loads only into an empty ledger.');

  async function loadScenario(name) {
    setStatus(`Loading ${name}…`);
    if (await loadScenarioIfEmpty(appContext, name)) onClose();
    else setStatus('The ledger has data. Erase it first.');
  }

  async function eraseData() {
    await eraseLedger(appContext);
    setStatus('The ledger is empty.');
  }

  return (
    <View>
      <SectionLabel label="Scenarios" />
      <View className="mb-2 flex-row flex-wrap gap-2">
        {Object.keys(SCENARIOS).map((name) => (
          <Chip key={name} label={name} onPress={() => loadScenario(name)} />
        ))}
        <Chip icon="trash-outline" label="Erase ledger" onPress={eraseData} />
      </View>
      <AppText variant="caption" color="foreground-muted">
        {status}
      </AppText>
    </View>
  );
}
