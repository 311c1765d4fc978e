import { MAX_SEARCH_QUERY_LENGTH } from '@pressure-log/core/geocoding';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../ui';

export function LocationSearchField(props: Omit<ComponentProps<typeof TextField>, 'label'>): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_SEARCH_QUERY_LENGTH}
      label={t('locations.search.label')}
      placeholder={t('locations.search.placeholder')}
      {...props}
    />
  );
}
