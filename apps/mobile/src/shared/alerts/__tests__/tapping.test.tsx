import { at } from "@antique-show/testing";
import { aPhoneWithAlertsOn, findToggle } from "@test/alertsPhone";
import { os, tap } from "@test/nativeAlerts";
import { openTab, press } from "@test/renderApp";
import { act, screen } from "@testing-library/react-native";

const findVendorScreen = () => screen.findByRole("heading", { name: "Silver Spur" });
const findDiscover = () => screen.findByRole("button", { name: "Style match" });

test("a tap opens the vendor, with Saved behind it", async () => {
  const phone = await aPhoneWithAlertsOn();
  await phone.open("/");
  await phone.arriveAt(at(0, 0));
  await act(async () => tap(os.shown[0]));
  await findVendorScreen();
  await press("Back");
  expect(await findToggle(true)).toBeOnTheScreen();
});

test("a tap on a shared notification opens Saved, over whatever that tab showed", async () => {
  const phone = await aPhoneWithAlertsOn({ favourites: ["v7", "v8", "v9"] });
  await phone.arriveAt(at(0, 0));
  await act(async () => tap(os.shown[0]));
  await findVendorScreen();
  openTab("Discover");
  await phone.arriveAt(at(2000, 0));
  await act(async () => tap(os.shown[1]));
  expect(await findToggle(true)).toBeOnTheScreen();
});

test("a tap that launches the app opens the vendor once, however slow the catalogue", async () => {
  const phone = await aPhoneWithAlertsOn();
  phone.launchInBackground();
  await phone.arriveAt(at(0, 0));
  tap(os.shown[0]);
  const { read } = phone.catalogueFiles;
  phone.catalogueFiles.read = (name) =>
    new Promise((resolve) => setTimeout(resolve, 500)).then(() => read(name));

  await phone.open("/");
  await findVendorScreen();

  openTab("Discover");
  await act(async () =>
    os.tapListeners.forEach((report) => report({ notification: { request: os.shown[0] } }))
  );
  await findDiscover();

  await phone.open("/");
  await findDiscover();
  expect(screen.queryByRole("heading", { name: "Silver Spur" })).toBeNull();
});
