import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { barometerSensor } from '../../fakes/barometer';
import { healthPermission } from '../../fakes/health-reader';

export function SensorSection(): ReactNode {
  const hasBarometer = useStore(barometerSensor, (state) => state.pressureTenths !== null);
  const isHealthAllowed = useStore(healthPermission, (state) => state.access === 'granted');
  const toggleBarometer = (): void =>
    barometerSensor.setState(hasBarometer ? { pressureTenths: null } : barometerSensor.getInitialState());
  const toggleHealth = (): void => void healthPermission.setState({ access: isHealthAllowed ? 'denied' : 'granted' });
  return (
    <section>
      <h2>Sensors</h2>
      <label>
        <input type="checkbox" checked={hasBarometer} onChange={toggleBarometer} /> The phone has a barometer
      </label>
      <label>
        <input type="checkbox" checked={isHealthAllowed} onChange={toggleHealth} /> Health access is allowed
      </label>
    </section>
  );
}
