import { panSpan, zoomSpan } from "@/features/chart/visibleSpan";

const DOMAIN = { startT: 0, endT: 1_000_000 };
const MIDDLE_SPAN = { startT: 400_000, endT: 600_000 };

describe("zoomSpan", () => {
  it("keeps the anchor's time at the same position", () => {
    expect(zoomSpan(DOMAIN, 2, 0.2, DOMAIN)).toEqual({ startT: 100_000, endT: 600_000 });
  });

  it("zooms in to 30 seconds at most", () => {
    expect(zoomSpan(DOMAIN, 1000, 0.5, DOMAIN)).toEqual({ startT: 485_000, endT: 515_000 });
  });

  it("zooms out to the domain at most", () => {
    expect(zoomSpan(MIDDLE_SPAN, 0.01, 0.9, DOMAIN)).toEqual({ startT: 0, endT: 1_000_000 });
  });

  it("leaves a 3-second climb whole", () => {
    const domain = { startT: 0, endT: 3000 };

    expect(zoomSpan(domain, 2, 0.5, domain)).toEqual({ startT: 0, endT: 3000 });
  });
});

describe("panSpan", () => {
  it("shifts by a share of the visible duration", () => {
    expect(panSpan(MIDDLE_SPAN, 0.5, DOMAIN)).toEqual({ startT: 500_000, endT: 700_000 });
  });

  it("stops at the end of the domain", () => {
    expect(panSpan(MIDDLE_SPAN, 10, DOMAIN)).toEqual({ startT: 800_000, endT: 1_000_000 });
  });

  it("stops at the start of a domain that begins after 0", () => {
    const domain = { startT: 300_000, endT: 900_000 };

    expect(panSpan(MIDDLE_SPAN, -10, domain)).toEqual({ startT: 300_000, endT: 500_000 });
  });
});
