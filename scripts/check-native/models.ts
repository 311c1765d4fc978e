import {
  pressureSnapshotSchema,
  SNAPSHOT_FORMAT_VERSION,
  snapshotHourSchema,
  watchTapSchema,
} from '@pressure-log/core/companions';
import { z } from 'zod';
import { concatenateFiles, listCaptures, type ProjectFiles } from './project-files';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const MAX_INT32 = 2 ** 31 - 1;

const NATIVE_LANGUAGES = [
  {
    name: 'Swift',
    pathPattern: /\.swift$/,
    schemas: [pressureSnapshotSchema, snapshotHourSchema, watchTapSchema],
    createModelPattern: (name: string) => new RegExp(`struct ${name}: \\w+ \\{([^}]*)`),
    booleanType: 'Bool',
    int64Type: 'Int64',
    formatListType: (elementType: string) => `[${elementType}]`,
  },
  {
    name: 'Kotlin',
    pathPattern: /\.kt$/,
    schemas: [pressureSnapshotSchema, snapshotHourSchema],
    createModelPattern: (name: string) => new RegExp(`data class ${name}\\(([^)]*)`),
    booleanType: 'Boolean',
    int64Type: 'Long',
    formatListType: (elementType: string) => `List<${elementType}>`,
  },
];

function formatNativeType(schema: JsonSchema, language: (typeof NATIVE_LANGUAGES)[number]): string {
  if (schema.anyOf?.[1]?.type === 'null') return `${formatNativeType(schema.anyOf[0]!, language)}?`;
  switch (schema.type) {
    case 'string':
      return 'String';
    case 'boolean':
      return language.booleanType;
    case 'integer':
      return schema.maximum! > MAX_INT32 ? language.int64Type : 'Int';
    case 'number':
      return (schema.enum ?? [schema.const]).every(Number.isInteger) ? 'Int' : 'Double';
    case 'array':
      return language.formatListType((schema.items as JsonSchema).title!);
    default:
      throw new Error(`No native type corresponds to ${JSON.stringify(schema)}`);
  }
}

/** Compares the names, types and nullability of the fields of each native model with its schema. */
export function* checkModels(files: ProjectFiles): Generator<string> {
  for (const language of NATIVE_LANGUAGES) {
    const source = concatenateFiles(files, language.pathPattern);
    for (const { title, properties } of language.schemas.map((schema) => z.toJSONSchema(schema))) {
      const expectedFields = Object.entries(properties!).map(
        ([name, schema]) => `${name}: ${formatNativeType(schema as JsonSchema, language)}`,
      );
      const body = language.createModelPattern(title!).exec(source)?.[1] ?? '';
      const actualFields = listCaptures(body, /\b(?:let|val|var) (\w+: [^\s,]+)/g);
      for (const field of expectedFields) {
        if (!actualFields.includes(field)) yield `${language.name} model ${title} lacks the field "${field}"`;
      }
      for (const field of actualFields) {
        if (!expectedFields.includes(field)) yield `${language.name} model ${title} has the extra field "${field}"`;
      }
    }
    if (/supported_?format_?version = (\d+)/i.exec(source)?.[1] !== String(SNAPSHOT_FORMAT_VERSION)) {
      yield `${language.name} does not support snapshot format ${SNAPSHOT_FORMAT_VERSION}`;
    }
  }
  // Swift derives the JSON keys from the fields; Kotlin spells them out.
  for (const [, field, key] of concatenateFiles(files, /\.kt$/).matchAll(/(\w+) = json\.\w+\("(\w+)"\)/g)) {
    if (field !== key) yield `Kotlin reads the field ${field} from the key "${key}"`;
  }
}
