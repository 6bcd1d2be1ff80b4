import Papa from "papaparse";

import { DEFAULT_SETTINGS } from "@/features/settings/defaults";
import { createExportFile } from "@/features/sharing/exports/exportFile";

import { buildFixtureRecord } from "../climbPackage/packageFixture";

function exportFixture(format, climbOverrides = {}, settings = {}) {
  const record = buildFixtureRecord(climbOverrides);
  return createExportFile(record, format, { ...DEFAULT_SETTINGS, ...settings });
}

async function exportCsvRows(climbOverrides, settings) {
  const { content } = await exportFixture("csv", climbOverrides, settings);
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}

async function exportGpxOfSamples(transformSample) {
  const record = buildFixtureRecord();
  const samples = record.samples.map(transformSample);
  return (await createExportFile({ ...record, samples }, "gpx", DEFAULT_SETTINGS)).content;
}

describe("file name", () => {
  test.each([
    ["Arête du Diable", "2026-06-13 Arête du Diable.climb.json"],
    ["=SUM(A1)", "2026-06-13 =SUM(A1).climb.json"],
    ['<b>&"', "2026-06-13 b&.climb.json"],
    ["../Été 🧗", "2026-06-13 ..Été 🧗.climb.json"],
    ["???", "2026-06-13.climb.json"],
  ])("of %s is %s", async (name, expected) => {
    expect((await exportFixture("climb.json", { name })).name).toBe(expected);
  });

  test("fits 255 bytes with the longest name", async () => {
    const { name } = await exportFixture("climb.json", { name: "🧗".repeat(100) });
    expect(Buffer.byteLength(name)).toBe(254);
  });

  test("has the date at the route", async () => {
    const { name } = await exportFixture("gpx", { utcOffsetMin: -480 });
    expect(name).toBe("2026-06-12 Arête du Diable.gpx");
  });
});

describe("CSV", () => {
  test("has a byte-order mark, a header and one row for each log entry", async () => {
    expect((await exportFixture("csv")).content.split("\r\n")).toEqual([
      '\uFEFF"Climb","Type","Number","Start","Duration (s)","Start height (m)","Height change (m)","Distance (m)","Grade","Led or followed","Note","Climb note"',
      '"Arête du Diable","Rest",1,"2026-06-13 08:30:00",10,0,0,,,,,"Cold start"',
      '"Arête du Diable","Pitch",1,"2026-06-13 08:30:10",30,0,30,34.64,"5c","Led","Crux at the roof",',
      '"Arête du Diable","Rest",2,"2026-06-13 08:30:40",10,30,0,,,,,',
      '"Arête du Diable","Rappel",1,"2026-06-13 08:30:50",20,30,-30,30,,,,',
      "",
    ]);
  });

  test("uses feet with imperial units", async () => {
    const rows = await exportCsvRows({}, { units: "imperial" });
    expect(rows[1]["Distance (ft)"]).toBe("113.65");
  });

  test.each([
    ["=SUM(A1)", "'=SUM(A1)"],
    ["=SUM(A1)\nsecond line", "'=SUM(A1)\nsecond line"],
    [" @home", "' @home"],
    ["5.10", "'5.10"],
    ["4/5", "'4/5"],
    ["5.10a", "5.10a"],
    ['<b>&", x', '<b>&", x'],
    ["../Été 🧗", "../Été 🧗"],
  ])("writes the text %j as %j", async (text, expected) => {
    const pitchAnnotations = [{ t: 10_000, grade: text, role: null, note: text }];
    const rows = await exportCsvRows({ name: text, pitchAnnotations });
    expect(rows[1]).toMatchObject({ Climb: expected, Grade: expected, Note: expected });
  });
});

describe("GPX", () => {
  test("has one point for each sample with a position", async () => {
    expect((await exportFixture("gpx")).content.match(/<trkpt /g)).toHaveLength(7);
  });

  test("adds the height to the pressure altitude of the start", async () => {
    expect((await exportFixture("gpx")).content).toContain(
      '<trkpt lat="45.855150" lon="6.892500"><ele>1018.67</ele><time>2026-06-13T06:30:40.000Z</time></trkpt>',
    );
  });

  test("holds only the trimmed range, at its recorded times", async () => {
    const { content } = await exportFixture("gpx", { trimStartT: 20_000, trimEndT: 30_000 });
    expect(content.match(/[\d:.]+Z(?=<\/time><\/trkpt>)/g)).toEqual([
      "06:30:20.000Z",
      "06:30:30.000Z",
    ]);
  });

  test("starts a new track segment after a gap", async () => {
    const gpx = await exportGpxOfSamples((sample, index) =>
      index < 5 ? sample : { ...sample, t: sample.t + 60_000 },
    );
    expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
  });

  test("writes longitude 180 as -180, and a tiny latitude without an exponent", async () => {
    const gpx = await exportGpxOfSamples((sample) => ({ ...sample, lat: 1e-7, lon: 180 }));
    expect(gpx).toContain('<trkpt lat="0.000000" lon="-180.000000">');
  });

  test("writes a longitude that rounds to 180 as -180", async () => {
    const gpx = await exportGpxOfSamples((sample) => ({ ...sample, lat: 0, lon: 179.9999999 }));
    expect(gpx).toContain('lon="-180.000000"');
  });

  test.each([
    ['<b>&"', "&lt;b&gt;&amp;&quot;"],
    ["=SUM(A1)", "=SUM(A1)"],
    ["../Été 🧗", "../Été 🧗"],
    ["Bell\u0007\uD83E", "Bell"],
  ])("writes the text %j as %s", async (text, expected) => {
    const { content } = await exportFixture("gpx", { name: text, note: text });
    expect(content).toContain(`<trk><name>${expected}</name><desc>${expected}</desc>`);
  });
});
