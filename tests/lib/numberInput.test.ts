import { getNumberRules } from "@/features/settings/numberRules";
import { createNumberSchema, createOptionalNumberSchema } from "@/lib/numberInput";

const metricRules = getNumberRules("metric");
const imperialRules = getNumberRules("imperial");

function getErrorMessage(rule, text) {
  return createNumberSchema(rule, null).safeParse(text).error?.issues[0].message;
}

test.each(["72.5", "72,5", " 72,5 ", "72.5 kg", "72,5KG", "+72.50", "７２．５"])(
  "reads %j as 72.5 kg",
  (text) => {
    expect(createNumberSchema(metricRules.bodyKg, null).parse(text)).toBe(72.5);
  },
);

test.each(["1200", "1,200", "1.200", "1 200", "1'200"])("reads %j as 1200 m", (text) => {
  expect(createNumberSchema(metricRules.plannedHeightM, null).parse(text)).toBe(1200);
});

test.each(["", "heavy", "7e1", "0x48", "70..5", "19.9", "251", "-70", "160 lb"])(
  "refuses the weight %j with its range",
  (text) => {
    expect(getErrorMessage(metricRules.bodyKg, text)).toBe("Enter a number from 20 to 250 kg");
  },
);

test("refuses a fraction of a pitch", () => {
  expect(getErrorMessage(metricRules.plannedPitches, "2.5")).toBe(
    "Enter a whole number from 1 to 99",
  );
});

test("converts feet to metres", () => {
  expect(createNumberSchema(imperialRules.ropeLengthM, null).parse("200")).toBe(60.96);
});

test("keeps the stored metric value when its text in feet is unchanged", () => {
  expect(createNumberSchema(imperialRules.ropeLengthM, 60).parse("196.9")).toBe(60);
});

test("accepts the upper bound as its message states it in feet", () => {
  expect(createNumberSchema(imperialRules.ropeLengthM, null).parse("656.2")).toBe(200);
});

test("reads a blank optional field as null", () => {
  expect(createOptionalNumberSchema(metricRules.plannedHeightM, 255).parse("  ")).toBeNull();
});
