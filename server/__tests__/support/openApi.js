import fs from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import YAML from 'yaml';

export const openApi = YAML.parse(
  fs.readFileSync(new URL('../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

function validatorOf(schema) {
  if (!validators.has(schema)) {
    validators.set(schema, ajv.compile({ ...schema, components: openApi.components }));
  }
  return validators.get(schema);
}

const documentedPath = (pathname) =>
  Object.keys(openApi.paths).find((path) =>
    new RegExp(`^${path.replace(/\{\w+\}/, '.+')}$`).test(pathname),
  ) ?? pathname;

/** Throws unless docs/openapi.yaml describes this reply to this request. */
export function checkAgainstOpenApi(method, url, { status, body }) {
  const path = documentedPath(new URL(url).pathname);
  const listed = openApi.paths[path]?.[method.toLowerCase()]?.responses[status];
  const request = `${method} ${path} ${status}`;
  if (!listed) throw new Error(`openapi.yaml does not list ${request}: ${JSON.stringify(body)}`);
  const response = listed.$ref
    ? openApi.components.responses[listed.$ref.split('/').at(-1)]
    : listed;
  const validate = validatorOf(response.content['application/json'].schema);
  if (!validate(body)) throw new Error(`${request}: ${ajv.errorsText(validate.errors)}`);
}
