import axios from 'axios';
import { useEffect, useState } from 'react';

import { PanelCheckbox, PanelSection } from './controls';

const DEV_SERVER_URL = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? 'http://127.0.0.1:8080';
const ORGANIZATIONS = ['harbor', 'northfield'];
const SLOW_RESPONSE_DELAY_MS = 3000;

const FAULT_LABELS = {
  unauthorized: 'Answer 401',
  serverError: 'Answer 5xx',
  unreachable: 'Unreachable',
  dropResponse: 'Drop the response after commit',
  oldVersion: 'Old server version',
};
type FaultName = keyof typeof FAULT_LABELS;
type Faults = Record<FaultName, boolean> & { delayMs: number };

function FaultSwitches({ serverUrl }: { serverUrl: string }) {
  const faultsUrl = `${serverUrl}/dev/faults`;
  const [faults, setFaults] = useState<Faults>();
  const [error, setError] = useState<Error>();

  useEffect(() => {
    axios.get<Faults>(faultsUrl).then((response) => setFaults(response.data), setError);
  }, [faultsUrl]);

  if (error) return <p role="alert">{`${faultsUrl}: ${error.message}`}</p>;
  if (!faults) return null;

  const updateFaults = (changes: Partial<Faults>) => {
    setFaults({ ...faults, ...changes });
    axios.put(faultsUrl, { ...faults, ...changes }).catch(setError);
  };

  return (
    <>
      {(Object.keys(FAULT_LABELS) as FaultName[]).map((name) => (
        <PanelCheckbox
          key={name}
          label={FAULT_LABELS[name]}
          isChecked={faults[name]}
          onChange={(isChecked) => updateFaults({ [name]: isChecked })}
        />
      ))}
      <PanelCheckbox
        label="Slow responses"
        isChecked={faults.delayMs > 0}
        onChange={(isChecked) => updateFaults({ delayMs: isChecked ? SLOW_RESPONSE_DELAY_MS : 0 })}
      />
    </>
  );
}

export function FaultControls() {
  const [organization, setOrganization] = useState(ORGANIZATIONS[0]);
  const serverUrl = `${DEV_SERVER_URL}/${organization}`;
  return (
    <PanelSection title="Server">
      <select
        aria-label="Organization"
        value={organization}
        onChange={(event) => setOrganization(event.target.value)}
      >
        {ORGANIZATIONS.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <code>{serverUrl}</code>
      <FaultSwitches key={serverUrl} serverUrl={serverUrl} />
      <a href={`${serverUrl}/dev/mail`} target="_blank" rel="noreferrer">
        Captured mail
      </a>
    </PanelSection>
  );
}
