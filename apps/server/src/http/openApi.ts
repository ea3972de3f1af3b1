import type { SwaggerOptions } from '@fastify/swagger';
import { openApiRef, PROTOCOL_VERSION, REPLIES, TABLE_NAMES, WIRE_SCHEMAS, type TableName } from '@mill/core';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { OpenAPIV3 } from 'openapi-types';
import { z } from 'zod';

export const SECURED = { security: [{ token: [] }] };

const failure = REPLIES.failure.describe('A failure');
export const repliesWith = <Reply extends z.ZodType>(reply: Reply) => ({ 200: reply, default: failure });
export const NO_CONTENT = { 204: z.undefined().describe('Done'), default: failure };

/** Rows are described as they are read, since that is the side with decimal strings and ISO times. */
const describeRow = (table: TableName) =>
  z.toJSONSchema(WIRE_SCHEMAS[table], {
    io: 'input',
    target: 'openapi-3.0',
    // The format's name says the same as zod's page-wide pattern.
    override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern),
  });

const rowSchemas = Object.fromEntries(TABLE_NAMES.map((table) => [table, describeRow(table)]));

const syncRow: OpenAPIV3.SchemaObject = {
  oneOf: TABLE_NAMES.map((table) => ({
    type: 'object',
    required: ['table', 'row'],
    properties: { table: { type: 'string', enum: [table] }, row: openApiRef(table) },
  })),
};

export const OPEN_API: SwaggerOptions = {
  openapi: {
    info: { title: 'Flour Mill Ledger', version: String(PROTOCOL_VERSION) },
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: { ...rowSchemas, row: { anyOf: TABLE_NAMES.map(openApiRef) }, syncRow },
    },
  },
  transform: jsonSchemaTransform,
};
