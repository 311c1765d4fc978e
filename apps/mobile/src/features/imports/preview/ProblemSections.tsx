import type { RowProblem } from '@pressure-log/core/imports';
import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection } from '../../../ui';
import { usePagination } from './use-pagination';

const MAX_VALUE_LENGTH = 60;

export function ProblemSection({ problems }: { problems: readonly RowProblem[] }): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, moreButton } = usePagination(problems);

  function describeProblem({ code, value }: RowProblem): string {
    if (
      value === '' &&
      (code === 'date' || code === 'time' || code === 'rating' || code === 'value' || code === 'medication')
    ) {
      return t(`dataImport.problems.missing.${code}`);
    }
    return t(`dataImport.problems.causes.${code}`, { value: truncate(value, { length: MAX_VALUE_LENGTH }) });
  }

  if (problems.length === 0) return null;
  return (
    <ListSection
      title={t('dataImport.problems.count', { count: problems.length })}
      footer={t('dataImport.problems.hint')}
    >
      {visibleItems.map((problem) => (
        <ListRow
          key={problem.lineNumber}
          title={t('dataImport.problems.line', { number: problem.lineNumber })}
          subtitle={describeProblem(problem)}
        />
      ))}
      {moreButton}
    </ListSection>
  );
}

export function OmittedSection({ counts }: { counts: ReadonlyMap<string, number> }): ReactNode {
  const { t } = useTranslation();
  const { visibleItems, moreButton } = usePagination([...counts]);
  if (counts.size === 0) return null;
  return (
    <ListSection title={t('dataImport.omitted.title')}>
      {visibleItems.map(([name, count]) => (
        <ListRow key={name} title={name} subtitle={t('dataImport.omitted.rowCount', { count })} />
      ))}
      {moreButton}
    </ListSection>
  );
}
