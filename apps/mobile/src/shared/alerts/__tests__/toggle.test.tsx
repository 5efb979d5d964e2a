import { at } from "@antique-show/testing";
import {
  anAlertsPhone,
  aPhoneWithAlertsOn,
  findToggle,
  TOGGLE,
  turnAlertsOn,
} from "@test/alertsPhone";
import { os } from "@test/nativeAlerts";
import { press } from "@test/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AndroidImportance } from "expo-notifications";
import { Platform } from "react-native";

const openSaved = async (saved) => (await anAlertsPhone(saved)).open("/saved");
const findReason = (words) => screen.findByRole("alert", { name: words });
const untilTracking = (isTracking) => waitFor(() => expect(os.tracking !== null).toBe(isTracking));

describe("turning alerts on", () => {
  test("asks in order, explains before asking for always, and starts the task", async () => {
    await openSaved();
    await findToggle(false);
    expect(os.prompts).toEqual([]);

    await press(TOGGLE, "switch");
    await screen.findByText(/even when it is closed/);
    expect(os.prompts).toEqual(["notifications", "location"]);

    await press("Continue");
    await untilTracking(true);
    await findToggle(true);
    expect(os.tracking.options).toMatchObject({
      distanceInterval: 10,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: "Watching for your saved vendors" },
    });

    await press(TOGGLE, "switch");
    await untilTracking(false);
    await findToggle(false);
  });

  test.each([
    [/notifications are not allowed/, () => (os.answers.notifications = "denied")],
    [/location is not allowed/, () => (os.answers.location = "denied")],
    [/location is switched off/, () => (os.servicesOn = false)],
    [/Turn on precise location/, () => (os.isPrecise = false)],
  ])("reverts and says %s", async (reason, arrange) => {
    await openSaved();
    arrange();
    await press(TOGGLE, "switch");
    await findReason(reason);
    await findToggle(false);
    expect(os.prompts).not.toContain("always");
    expect(os.starts).toBe(0);
  });

  test("reverts with a way to Settings when no prompt for always appears", async () => {
    const phone = await openSaved();
    os.answers.always = { then: (answer) => setTimeout(answer, 1500, "denied") };
    await turnAlertsOn();
    await findReason(/set Location to “Always”/);
    await findToggle(false);
    await press("Open Settings");
    expect(phone.systemSettings.timesOpened).toBe(1);
    expect(os.starts).toBe(0);

    await phone.whileAway(() => (os.allowed.always = "granted"));
    await findToggle(true);
    await untilTracking(true);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("never asks for always when its explanation is declined", async () => {
    await openSaved();
    await press(TOGGLE, "switch");
    await press("Not now");
    await findReason(/while the app is closed/);
    expect(os.prompts).not.toContain("always");
  });

  test("waits for the app to return from Android's Settings page before starting", async () => {
    const phone = await openSaved();
    let answer;
    os.answers.always = new Promise((resolve) => (answer = resolve));
    await turnAlertsOn();
    await phone.whileAway(async () => {
      await act(async () => answer("granted"));
      await waitFor(async () => expect((await phone.readSettings()).alertsEnabled).toBe(true));
      expect(os.starts).toBe(0);
    });
    await untilTracking(true);
  });

  test("can be taken back while a prompt hangs", async () => {
    const phone = await openSaved();
    let answer;
    os.answers.always = new Promise((resolve) => (answer = resolve));
    await turnAlertsOn();
    await press(TOGGLE, "switch");
    await findToggle(false);
    await act(async () => answer("granted"));
    expect((await phone.readSettings()).alertsEnabled).toBe(false);
  });

  test("reverts when the task cannot start", async () => {
    await openSaved();
    os.failsToStart = true;
    await turnAlertsOn();
    await findReason(/couldn't start/);
    await findToggle(false);
  });
});

describe("once alerts are on", () => {
  const silenceChannels = () =>
    os.channels.forEach((channel) => (channel.importance = AndroidImportance.NONE));
  const withdrawals = [
    [/while the app is closed/, () => (os.allowed.always = "undetermined")],
    [/location is not allowed/, () => (os.allowed.location = "denied")],
    [/notifications are not allowed/, () => (os.allowed.notifications = "denied")],
    [/Turn on precise location/, () => (os.isPrecise = false)],
    ...(Platform.OS === "android" ? [[/notifications are not allowed/, silenceChannels]] : []),
  ];

  test.each(withdrawals)(
    "a withdrawal reverts the toggle and says %s",
    async (reason, withdraw) => {
      const phone = await aPhoneWithAlertsOn();
      os.prompts = [];
      await phone.whileAway(withdraw);
      await findReason(reason);
      await findToggle(false);
      await untilTracking(false);
      expect(os.prompts).toEqual([]);
    }
  );

  test("a withdrawal found at launch stays explained until it is dismissed", async () => {
    const phone = await aPhoneWithAlertsOn();
    os.allowed.always = "denied";
    await phone.open("/");
    await screen.findByText(/Alerts are off because/);
    await untilTracking(false);

    await phone.open("/saved");
    await findReason(/while the app is closed/);
    await press("Dismiss");
    await waitFor(() => expect(screen.queryByRole("alert")).toBeNull());

    await phone.whileAway(() => (os.allowed.always = "granted"));
    expect((await phone.readSettings()).alertsEnabled).toBe(false);
  });

  test("each launch and return starts the task afresh", async () => {
    const phone = await aPhoneWithAlertsOn();
    os.tracking = null;
    await phone.open("/");
    await untilTracking(true);
    const { starts } = os;
    await phone.whileAway(() => expect(os.tracking).not.toBeNull());
    await waitFor(() => expect(os.starts).toBe(starts + 1));
  });

  test("the task runs only while a vendor is saved", async () => {
    const phone = await aPhoneWithAlertsOn();
    await phone.open("/vendors/v7");
    await press("Unsave Silver Spur");
    await untilTracking(false);
    await press("Save Silver Spur");
    await untilTracking(true);
  });

  test("before the show they work only with the app open, and say so", async () => {
    const phone = await anAlertsPhone();
    phone.clock.set(Date.parse("2027-03-25T12:00:00-05:00"));
    await phone.open("/saved");
    await turnAlertsOn();
    await screen.findByText(/only while the app is open/);
    await waitFor(() => expect(os.watches.size).toBe(1));
    act(() => os.watches.forEach((report) => report(phone.locationAt(at(0, 0)))));
    await waitFor(() => expect(os.shown).toHaveLength(1));
    expect(os.starts).toBe(0);

    await phone.whileAway(() => phone.clock.set(Date.parse("2027-03-26T08:00:00-05:00")));
    await untilTracking(true);
    await waitFor(() => expect(os.watches.size).toBe(0));
  });
});
