import document from '../../../openapi.json';
import { buildForm } from '../../support/media';

const resolveSchema = (schema) => (schema?.$ref ? document.components.schemas[schema.$ref.split('/').at(-1)] : schema);

export const ROUTES = Object.entries(document.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security, parameters = [], requestBody }]) => {
    const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const bodyNames = Object.keys(resolveSchema(content?.schema)?.properties ?? {});
    return {
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      isPublic: security.length === 0,
      mediaType,
      bodyNames,
      queryNames: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
      inputNames: [...parameters.map(({ name }) => name), ...bodyNames],
    };
  }),
);

const formatText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));

function pickInputs(inputs, names, formatValue = (value) => value) {
  const presentNames = names.filter((name) => inputs[name] !== undefined);
  return Object.fromEntries(presentNames.map((name) => [name, formatValue(inputs[name])]));
}

function encodeBody({ mediaType, bodyNames }, inputs) {
  if (mediaType === 'multipart/form-data')
    return buildForm(pickInputs(inputs, bodyNames, (value) => (Buffer.isBuffer(value) ? value : formatText(value))));
  return mediaType && new Blob([JSON.stringify(pickInputs(inputs, bodyNames))], { type: mediaType });
}

/** Puts each of `inputs` in the path, query or body, as the route declares. An event stream is closed unread. */
export async function callRoute(server, route, accessToken, inputs, body = encodeBody(route, inputs)) {
  const path = route.path.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(formatText(inputs[name])));
  const query = new URLSearchParams(pickInputs(inputs, route.queryNames, formatText));
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const response = await fetch(`${server.url}${path}?${query}`, { method: route.method, headers, body });
  const isEventStream = response.headers.get('Content-Type') === 'text/event-stream';
  if (isEventStream) await response.body.cancel();
  return { status: response.status, text: isEventStream ? '' : await response.text() };
}
