// SQL and RxDB agree only when a required scalar field is compared with a value of its own type.
// They disagree on null, missing fields, arrays and mixed types, so those are not compiled.

import type { JsonSchema } from 'rxdb/plugins/core';

import { buildFieldSql, type Table } from './table';

const SQL_OPERATORS: Record<string, string> = {
  $eq: '=',
  $gt: '>',
  $gte: '>=',
  $lt: '<',
  $lte: '<=',
};

const SCALAR_TYPES: Record<string, string> = {
  string: 'string',
  number: 'number',
  integer: 'number',
  boolean: 'boolean',
};

interface CompiledSelector {
  whereSql: string;
  parameters: string[];
  /** If false, the SQL selects a superset, which RxDB's matcher must filter. */
  isExact: boolean;
}

/** The `typeof` of the field at `path`, or `undefined` unless it is a required scalar. */
function getScalarType(table: Table, path: string): string | undefined {
  let schema: JsonSchema | undefined = table.schema;
  for (const key of path.split('.')) {
    if (!schema?.required?.includes(key)) return undefined;
    schema = schema.properties?.[key];
  }
  return typeof schema?.type === 'string' ? SCALAR_TYPES[schema.type] : undefined;
}

function isComparable(value: unknown, scalarType: string): boolean {
  return scalarType === 'number' ? Number.isFinite(value) : typeof value === scalarType;
}

export function compileSelector(table: Table, selector: object): CompiledSelector {
  const conditions: string[] = [];
  const parameters: string[] = [];
  let isExact = true;

  for (const [path, condition] of Object.entries(selector)) {
    const scalarType = getScalarType(table, path);
    const comparisons = typeof condition === 'object' ? Object.entries(condition ?? {}) : [];
    if (!scalarType || comparisons.length === 0) {
      isExact = false;
      continue;
    }
    for (const [operator, value] of comparisons) {
      const sqlOperator = SQL_OPERATORS[operator];
      if (sqlOperator && isComparable(value, scalarType)) {
        // Bound as JSON, so that SQLite parses and rounds both operands in the same way.
        conditions.push(`${buildFieldSql(table, path)} ${sqlOperator} json_extract(?, '$')`);
        parameters.push(JSON.stringify(value));
      } else {
        isExact = false;
      }
    }
  }

  const whereSql = conditions.length > 0 ? `WHERE ${conditions.join(' AND ')}` : '';
  return { whereSql, parameters, isExact };
}

/** Returns the ORDER BY clause, or `null` if RxDB's comparator must sort. */
export function compileSort(table: Table, sort: object[]): string | null {
  const entries = sort.flatMap((part) => Object.entries(part));
  if (entries.some(([path]) => !getScalarType(table, path))) return null;
  const terms = entries.map(
    ([path, direction]) => `${buildFieldSql(table, path)} ${direction === 'desc' ? 'DESC' : 'ASC'}`,
  );
  return `ORDER BY ${terms.join(', ')}`;
}
