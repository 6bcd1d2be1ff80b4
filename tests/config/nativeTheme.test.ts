import resolveConfig from "tailwindcss/resolveConfig";

import tailwindConfig from "../../tailwind.config";

function resolvePhoneTheme() {
  jest.replaceProperty(process, "env", { ...process.env, NATIVEWIND_OS: "android" });
  return resolveConfig(tailwindConfig).theme;
}

test("a phone uses the bundled typefaces, not the system ones of NativeWind's preset", () => {
  expect(resolvePhoneTheme().fontFamily).toMatchObject({
    sans: "Archivo_400Regular",
    mono: "IBMPlexMono_500Medium",
  });
});

test("a phone uses the app's letter spacing, not that of NativeWind's preset", () => {
  expect(resolvePhoneTheme().letterSpacing).toMatchObject({ tighter: "-2px", wide: "1px" });
});
