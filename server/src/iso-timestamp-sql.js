/**
 * Returns the SQL expression that formats a timestamptz `column` as the API does. In a long list
 * this is much faster than parsing each value into a Date and serializing it again.
 */
export function toIsoTimestampSql (column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}
