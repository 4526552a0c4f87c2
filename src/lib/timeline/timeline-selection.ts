// Builds the SELECT that picks a page's record numbers. Each filter is driven by an index that is
// already in timeline order, so the cost of a page does not grow with the number of records.
import type { AppContext } from '@/lib/app-context';
import type { Label } from '@/lib/markdown/labels';
import { TIMELINE_ORDER } from '@/lib/records/read-cards';
import { getFirstNumberOfMinute, getLastNumberOfMinute } from '@/lib/records/record-numbers';
import { IS_OPEN_CONDITION } from '@/lib/records/record-rows';
import { listFacetTerms } from '@/lib/search/facet-terms';
import { toMatchExpression } from '@/lib/search/search-terms';
import type { SqlValue } from '@/services/sql';

import type { TimelinePosition } from './timeline-cursor';
import { EMPTY_FILTER, type TimelineFilter } from './timeline-filter';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

interface PageRequest {
  filter: TimelineFilter;
  position: TimelinePosition | null;
  rowCount: number;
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

function listFilterFacets({ type, tag, person }: TimelineFilter): string[] {
  const terms = listFacetTerms({
    type,
    tags: tag === null ? [] : [tag],
    people: person === null ? [] : [person],
  });
  return terms.map((term) => `"${term}"`);
}

/** A sealed capsule is found by its title alone. SQLite runs the subquery at most once. */
function requireVisibleMatch(wordExpression: string, now: number): SqlFragment {
  const capsuleFacets = listFilterFacets({ ...EMPTY_FILTER, type: 'capsule' });
  return createFragment(
    `(${IS_OPEN_CONDITION} OR +hit.rowid IN (SELECT rowid FROM record_search_index(?)))`,
    now,
    [`title : (${wordExpression})`, ...capsuleFacets].join(' AND '),
  );
}

/** Matches arrive ordered by minute only, so a page that ends inside a minute has to sort it. */
async function selectByMatch(
  context: AppContext,
  request: PageRequest,
  wordExpression: string | null,
  now: number,
): Promise<SqlFragment> {
  const { filter, position, rowCount } = request;
  const phrases = listFilterFacets(filter);
  const conditions = listConditions(request, RECORD_KEY, now);
  if (wordExpression !== null) {
    phrases.push(wordExpression);
    conditions.push(requireVisibleMatch(wordExpression, now));
  }
  // JavaScript numbers are bound as REAL, and FTS5 seeks only to an INTEGER rowid.
  if (position !== null) {
    const lastNumber = getLastNumberOfMinute(position.eventAt);
    conditions.push(createFragment('hit.rowid <= CAST(? AS INTEGER)', lastNumber));
  }
  function selectMatches(columns: string, tail: string): SqlFragment {
    const head = `${columns} FROM record_search_index(?) AS hit
      CROSS JOIN records ON records.record_number = hit.rowid`;
    const { sql, parameters } = createSelect(head, conditions, tail);
    return { sql, parameters: [phrases.join(' '), ...parameters] };
  }

  const { sql, parameters } = selectMatches(
    'records.id, records.event_at',
    `ORDER BY hit.rowid DESC LIMIT ${rowCount + 1}`,
  );
  const matches = await context.database.query<{ id: string; event_at: number }>(sql, parameters);
  const [lastMinute, nextMinute] = matches
    .slice(rowCount - 1)
    .map((match) => getFirstNumberOfMinute(match.event_at));
  if (nextMinute === undefined || nextMinute !== lastMinute) {
    return createFragment(
      'SELECT record_number FROM records WHERE id IN (SELECT value FROM json_each(?))',
      JSON.stringify(matches.slice(0, rowCount).map(({ id }) => id)),
    );
  }
  conditions.push(createFragment('hit.rowid >= CAST(? AS INTEGER)', nextMinute));
  return selectMatches('record_number', `ORDER BY ${TIMELINE_ORDER} LIMIT ${rowCount}`);
}

export async function createPageSelection(
  context: AppContext,
  request: PageRequest,
): Promise<SqlFragment> {
  const now = context.services.clock.now();
  const wordExpression = toMatchExpression(request.filter.query);
  // Only the search index can intersect two filters without visiting every record of one.
  if (wordExpression !== null || listFilterFacets(request.filter).length > 1) {
    return selectByMatch(context, request, wordExpression, now);
  }

  const [label] = listLabels(request.filter);
  if (label) return selectByLabel(request, label, now);

  return createSelect(
    'record_number FROM records',
    listConditions(request, RECORD_KEY, now),
    `ORDER BY ${TIMELINE_ORDER} LIMIT ${request.rowCount}`,
  );
}
