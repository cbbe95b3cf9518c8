import { STATUS_CODES } from "node:http";
import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type ResponseConfig,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import type { z } from "zod";
import { ERROR_STATUSES, errorSchema, type ErrorCode } from "../../src/schemas/errors";
import { BINARY_MEDIA_TYPE } from "../../src/schemas/sync";
import { binarySchema, OPERATIONS, type Operation } from "./operations";

const ACCESS_ERRORS: Record<Operation["access"], ErrorCode[]> = {
  public: [],
  session: ["unauthorized", "rate_limited"],
  key: ["unauthorized", "key_required", "rate_limited"],
  shareCode: ["invalid_share_code", "rate_limited"],
};

const ACCESS_SECURITY: Record<Operation["access"], RouteConfig["security"]> = {
  public: [],
  session: [{ sessionToken: [] }],
  key: [{ sessionToken: [] }],
  shareCode: [{ shareCode: [] }],
};

const RETRY_AFTER_HEADER: ResponseConfig["headers"] = {
  "Retry-After": { description: "Seconds to wait", required: true, schema: { type: "integer" } },
};

function describeContent(schema: z.ZodType) {
  return {
    [schema === binarySchema ? BINARY_MEDIA_TYPE : "application/json"]: { schema },
  };
}

function listErrorCodes({ access, params, query, body, errors = [] }: Operation): ErrorCode[] {
  const codes: ErrorCode[] = [...ACCESS_ERRORS[access], ...errors];
  if (params ?? query ?? body) codes.push("invalid_request");
  if (body && body !== binarySchema) codes.push("payload_too_large");
  return [...codes, "internal_error", "database_unavailable"];
}

function describeErrors(operation: Operation): RouteConfig["responses"] {
  const codes = listErrorCodes(operation);
  const responses: RouteConfig["responses"] = {};
  for (const status of new Set(codes.map((code) => ERROR_STATUSES[code]))) {
    responses[status] = {
      description: codes.filter((code) => ERROR_STATUSES[code] === status).join(", "),
      headers: status === 429 || status === 503 ? RETRY_AFTER_HEADER : undefined,
      content: describeContent(errorSchema),
    };
  }
  return responses;
}

function describeRoute(operationId: string, operation: Operation): RouteConfig {
  const { method, path, summary, access, params, query, body, status } = operation;
  const { response, binaryResponse } = operation;
  return {
    operationId,
    method,
    path,
    summary,
    security: ACCESS_SECURITY[access],
    request: { params, query, body: body && { required: true, content: describeContent(body) } },
    responses: {
      [status]: {
        description: STATUS_CODES[status] ?? "",
        content: response && {
          ...describeContent(response),
          ...(binaryResponse && { [BINARY_MEDIA_TYPE]: { schema: binaryResponse } }),
        },
      },
      ...describeErrors(operation),
    },
  };
}

export function buildOpenApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "sessionToken", { type: "http", scheme: "bearer" });
  registry.registerComponent("securitySchemes", "shareCode", {
    type: "apiKey",
    in: "header",
    name: "X-Share-Code",
  });
  for (const [operationId, operation] of Object.entries(OPERATIONS)) {
    registry.registerPath(describeRoute(operationId, operation));
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: {
      title: "Ledgerline API",
      version: "1.0.0",
      description: "The description of each error response lists its possible codes.",
    },
  });
}
