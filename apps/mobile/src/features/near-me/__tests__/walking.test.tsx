import { at, aVendor, generateWalk } from "@antique-show/testing";
import { openNearMe, rows, standAtOrigin, wait, walkTo } from "@test/nearMe";
import { openTab, press } from "@test/renderApp";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { getAnimatedStyle } from "react-native-reanimated";

const scrollTo = (y) =>
  fireEvent.scroll(screen.getByTestId("nearby-A"), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 390, height: 5000 },
      layoutMeasurement: { width: 390, height: 700 },
    },
  });

describe("as she walks", () => {
  it("changes the order along with the distances, offline too", async () => {
    const phone = await openNearMe();
    expect(rows()).toEqual(["A 40 m", "B 100 m"]);
    act(() => phone.online.setState(false));
    walkTo(phone, 0, 90);
    expect(rows()).toEqual(["B 10 m", "A 50 m"]);
  });

  it("refreshes only on the 25th metre", async () => {
    const phone = await openNearMe();
    const seen = [3, 10, 24, 26].map((north) => {
      walkTo(phone, 0, north);
      return rows()[0];
    });
    expect(seen).toEqual(["A 40 m", "A 40 m", "A 40 m", "A 15 m"]);
  });

  it("keeps within 30 m of her through bad first fixes, wild fixes and a long stop", async () => {
    const landmark = { east: 300, north: 0 };
    const vendors = [aVendor({ id: "L", ...at(landmark.east, landmark.north) })];
    const phone = await openNearMe({ vendors }, ({ location }) => (location.access = "granted"));
    const readingsWhileStanding = new Set();
    let reading;
    for (const { east, north, accuracy, phase, seconds } of generateWalk(4).slice(0, 170)) {
      const before = reading;
      phone.clock.advance(1000);
      walkTo(phone, east, north, accuracy);
      [reading] = rows();
      if (phase === "wild") {
        expect(reading).toBe(before);
      } else if (phase !== "warmingUp") {
        const truth = Math.hypot(landmark.east - east, landmark.north - north);
        expect(Math.abs(Number(/\d+/.exec(reading)) - truth)).toBeLessThanOrEqual(30);
      }
      if (phase === "standing" && seconds > 110) {
        readingsWhileStanding.add(reading);
      }
    }
    expect(readingsWhileStanding.size).toBe(1);
  });
});

