// Copies the input limits from the OpenAPI file, so that forms and the server enforce the same ones.
import { readFileSync, writeFileSync } from 'node:fs';
import { parse } from 'yaml';

const OUTPUT_PATH = 'src/services/apiConstraints.json';
const KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems'];

const { schemas } = parse(readFileSync('server/api/openapi.yaml', 'utf8')).components;

function getConstraints(property) {
  const schema = property.$ref ? schemas[property.$ref.split('/').at(-1)] : property;
  return Object.fromEntries(Object.entries(schema).filter(([key]) => KEYWORDS.includes(key)));
}

function mapNonEmpty(object, convert) {
  const entries = Object.entries(object).map(([key, value]) => [key, convert(value)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

const constraints = mapNonEmpty(schemas, (schema) =>
  mapNonEmpty(schema.properties ?? {}, getConstraints),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(constraints, null, 2)}\n`);
