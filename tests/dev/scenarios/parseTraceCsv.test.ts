import { parseTraceCsv } from "@dev/scenarios/parseTraceCsv";

test.each([
  ["plain text", "elapsed_ms,pressure_hpa\n0,1000.5\n1000,999\n"],
  ["a byte order mark and CRLF", "\uFEFFelapsed_ms,pressure_hpa\r\n0,1000.5\r\n\r\n1000,999\r\n"],
  ["mixed line endings", "elapsed_ms,pressure_hpa\r\n0,1000.5\n1000,999\r\n"],
  [
    "semicolons, spaces and an extra column",
    "Pressure_hPa; note; elapsed_ms\n1000.5; a; 0\n999; b; 1000",
  ],
])("parses %s", (_, text) => {
  expect(parseTraceCsv(text)).toEqual([
    { t: 0, pressureHpa: 1000.5 },
    { t: 1000, pressureHpa: 999 },
  ]);
});

test.each([
  ["", 'the header has no "elapsed_ms" column'],
  ["elapsed_ms,altitude\n0,5", 'the header has no "pressure_hpa" column'],
  ["elapsed_ms,pressure_hpa\n", "no data row has a pressure_hpa from 250 to 1100"],
  ["elapsed_ms,pressure_hpa\n0,101325", "no data row has a pressure_hpa from 250 to 1100"],
  [
    "elapsed_ms,pressure_hpa\n0,1000\n1000,high",
    'data row 2: pressure_hpa must be a number, got "high"',
  ],
  ["elapsed_ms,pressure_hpa\n,1000", 'data row 1: elapsed_ms must be a number, got ""'],
  ["elapsed_ms,pressure_hpa\n0,1000\n1000,999,5", "data row 2 has more fields than the header"],
  ["elapsed_ms,pressure_hpa\n1000,999\n0,1000", "data row 2: elapsed_ms is negative or decreases"],
])("rejects %j", (text, expectedMessage) => {
  expect(() => parseTraceCsv(text)).toThrow(expectedMessage);
});