describe("holding still", () => {
  it("moves nothing under a finger, and catches up after it lifts", async () => {
    const phone = await openNearMe();
    fireEvent(screen.getByTestId("near-me-list"), "touchStart");
    walkTo(phone, 0, 90);
    await wait(phone, 5000);
    expect(rows()).toEqual(["A 40 m", "B 100 m"]);
    fireEvent(screen.getByTestId("near-me-list"), "touchEnd");
    await wait(phone, 1000);
    expect(rows()).toEqual(["B 10 m", "A 50 m"]);
  });

  it("does not stay frozen when the end of a touch is lost", async () => {
    const phone = await openNearMe();
    fireEvent(screen.getByTestId("near-me-list"), "touchStart");
    walkTo(phone, 0, 90);
    await wait(phone, 31_000);
    expect(rows()).toEqual(["B 10 m", "A 50 m"]);
  });

  it("keeps her place while she reads further down, until she is back at the top", async () => {
    const phone = await openNearMe();
    scrollTo(900);
    await wait(phone, 1000);
    walkTo(phone, 0, 90);
    expect(rows()).toEqual(["A 50 m", "B 10 m"]);
    expect(screen.getByRole("button", { name: "Show nearest now" })).toBeOnTheScreen();
    scrollTo(0);
    await wait(phone, 1000);
    expect(rows()).toEqual(["B 10 m", "A 50 m"]);
    expect(screen.queryByText("Show nearest now")).toBeNull();
  });

  it("reorders for a screen reader only when asked, and announces nothing", async () => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    const phone = await openNearMe();
    walkTo(phone, 0, 90);
    expect(rows()).toEqual(["A 50 m", "B 10 m"]);
    await press("Show nearest now");
    expect(rows()).toEqual(["B 10 m", "A 50 m"]);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});

describe("precision", () => {
  it("says Right here inside a known error, and never inside an unknown one", async () => {
    const phone = await openNearMe();
    walkTo(phone, 0, 34, 10);
    expect(rows()[0]).toBe("A Right here");
    walkTo(phone, 0, 98, null);
    expect(rows()[0]).toBe("B 5 m");
  });

  it("owns up to a poor fix until a better one comes", async () => {
    const phone = await openNearMe({}, ({ location }) => {
      location.access = "granted";
      location.moveTo(at(0, 0), 80);
    });
    expect(rows()).toEqual(["A < 80 m", "B ~100 m"]);
    expect(screen.getByText("Weak GPS ±80 m")).toBeOnTheScreen();
    walkTo(phone, 0, 5);
    expect(rows()).toEqual(["A 35 m", "B 95 m"]);
    expect(screen.queryByText(/Weak GPS/)).toBeNull();
  });

  it("opens on a recent last known position, with its age, until the first live fix", async () => {
    const phone = await openNearMe({}, ({ location, clock }) => {
      location.access = "granted";
      location.lastKnown = { ...at(0, 38), accuracy: 8, time: clock.now() - 4 * 60_000 };
    });
    expect(rows()).toEqual(["A 5 m", "B 60 m"]);
    expect(screen.getByText("Last known 4 min ago")).toBeOnTheScreen();
    walkTo(phone, 0, 20, 8);
    expect(rows()).toEqual(["A 20 m", "B 80 m"]);
    expect(screen.queryByText(/Last known/)).toBeNull();
  });

  it("calls the position old when the signal goes, and not when she merely stands", async () => {
    const phone = await openNearMe();
    await wait(phone, 3 * 60_000);
    expect(screen.queryByText(/Last known/)).toBeNull();
    phone.location.loseSignal();
    await wait(phone, 3 * 60_000);
    expect(screen.getByText("Last known 3 min ago")).toBeOnTheScreen();
    await wait(phone, 8 * 60_000);
    expect(rows()).toEqual([]);
    expect(screen.getByText("Can't find your position")).toBeOnTheScreen();
  });
});

describe("the battery", () => {
  const running = ({ location }) => [location.liveWatches(), location.liveCompasses()];

  it("runs the watch and the compass only while Near Me is in front", async () => {
    const phone = await openNearMe();
    const after = async (action) => {
      act(action);
      await wait(phone, 500);
      return running(phone);
    };
    expect(running(phone)).toEqual([1, 1]);
    expect(await after(() => phone.foreground.setState(false))).toEqual([0, 0]);
    expect(await after(() => phone.foreground.setState(true))).toEqual([1, 1]);
    expect(await after(() => openTab("Info"))).toEqual([0, 0]);
    expect(await after(() => openTab("Near Me"))).toEqual([1, 1]);
  });

  it("turns the arrows with a trusted compass, and falls back to a compass point", async () => {
    const vendors = [aVendor({ ...at(60, 0) })];
    const phone = await openNearMe({ vendors }, standAtOrigin);
    const turnTo = async (degrees) => {
      act(() => phone.location.turnTo(degrees));
      await wait(phone, 500);
    };
    const rotation = () => {
      const arrow = screen.getByTestId("compass-arrow");
      return Math.round(parseFloat(getAnimatedStyle(arrow).transform[0].rotate));
    };
    await turnTo(10);
    expect(rotation()).toBe(80);
    await turnTo(350);
    expect(rotation()).toBe(100);
    await turnTo(null);
    expect(screen.queryByTestId("compass-arrow")).toBeNull();
    expect(screen.getByText("east")).toBeOnTheScreen();
  });
});
