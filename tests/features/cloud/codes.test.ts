import { abbreviateAccountKey, accountKeySchema } from "@/features/cloud/accountKey";
import { parseShareCode } from "@/features/cloud/shareCode";

const KEY = "0123456789abcdef0123456789ab7f2c";

test.each([
  "AB01EFGHJKMN",
  " ab01 efgh jkmn\n",
  "AB01–EFGH—JKMN",
  "\u200EAB01\u00A0EFGH\u200BJKMN",
  "ABOl-EFGH-JKMN",
  "halfrope://share/AB01EFGHJKMN",
  "Our day: halfrope://share/ab01-efgh-jkmn. Have a look!",
  "The code is AB01-EFGH-JKMN, enjoy",
])("%j is the share code AB01EFGHJKMN", (text) => {
  expect(parseShareCode(text)).toBe("AB01EFGHJKMN");
});

test.each([
  "",
  "AB01-EFGH-JKM",
  "AB01-EFGH-JKMU",
  "halfrope://share/AB01EFGHJKMNP",
  "halfrope://expo-development-client/?url=x",
  "0123-4567-89AB-CDEF-0123-4567-89AB-7F2C",
  "content://downloads/7b0c5e1a-3f42-4d8b-9a67-2c1e8f5d4b90",
])("%j holds no share code", (text) => {
  expect(parseShareCode(text)).toBeNull();
});

test.each([
  KEY,
  "0123 4567 89AB CDEF\n0123 4567 89AB 7F2C ",
  "OI23-4567-89ab-cdef-ol23-4567-89ab-7f2c",
])("%j is an account key", (text) => {
  expect(accountKeySchema.parse(text)).toBe(KEY);
});

test.each([
  [" ", "Enter the code from your other phone"],
  ["0123 456", "A code has 32 characters, and this one has 7"],
  ["G".repeat(32), "A code has only the digits 0 to 9 and the letters A to F"],
])("%j is refused as an account key", (text, message) => {
  expect(accountKeySchema.safeParse(text).error.issues[0].message).toBe(message);
});

test("an abbreviated key shows only its last four characters", () => {
  expect(abbreviateAccountKey(KEY)).toBe("•••• 7F2C");
});
