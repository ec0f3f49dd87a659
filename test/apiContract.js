import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';

// Jest resolves `yaml` to its untranspiled browser build, so Node loads it instead.
const { parse } = process.getBuiltinModule('node:module').createRequire(__filename)('yaml');

const contract = parse(readFileSync(join(__dirname, '../server/api/openapi.yaml'), 'utf8'));

// OpenAPI 3.0 lets `nullable` stand beside `allOf`, which JSON Schema spells with `anyOf`.
function expandNullableReference(key, value) {
  return value?.nullable && value.allOf ? { anyOf: [...value.allOf, { type: 'null' }] } : value;
}

const ajv = addFormats(new Ajv({ strict: false, validateSchema: false }));
ajv.addSchema(
  { components: JSON.parse(JSON.stringify(contract.components), expandNullableReference) },
  'contract',
);

const operations = Object.entries(contract.paths).flatMap(([template, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    pathPattern: new RegExp(`^${template.replace('{id}', '([^/]+)')}$`),
  })),
);

function assertMatchesSchema(reference, value) {
  const validate = ajv.getSchema(`contract${reference}`);
  if (!validate(value)) throw new Error(`${reference}: ${ajv.errorsText(validate.errors)}`);
}

function assertMatchesContent(description, body) {
  const reference = description?.content?.['application/json']?.schema.$ref;
  if (reference) assertMatchesSchema(reference, body);
}

/** Returns the contract's operation for a request and its `{id}`. Throws if the request breaks it. */
export function matchRequest({ method, path, body }) {
  const operation = operations.find(
    (candidate) => candidate.method === method && candidate.pathPattern.test(path),
  );
  if (!operation) throw new Error(`The contract has no operation ${method} ${path}`);
  assertMatchesContent(operation.requestBody, body);
  return { operation, id: path.match(operation.pathPattern)[1] };
}

export function getSuccessStatus(operation) {
  return Number(Object.keys(operation.responses)[0]);
}

export function assertValidResponse(operation, { status, data }) {
  assertMatchesContent(operation.responses[status] ?? contract.components.responses.Error, data);
}

export function assertValidEvent(event) {
  assertMatchesSchema('#/components/schemas/DriverEvent', event);
}
