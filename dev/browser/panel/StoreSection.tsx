import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { fakeStoreAccount, STORE_OUTCOMES } from '../../fakes/billing';

export function StoreSection(): ReactNode {
  const outcome = useStore(fakeStoreAccount, (state) => state.outcome);
  return (
    <section>
      <h2>Store</h2>
      <label>
        Purchase outcome{' '}
        <select
          value={outcome}
          onChange={(event) => fakeStoreAccount.setState({ outcome: STORE_OUTCOMES[event.target.selectedIndex] })}
        >
          {STORE_OUTCOMES.map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
