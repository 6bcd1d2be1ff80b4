import { processInSlices, scaleProgress } from "@/features/climbPackage/slices";

test("the slices cover each index once", async () => {
  const processSlice = jest.fn();
  await processInSlices(25, 10, processSlice);
  expect(processSlice.mock.calls).toEqual([
    [0, 10],
    [10, 20],
    [20, 25],
  ]);
});

test("a pending timer runs once the slices have taken 30 ms", async () => {
  const events = [];
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  await processInSlices(3, 1, (index) => {
    if (index === 0) setTimeout(() => events.push("timer"), 0);
    events.push(index);
    nowMs += 20;
  });
  expect(events).toEqual([0, 1, "timer", 2]);
});

test("a stage reports its progress inside its own range", async () => {
  const onProgress = jest.fn();
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  await processInSlices(2, 1, () => (nowMs += 40), scaleProgress(onProgress, 0.5, 1));
  expect(onProgress.mock.calls.flat()).toEqual([0.5, 0.75, 1]);
});
