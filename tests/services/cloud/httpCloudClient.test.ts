import { createHttpCloudClient } from "@/services/cloud/httpCloudClient";
import { calculateSha256 } from "@dev/fakes/nodeSha256";

const KEY = "0".repeat(32);
const CLIMB_ID = "7b0c5e1a-3f42-4d8b-9a67-2c1e8f5d4b90";
const ETAG = `"${"a".repeat(64)}"`;

const client = createHttpCloudClient("https://cloud.invalid", calculateSha256);

function stubResponse(response) {
  jest.spyOn(globalThis, "fetch").mockResolvedValue(response);
}

test.each([
  [401, "unauthorized"],
  [409, "quotaExceeded"],
  [413, "tooLarge"],
  [422, "invalidRequest"],
  [429, "rateLimited"],
  [500, "serverError"],
  [507, "serverError"],
])("status %i rejects with %s", async (status, code) => {
  stubResponse(Response.json({ code: "any", message: "any" }, { status }));
  await expect(client.listClimbs(KEY)).rejects.toMatchObject({ code });
});

test("a network failure rejects with offline", async () => {
  jest.spyOn(globalThis, "fetch").mockRejectedValue(new TypeError("fetch failed"));
  await expect(client.listClimbs(KEY)).rejects.toMatchObject({ code: "offline" });
});

test("a request is aborted after 10 s and rejects with timeout", async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeoutController.signal);
  jest.spyOn(globalThis, "fetch").mockImplementation(async (request) => {
    timeoutController.abort();
    request.signal.throwIfAborted();
  });

  await expect(client.listClimbs(KEY)).rejects.toMatchObject({ code: "timeout" });
  expect(AbortSignal.timeout).toHaveBeenCalledWith(10_000);
});

test.each([
  ["registerAccount", [KEY]],
  ["listClimbs", [KEY]],
  ["uploadClimb", [KEY, CLIMB_ID, new Uint8Array(1), null]],
  ["downloadClimb", [KEY, CLIMB_ID]],
  ["deleteClimb", [KEY, CLIMB_ID, ETAG]],
  ["createShare", [KEY, new Uint8Array(1)]],
  ["downloadShare", ["ABCDEFGHJKMN"]],
  ["deleteShare", [KEY, "ABCDEFGHJKMN"]],
])("%s doesn't take a captive portal's page for success", async (operation, parameters) => {
  stubResponse(new Response("<h1>Sign in</h1>", { headers: { "Content-Type": "text/html" } }));
  await expect(client[operation](...parameters)).rejects.toMatchObject({ code: "invalidResponse" });
});

test("a proxy's 404 doesn't mean that the share is gone", async () => {
  stubResponse(new Response("<h1>Not found</h1>", { status: 404 }));
  const deletion = client.deleteShare(KEY, "ABCDEFGHJKMN");
  await expect(deletion).rejects.toMatchObject({ code: "invalidResponse" });
});

test("a list with a malformed summary is rejected whole", async () => {
  stubResponse(Response.json({ climbs: [{ cloudId: CLIMB_ID }] }));
  await expect(client.listClimbs(KEY)).rejects.toMatchObject({ code: "invalidResponse" });
});
