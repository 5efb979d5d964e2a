import { at } from "@antique-show/testing";
import { aPhoneWithAlertsOn, SHOW } from "@test/alertsPhone";
import { os, runTask } from "@test/nativeAlerts";
import { disk } from "@test/nativeSqlite";
import { press } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

import { updateSettings } from "@/shared/settings/settings";

const MINUTE = 60_000;
const HERE = at(0, 0);
const EAST = at(2000, 0);
const titles = () => os.shown.map(({ content }) => content.title);

test("arriving 100 m from a favourite raises one alert, and arriving again raises none", async () => {
  const phone = await aPhoneWithAlertsOn();
  await phone.arriveAt(at(0, -51));
  expect(os.shown).toEqual([]);

  await phone.arriveAt(HERE);
  expect(os.shown).toMatchObject([
    {
      content: {
        title: "Silver Spur is nearby",
        body: "About 320 ft away · Pecan Barn · Booth A1",
      },
    },
  ]);

  phone.clock.advance(30 * MINUTE);
  await phone.arriveAt(EAST);
  phone.clock.advance(30 * MINUTE);
  await phone.arriveAt(HERE);
  expect(os.shown).toHaveLength(1);
});

test("two runs at once give one notification and one row", async () => {
  const phone = await aPhoneWithAlertsOn();
  await Promise.all([phone.arriveAt(HERE), phone.arriveAt(HERE)]);
  expect(os.shown).toHaveLength(1);
  expect(await phone.readAlertLog()).toEqual([{ vendorId: "v7", firedAt: phone.clock.now() }]);
});

test("the four hours outlast restarts, with no screen mounted", async () => {
  const phone = await aPhoneWithAlertsOn();
  const start = phone.clock.now();
  const counts = [];
  for (const minutes of [0, 5, 239, 241, 245]) {
    phone.clock.set(start + minutes * MINUTE);
    phone.launchInBackground();
    await phone.arriveAt(HERE);
    counts.push(os.shown.length);
  }
  expect(counts).toEqual([1, 1, 1, 2, 2]);
});

test("the task and the screens share one connection", async () => {
  const phone = await aPhoneWithAlertsOn();
  for (const point of [HERE, EAST, HERE]) {
    await phone.arriveAt(point);
  }
  phone.reopenScreens("/vendors/v9");
  await press("Save Tin Roof");
  await screen.findByRole("button", { name: "Unsave Tin Roof" });
  await phone.arriveAt(EAST);
  expect(titles()).toEqual(["Silver Spur is nearby", "Tin Roof is nearby"]);
  expect(disk.opens).toBe(1);
});

test("vendors that come due together share a notification, and each gets its row", async () => {
  const phone = await aPhoneWithAlertsOn({ favourites: ["i1", "i2", "p1"], mustVisits: ["v9"] });
  await phone.arriveAt(HERE);
  await phone.arriveAt(EAST);
  expect(os.shown).toMatchObject([
    { content: { title: "2 saved vendors are nearby", body: "Tin Roof, Blue Hen" } },
  ]);
  const log = await phone.readAlertLog();
  expect(log.map(({ vendorId }) => vendorId).sort()).toEqual(["v8", "v9"]);
});

test("follows the radius and the units in the settings", async () => {
  const phone = await aPhoneWithAlertsOn();
  await phone.database.write((db) => updateSettings(db, { alertRadiusM: 50, units: "km" }));
  await phone.arriveAt(HERE);
  await phone.arriveAt(at(0, 60));
  expect(os.shown).toMatchObject([
    { content: { body: "About 40 m away · Pecan Barn · Booth A1" } },
  ]);
});

test("an approximate fix, an old one and an error raise nothing", async () => {
  const phone = await aPhoneWithAlertsOn();
  await phone.arriveAt(HERE, { accuracy: 2000 });
  await phone.arriveAt(HERE, { ageMs: 120 * MINUTE });
  await runTask({ data: null, error: { code: 0, message: "Location unknown" } });
  await runTask({ data: {}, error: { code: 0, message: "Location unknown" } });
  expect(os.shown).toEqual([]);
  expect(os.tracking).not.toBeNull();
});

test("one wild fix between good ones raises nothing", async () => {
  const phone = await aPhoneWithAlertsOn();
  await phone.arriveAt(at(0, -200));
  await phone.arriveAt(HERE, { accuracy: 65 });
  expect(os.shown).toEqual([]);
});

test.each([
  ["fails to post", (isBroken) => (os.failsToPost = isBroken)],
  ["is forbidden", (isBroken) => (os.allowed.notifications = isBroken ? "denied" : "granted")],
])("an alert that %s does not use up the four hours", async (_, setBroken) => {
  const phone = await aPhoneWithAlertsOn();
  phone.launchInBackground();
  setBroken(true);
  await expect(phone.arriveAt(HERE)).rejects.toThrow();
  expect(await phone.readAlertLog()).toEqual([]);

  setBroken(false);
  await phone.arriveAt(HERE);
  expect(titles()).toEqual(["Silver Spur is nearby"]);
});

test("a vendor that the catalogue has dropped raises nothing", async () => {
  const phone = await aPhoneWithAlertsOn({ favourites: ["v7", "v9"] });
  phone.backend.replies.catalogue = {
    ...SHOW,
    catalogueVersion: 2,
    vendors: SHOW.vendors.slice(1),
  };
  await phone.open("/saved");
  await screen.findByText(/No longer listed/);
  await phone.arriveAt(HERE);
  await phone.arriveAt(EAST);
  expect(titles()).toEqual(["Tin Roof is nearby"]);
});

test("the task runs to the end of the show's last day, and then stops itself", async () => {
  const phone = await aPhoneWithAlertsOn({ favourites: ["v7", "v9"] });
  phone.launchInBackground();
  phone.clock.set(Date.parse("2027-03-28T23:59:00-05:00"));
  await phone.arriveAt(HERE);
  phone.clock.advance(2 * MINUTE);
  await phone.arriveAt(EAST);
  expect(titles()).toEqual(["Silver Spur is nearby"]);
  expect(os.tracking).toBeNull();
});
