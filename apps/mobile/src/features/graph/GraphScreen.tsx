import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../ui';
import { useForecast } from '../../weather/forecast';
import { LocationSwitcher, useSelectedLocation } from '../locations';
import { ForecastPlaceholder } from '../pressure-chart';
import { GraphContent } from './GraphContent';

export function GraphScreen(): ReactNode {
  const { t } = useTranslation();
  const [locationId, setLocationId] = useState<string>();
  const location = useSelectedLocation(locationId);
  const query = useForecast(location?.cell ?? null);
  return (
    <TabScreen
      title={t('graph.title')}
      action={
        location && <LocationSwitcher testID="graph-location-switcher" location={location} onSelect={setLocationId} />
      }
    >
      {location === null || query.data === undefined ? (
        <ForecastPlaceholder hasLocation={location !== null} query={query} />
      ) : (
        <GraphContent forecast={query.data} location={location} />
      )}
    </TabScreen>
  );
}
