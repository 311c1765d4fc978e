import { getRatingBounds, RATING_DIRECTIONS, RATING_RANGES, type RatingColumn } from '@pressure-log/core/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListSection, RadioRow, SegmentedControl } from '../../../ui';

interface ScaleCardProps {
  columns: readonly RatingColumn[];
  column: RatingColumn;
  onChange: (column: RatingColumn) => void;
}

export function ScaleCard({ columns, column, onChange }: ScaleCardProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = ({ name, index }: RatingColumn): string =>
    name || t('dataImport.scale.unnamedColumn', { number: index + 1 });
  return (
    <>
      {columns.length > 1 && (
        <ListSection role="radiogroup" title={t('dataImport.scale.column')}>
          {columns.map((candidate) => (
            <RadioRow
              key={candidate.index}
              title={getColumnName(candidate)}
              isSelected={candidate.index === column.index}
              onSelect={() => onChange(candidate)}
            />
          ))}
        </ListSection>
      )}
      <Card title={t('dataImport.scale.title', { name: getColumnName(column) })}>
        <SegmentedControl
          label={t('dataImport.scale.range')}
          options={RATING_RANGES.map((value) => ({
            value,
            label: t('dataImport.scale.bounds', getRatingBounds(value)),
          }))}
          value={column.range}
          onChange={(range) => onChange({ ...column, range })}
        />
        <SegmentedControl
          label={t('dataImport.scale.direction')}
          options={RATING_DIRECTIONS.map((value) => ({
            value,
            label: t(`dataImport.scale.${value}`, getRatingBounds(column.range)),
          }))}
          value={column.direction}
          onChange={(direction) => onChange({ ...column, direction })}
        />
      </Card>
    </>
  );
}
