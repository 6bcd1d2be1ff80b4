import { encodePackage } from "@/features/climbPackage/encodePackage";
import { createShareRecord } from "@/features/climbPackage/shareRecord";

import { buildFixtureRecord } from "./packageFixture";

const INCLUDE_ALL = { shareIncludesTrack: true, shareIncludesBodyWeight: true };

async function encodeShare(options) {
  const record = await createShareRecord(buildFixtureRecord(), { ...INCLUDE_ALL, ...options });
  return Buffer.from(await encodePackage(record)).toString();
}

test("an untrimmed climb is shared unchanged", async () => {
  expect(await createShareRecord(buildFixtureRecord(), INCLUDE_ALL)).toEqual(buildFixtureRecord());
});

test("a share holds only the trimmed range, counted from its start", async () => {
  const record = buildFixtureRecord({ trimStartT: 20_000, trimEndT: 40_000 });
  const { samples } = await createShareRecord(record, INCLUDE_ALL);
  expect(samples.map(({ t, heightM }) => [t, heightM])).toEqual([
    [0, 0],
    [10_000, 10],
    [20_000, 20],
  ]);
});

test("a share without the track holds no coordinate and no accuracy", async () => {
  const text = await encodeShare({ shareIncludesTrack: false });
  expect(text).not.toMatch(/45\.855|6\.8925|"gpsAccM":\d/);
});

test("a share without the body weight doesn't hold it anywhere", async () => {
  expect(await encodeShare({ shareIncludesBodyWeight: false })).not.toContain("63.7");
});
