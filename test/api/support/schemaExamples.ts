import { randomUUID } from "node:crypto";

const FORMATS = { uuid: randomUUID(), date: "2025-06-01", "date-time": "2025-06-01T10:00:00Z" };

/** The first alternative of a union or nullable. */
const plain = (schema) => (schema.anyOf ? plain(schema.anyOf[0]) : { ...schema, type: [schema.type].flat()[0] });

/** The least value that has the shape of a JSON Schema. */
export const exampleOf = (given) => {
  const schema = plain(given);
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case "object":
      return Object.fromEntries((schema.required ?? []).map((name) => [name, exampleOf(schema.properties[name])]));
    case "array":
      return [exampleOf(schema.items)];
    case "string":
      return FORMATS[schema.format] ?? "text";
    case "boolean":
      return true;
    default:
      return schema.minimum ?? schema.maximum ?? 0;
  }
};

/** Values that break the schema in one place each. In a URL everything is text, so no type can be wrong there. */
export const faultsOf = (given, { isText }: { isText: boolean }) => {
  const schema = plain(given);
  const within = (inner) => faultsOf(inner, { isText });
  const fields = Object.entries(schema.properties ?? {});
  return [
    ...(isText ? [] : [schema.type === "string" ? 7 : "text", schema.type === "array" ? {} : []]),
    ...(schema.enum || schema.format || schema.pattern || schema.type === "number" ? ["'; DROP TABLE users; --"] : []),
    ...("maxLength" in schema ? ["x".repeat(schema.maxLength + 1)] : []),
    ...("minimum" in schema ? [schema.minimum - 1] : []),
    ...("maximum" in schema ? [schema.maximum + 1] : []),
    ...("maxItems" in schema ? [Array(schema.maxItems + 1).fill(exampleOf(schema.items))] : []),
    ...(schema.items ? within(schema.items).map((fault) => [fault]) : []),
    ...fields.flatMap(([name, field]) => within(field).map((fault) => ({ ...exampleOf(schema), [name]: fault }))),
  ];
};
