/** Returns a JSON array with one record a line, so that a diff shows which records changed. */
export function formatRecords(records: object[]): string {
  return `[\n${records.map((record) => JSON.stringify(record)).join(",\n")}\n]`;
}
