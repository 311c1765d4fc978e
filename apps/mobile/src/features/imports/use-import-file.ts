import {
  ImportFileError,
  MAX_FILE_BYTES,
  parseImportTable,
  readImportTable,
  type ImportTable,
  type ParsedImport,
  type ParseOptions,
} from '@pressure-log/core/imports';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import type { PickedFile } from '../../interfaces/file-picker';
import { useServices } from '../../services/context';
import { useToday } from '../../services/hooks';
import { useProgress } from './use-progress';

/** The share of the progress bar that splitting the text into rows takes. */
const TABLE_PROGRESS_SHARE = 0.2;
const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 'static',
  gcTime: 0,
  structuralSharing: false,
} as const;

export interface ImportFile {
  table: ImportTable;
  parsed: ParsedImport;
  /** True while `parsed` is still that of the previous options. */
  isOutdated: boolean;
}

/** Reads `file` once, and parses it again whenever `options` change. */
export function useImportFile(
  file: PickedFile,
  options: ParseOptions,
): { content: ImportFile | null; error: Error | null; progress: number } {
  const { filePicker } = useServices().adapters;
  const today = useToday();
  // The same URI can have other content when it is picked again.
  const instanceId = useId();
  const [progress, reportProgress] = useProgress();
  const { data: table, error: readError } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['importTable', instanceId],
    async queryFn() {
      const text = await filePicker.readText(file, MAX_FILE_BYTES);
      if (text === null) throw new ImportFileError('tooLarge');
      return readImportTable(text, (fraction) => reportProgress(fraction * TABLE_PROGRESS_SHARE));
    },
  });
  const {
    data: parsed,
    error: parseError,
    isPlaceholderData,
  } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['parsedImport', instanceId, options],
    placeholderData: keepPreviousData,
    queryFn: table
      ? ({ signal }) =>
          parseImportTable(table, { ...options, today }, async (fraction) => {
            if (signal.aborted) throw new Error('Parsing was cancelled');
            await reportProgress(TABLE_PROGRESS_SHARE + fraction * (1 - TABLE_PROGRESS_SHARE));
          })
      : skipToken,
  });
  const content = table && parsed ? { table, parsed, isOutdated: isPlaceholderData } : null;
  return { content, error: readError ?? parseError, progress };
}
