// Builds the SELECT that picks a page's record numbers. Each filter is driven by an index that is
// already in timeline order, so the cost of a page does not grow with the number of records.
import type { AppContext } from '@/lib/app-context';
import { TIMELINE_ORDER } from '@/lib/records/read-cards';
import { getFirstNumberOfMinute, getLastNumberOfMinute } from '@/lib/records/record-numbers';
import { IS_OPEN_CONDITION } from '@/lib/records/record-rows';
import type { LabelKind } from '@/lib/records/types';
import { toMatchExpression } from '@/lib/search/search-terms';
import type { SqlValue } from '@/services/sql';

import type { TimelinePosition } from './timeline-cursor';
import type { TimelineFilter } from './timeline-filter';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

interface PageRequest {
  filter: TimelineFilter;
  position: TimelinePosition | null;
  rowCount: number;
}

interface Label {
  kind: LabelKind;
  name: string;
}

const RECORD_KEY = 'records.event_at, records.created_at, records.id';
const LABEL_KEY = 'label.event_at, label.created_at, label.record_id';

function createFragment(sql: string, ...parameters: SqlValue[]): SqlFragment {
  return { sql, parameters };
}

function createSelect(head: string, conditions: SqlFragment[], tail: string): SqlFragment {
  const where = conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE';
  return {
    sql: `SELECT ${head} WHERE ${where} ${tail}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function listLabels({ tag, person }: TimelineFilter): Label[] {
  const labels: Label[] = [];
  if (tag !== null) labels.push({ kind: 'tag', name: tag });
  if (person !== null) labels.push({ kind: 'person', name: person });
  return labels;
}

function requireLabel({ kind, name }: Label): SqlFragment {
  const sql = `EXISTS (SELECT 1 FROM record_labels
    WHERE record_id = records.id AND kind = ? AND name = ?)`;
  return createFragment(sql, kind, name);
}

function listConditions({ filter, position }: PageRequest, key: string, now: number) {
  const conditions = listLabels(filter).map(requireLabel);
  if (conditions.length > 0) conditions.push(createFragment(IS_OPEN_CONDITION, now));
  if (filter.type !== null) conditions.push(createFragment('records.type = ?', filter.type));
  if (position !== null) {
    const { eventAt, createdAt, id } = position;
    conditions.push(createFragment(`(${key}) < (?, ?, ?)`, eventAt, createdAt, id));
  }
  return conditions;
}

function selectByLabel(request: PageRequest, { kind, name }: Label, now: number): SqlFragment {
  return createSelect(
    'record_number FROM record_labels AS label CROSS JOIN records ON records.id = label.record_id',
    [
      createFragment('label.kind = ? AND label.name = ?', kind, name),
      ...listConditions(request, LABEL_KEY, now),
    ],
    `ORDER BY label.event_at DESC, label.created_at DESC, label.record_id DESC
     LIMIT ${request.rowCount}`,
  );
}

/**
 * Matches arrive ordered by minute only. The first query finds the minute in which the page ends,
 * and the returned one sorts the matches down to that minute.
 */
async function selectBySearch(
  context: AppContext,
  request: PageRequest,
  matchExpression: string,
  now: number,
): Promise<SqlFragment> {
  const source = `FROM record_search_index(?) AS hit
    CROSS JOIN records ON records.record_number = hit.rowid`;
  // A sealed capsule is found by its title alone.
  const sealCondition = `(${IS_OPEN_CONDITION}
    OR EXISTS (SELECT 1 FROM record_search_index(?) WHERE rowid = hit.rowid))`;
  const conditions = [
    createFragment(sealCondition, now, `title : (${matchExpression})`),
    ...listConditions(request, RECORD_KEY, now),
  ];
  // JavaScript numbers are bound as REAL, and FTS5 seeks only to an INTEGER rowid.
  if (request.position !== null) {
    const lastNumber = getLastNumberOfMinute(request.position.eventAt);
    conditions.push(createFragment('hit.rowid <= CAST(? AS INTEGER)', lastNumber));
  }
  function selectMatches(column: string, tail: string): SqlFragment {
    const { sql, parameters } = createSelect(`${column} ${source}`, conditions, tail);
    return { sql, parameters: [matchExpression, ...parameters] };
  }

  const boundaryQuery = selectMatches(
    'records.event_at',
    `ORDER BY hit.rowid DESC LIMIT 1 OFFSET ${request.rowCount - 1}`,
  );
  const [boundary] = await context.database.query<{ event_at: number }>(
    boundaryQuery.sql,
    boundaryQuery.parameters,
  );
  if (boundary) {
    const firstNumber = getFirstNumberOfMinute(boundary.event_at);
    conditions.push(createFragment('hit.rowid >= CAST(? AS INTEGER)', firstNumber));
  }
  return selectMatches('record_number', `ORDER BY ${TIMELINE_ORDER} LIMIT ${request.rowCount}`);
}

export async function createPageSelection(
  context: AppContext,
  request: PageRequest,
): Promise<SqlFragment> {
  const now = context.services.clock.now();
  const matchExpression = toMatchExpression(request.filter.query);
  if (matchExpression !== null) return selectBySearch(context, request, matchExpression, now);

  const [label] = listLabels(request.filter);
  if (label) return selectByLabel(request, label, now);

  return createSelect(
    'record_number FROM records',
    listConditions(request, RECORD_KEY, now),
    `ORDER BY ${TIMELINE_ORDER} LIMIT ${request.rowCount}`,
  );
}
