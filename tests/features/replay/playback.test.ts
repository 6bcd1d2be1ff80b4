import { createPlaybackStore } from "@/features/replay/playback";
import { createClimbTimeline } from "@/features/tracking/timeline/climbTimeline";
import { buildSegmentedRecord, TWO_PITCH_DAY } from "@tests/features/tracking/buildSegmentedRecord";

function createPlayback(steps = TWO_PITCH_DAY) {
  const { getState } = createPlaybackStore(createClimbTimeline(buildSegmentedRecord(steps)));
  return { ...getState(), getState };
}

describe("playback", () => {
  it.each([
    [3, 1],
    [300, 10],
    [3600, 60],
  ])("opens a climb of %d s paused, at %d×", (durationS, rate) => {
    expect(createPlayback([["rest", durationS, 0]]).getState()).toMatchObject({
      t: 0,
      isPlaying: false,
      rate,
    });
  });

  it.each([
    [1, 2000],
    [10, 20_000],
    [60, 120_000],
  ])("at %d× covers %d ms in 2 s", (rate, expectedT) => {
    const playback = createPlayback();
    playback.setRate(rate);
    playback.play();

    playback.advanceTime(2000);

    expect(playback.getState().t).toBe(expectedT);
  });

  it("pauses exactly at the end", () => {
    const playback = createPlayback();
    playback.play();

    playback.advanceTime(60_000);

    expect(playback.getState()).toMatchObject({ t: 2_200_000, isPlaying: false });
  });

  it("restarts when played from the end", () => {
    const playback = createPlayback();
    playback.seekTo(9_000_000);

    playback.play();

    expect(playback.getState()).toMatchObject({ t: 0, isPlaying: true });
  });

  it("holds the time while scrubbing", () => {
    const playback = createPlayback();
    playback.play();
    playback.setScrubbing(true);
    playback.seekTo(500_000);

    playback.advanceTime(1000);

    expect(playback.getState()).toMatchObject({ t: 500_000, isPlaying: true });
  });

  it.each([
    [0, 60_000],
    [60_000, 1_060_000],
    [1_100_000, 1_560_000],
    [1_910_000, 2_200_000],
  ])("skips forward from %d ms to %d ms", (startT, expectedT) => {
    const playback = createPlayback();
    playback.seekTo(startT);

    playback.skipToNext();

    expect(playback.getState().t).toBe(expectedT);
  });

  it.each([
    [2_200_000, 1_910_000],
    [1_070_000, 1_060_000],
    [1_060_000, 60_000],
    [60_000, 0],
  ])("skips back from %d ms to %d ms", (startT, expectedT) => {
    const playback = createPlayback();
    playback.seekTo(startT);

    playback.skipToPrevious();

    expect(playback.getState().t).toBe(expectedT);
  });

  it("skips back over a pitch that has just begun to play", () => {
    const playback = createPlayback();
    playback.seekTo(1_060_000);
    playback.play();
    playback.advanceTime(400);

    playback.skipToPrevious();

    expect(playback.getState().t).toBe(60_000);
  });
});
