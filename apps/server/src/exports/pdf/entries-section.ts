import { getEntryDateTime, isUnwell } from '@pressure-log/core/entries';
import type { PdfEntry, PdfRequest } from '@pressure-log/core/exports';
import { formatPressureValue } from '@pressure-log/core/pressure';
import { VOCABULARY } from '@pressure-log/core/vocabulary';
import { getWarningLevel } from '@pressure-log/core/warning-signs';
import { PDF_MESSAGES } from './messages';
import type { PageWriter } from './page-writer';
import { TEXT_STYLES } from './styles';
import { MIN_TABLE_HEIGHT, writeTable, type Cell } from './table';

function createEntryRow(entry: PdfEntry, { language, unit }: PdfRequest): Cell[] {
  const messages = PDF_MESSAGES[language];
  const vocabulary = VOCABULARY[language];
  const { date, time } = getEntryDateTime(entry);
  const tags = entry.tags.map((tag) => vocabulary.tags[tag]).join(messages.listSeparator);
  const symptomLines = [
    entry.symptoms.map((symptom) => vocabulary.symptoms[symptom]).join(messages.listSeparator),
    entry.impact === null ? '' : `${messages.impact}: ${vocabulary.impactLevels[entry.impact]}`,
    tags && `${messages.tags}: ${tags}`,
  ];
  const hasWarningSign = getWarningLevel(entry.symptoms) === 'emergency';
  return [
    `${date} ${time}\n${entry.badge === null ? '' : messages.badges[entry.badge]}`,
    { text: vocabulary.faces[entry.face], style: isUnwell(entry) ? TEXT_STYLES.unwellCell : TEXT_STYLES.cell },
    entry.pressureTenths === null ? '–' : formatPressureValue(entry.pressureTenths, unit),
    { text: symptomLines.join('\n'), style: hasWarningSign ? TEXT_STYLES.strongCell : TEXT_STYLES.cell },
    entry.doses.map(({ name, count }) => `${name} ×${count}`).join('\n'),
    entry.note,
  ];
}

export function writeEntriesSection(writer: PageWriter, request: PdfRequest): void {
  const messages = PDF_MESSAGES[request.language];
  const columns = [
    { title: messages.dateTime, width: 82 },
    { title: messages.feeling, width: 48 },
    { title: request.unit, width: 38, isNumeric: true },
    { title: messages.symptoms, width: 130 },
    { title: messages.medication, width: 82 },
    { title: messages.note, width: 131 },
  ];
  const rows = request.entries.map((entry) => createEntryRow(entry, request));
  writer.writeHeading(messages.formatEntriesTitle(rows.length), MIN_TABLE_HEIGHT);
  writeTable(writer, columns, rows);
  if (writer.typesetter.hasReplacedCharacters) writer.writeParagraph(messages.replacementCaption, TEXT_STYLES.caption);
}
