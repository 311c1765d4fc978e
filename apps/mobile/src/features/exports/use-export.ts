import type { DateRange } from '@pressure-log/core/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow as isShallowEqual } from 'zustand/shallow';
import { hasErrorCode } from '../../api/http-client';
import { selectLanguage } from '../../i18n/create-i18n';
import type { SharedFile } from '../../interfaces/file-sharer';
import { useServices } from '../../services/context';
import { useConfirmation } from '../../ui';
import { createCsvFile, fetchPdfFile, PdfTooLargeError } from './export-files';

export const EXPORT_FORMATS = ['pdf', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportCommand {
  format: ExportFormat;
  period: DateRange;
  action: 'openFile' | 'shareFile';
}

type ExportFailure = 'tooLarge' | 'proRequired' | 'pdfFailed' | ExportCommand['action'];

function classifyPdfError(error: unknown): ExportFailure {
  if (error instanceof PdfTooLargeError) return 'tooLarge';
  return hasErrorCode(error, 'pro_required') ? 'proRequired' : 'pdfFailed';
}

/** The mutation resolves to the cause of a failure, or to null after a success or a cancellation. */
export function useExport(): UseMutationResult<ExportFailure | null, Error, ExportCommand> {
  const { t } = useTranslation();
  const services = useServices();
  const requestConfirmation = useConfirmation();
  const latestPdf = useRef<{ inputs: unknown[]; file: SharedFile }>(null);

  /** Returns null if the user declines to send the entries. */
  async function createFile({ format, period }: ExportCommand): Promise<SharedFile | null> {
    const options = { period, language: selectLanguage(services.deviceState.getState().languageTags) };
    if (format === 'csv') return createCsvFile(services, options);

    // Sharing a PDF after viewing it needs neither a second upload nor a second confirmation.
    const inputs = [period.startDate, period.endDate, options.language, services.diary.state.getState().entries];
    if (latestPdf.current && isShallowEqual(latestPdf.current.inputs, inputs)) return latestPdf.current.file;
    const isAllowed =
      services.session.state.getState().consentGiven ||
      (await requestConfirmation(t('dataExport.consent', { returnObjects: true })));
    if (!isAllowed) return null;
    latestPdf.current = { inputs, file: await fetchPdfFile(services, options) };
    return latestPdf.current.file;
  }

  return useMutation({
    async mutationFn(command) {
      const file = await createFile(command).catch(classifyPdfError);
      if (file === null || typeof file === 'string') return file;
      return services.adapters.fileSharer[command.action](file).then(
        () => null,
        () => command.action,
      );
    },
  });
}
