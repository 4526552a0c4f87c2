// The ways in which a record belongs to a row of `DAY_TABLE`. No record meets two of them.
// Each is one short index range, however many records other days have.

// Equals the bound of the partial index records_long_schedules.
const LONG_SCHEDULE_MS = 7 * 24 * 60 * 60 * 1000;

export const STARTS_ON_DAY = 'event_at >= day_start AND event_at < day_end';

/** The text after `FROM` that finds the records of `type` which began on another day. */
export const CARRIED_OVER_SOURCES = [
  {
    // A schedule that ends exactly at midnight does not reach into the next day.
    type: 'schedule',
    source: `records INDEXED BY records_end_at
      WHERE end_at > day_start AND end_at <= day_start + ${LONG_SCHEDULE_MS}
        AND event_at < day_start`,
  },
  {
    type: 'schedule',
    source: `records INDEXED BY records_long_schedules
      WHERE end_at > day_start + ${LONG_SCHEDULE_MS} AND event_at < day_start
        AND end_at - event_at > ${LONG_SCHEDULE_MS}`,
  },
  {
    type: 'capsule',
    source: `records INDEXED BY records_release_at
      WHERE release_at >= day_start AND release_at < day_end AND NOT (${STARTS_ON_DAY})`,
  },
] as const;
