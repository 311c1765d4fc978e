import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { Adapters } from '../../../apps/mobile/src/interfaces/adapters';
import { ServicesContext } from '../../../apps/mobile/src/services/context';
import { loadServices } from '../../../apps/mobile/src/services/services';
import { ClockSection } from './ClockSection';
import { WatchSection, WidgetSection } from './CompanionSections';
import { OutboxSection } from './OutboxSection';
import { PhoneSection } from './PhoneSection';
import { PushSection } from './PushSection';
import { StoreSection } from './StoreSection';
import { SensorSection } from './SensorSection';

function Sections({ adapters }: { adapters: Adapters }): ReactNode {
  const { data: services } = useQuery({
    queryKey: ['services'],
    queryFn: () => loadServices(adapters),
    structuralSharing: false,
  });
  if (services === undefined) return null;
  return (
    <ServicesContext value={services}>
      <PhoneSection />
      <ClockSection />
      <StoreSection />
      <PushSection />
      <OutboxSection<{ to: string; text: string }>
        title="Emails"
        path="/dev/emails"
        emptyHint="Link an email in Settings → Account and sync."
        formatItem={({ to, text }) => `${to}: ${text}`}
      />
      <WatchSection />
      <WidgetSection />
      <SensorSection />
    </ServicesContext>
  );
}

export function DevPanel({ adapters }: { adapters: Adapters }): ReactNode {
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } } }),
  );
  return (
    <QueryClientProvider client={queryClient}>
      <Sections adapters={adapters} />
    </QueryClientProvider>
  );
}
