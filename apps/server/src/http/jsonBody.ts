import { ApiError } from '@mill/core';
import type { FastifyInstance } from 'fastify';
import { LIMITS } from '../limits';

/** Parsed, a few megabytes of brackets or tiny keys take hundreds in memory. So they are counted first. */
function shapeFault(json: string): string | undefined {
  let [depth, values, isInText] = [0, 0, false];
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '"') isInText = !isInText;
    else if (isInText) index += character === '\\' ? 1 : 0;
    else if (character === ',') values++;
    else if (character === '}' || character === ']') depth--;
    else if (character === '{' || character === '[') {
      depth++;
      values++;
    }
    if (depth > LIMITS.bodyDepth) return `The body is nested more than ${LIMITS.bodyDepth} deep.`;
    if (values > LIMITS.bodyValues) return `The body holds more than ${LIMITS.bodyValues} values.`;
  }
}

export function limitJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    const fault = shapeFault(body);
    if (fault) done(new ApiError('too_large', fault));
    else void parseJson(request, body, done);
  });
}
