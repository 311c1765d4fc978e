export { LocationSearchField } from './LocationSearchField';
export { updateDeviceLocation } from './location-actions';
export { LocationSearchScreen } from './LocationSearchScreen';
export { LocationsScreen } from './LocationsScreen';
export { LocationSwitcher, useSelectedLocation } from './LocationSwitcher';
export { useDeviceLocationTracking } from './use-device-location-tracking';
export { SearchResults as LocationSearchResults } from './SearchResults';
