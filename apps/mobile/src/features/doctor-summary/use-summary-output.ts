import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/context';
import { useToday } from '../../services/hooks';
import { useToast } from '../../ui';
import { renderSummaryImage } from './image/summary-image';
import type { SummaryContent } from './summary-content';

type OutputKind = 'share' | 'print';

/** Draws the image on demand, so that its fonts load only for a user who shares or prints. */
export function useSummaryOutput(content: SummaryContent): UseMutationResult<void, Error, OutputKind> {
  const { t } = useTranslation();
  const { fileSharer, printer } = useServices().adapters;
  const formatter = useFormatter();
  const name = `doctor-summary-${useToday()}`;
  const showToast = useToast();
  return useMutation({
    async mutationFn(kind: OutputKind) {
      const pngBase64 = await renderSummaryImage(content, formatter);
      await (kind === 'print'
        ? printer.printImage({ name, pngBase64 })
        : fileSharer.shareFile({
            fileName: `${name}.png`,
            mimeType: 'image/png',
            content: pngBase64,
            encoding: 'base64',
          }));
    },
    onError: (_error, kind) => showToast({ message: t(`doctorSummary.${kind}Failed`) }),
  });
}
