import { locationSearchResponseSchema, type LocationMatch } from '@pressure-log/core/geocoding';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/context';
import { useIsOnline } from '../../services/hooks';
import { Button, EmptyState, ListRow, ListSection, LoadingState } from '../../ui';

const DEBOUNCE_MS = 200;

interface SearchResultsProps {
  /** Must not be empty. */
  text: string;
  onSelect: (match: LocationMatch) => void;
}

export function SearchResults({ text, onSelect }: SearchResultsProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { http, deviceState } = useServices();
  const isOnline = useIsOnline();
  const [debouncedText, setDebouncedText] = useState(text);
  const query = { query: debouncedText, language: i18n.language, country: deviceState.getState().regionCode };
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['locationSearch', query],
    queryFn: () => http.requestJson({ method: 'GET', path: '/geocoding/search', query }, locationSearchResponseSchema),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);

  if (!isOnline) {
    return (
      <EmptyState icon={CloudOff} title={t('today.states.offline.title')} message={t('locations.search.offline')} />
    );
  }
  if (isError) {
    return (
      <EmptyState icon={CloudAlert} title={t('locations.search.failed')}>
        <Button variant="secondary" label={t('common.retry')} onPress={() => void refetch()} />
      </EmptyState>
    );
  }
  if (data === undefined || (isPlaceholderData && data.matches.length === 0)) return <LoadingState />;
  if (data.matches.length === 0) {
    return <EmptyState icon={SearchX} title={t('locations.search.empty')} message={t('locations.search.emptyHint')} />;
  }
  return (
    <ListSection footer={t('locations.search.credit')}>
      {data.matches.map((match) => (
        <ListRow
          key={match.id}
          testID="location-result"
          icon={MapPin}
          title={match.name}
          subtitle={[match.region, match.country].filter(Boolean).join(t('common.listSeparator'))}
          onPress={() => onSelect(match)}
        />
      ))}
    </ListSection>
  );
}
