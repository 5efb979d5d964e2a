import { anEssential, at } from "@antique-show/testing";
import { openNearMe, wait, walkTo } from "@test/nearMe";
import { press } from "@test/renderApp";
import { fireEvent, screen } from "@testing-library/react-native";

import { parkingSpots } from "@/services/database/tables";

let phone;

const spots = () => phone.database.read((db) => db.select().from(parkingSpots));
const button = (name) => screen.getByRole("button", { name });

async function tap(name) {
  await press(name);
  await wait(phone, 500);
}

async function parkAtOrigin() {
  phone = await openNearMe();
  await tap("Save parking here");
}

it("shows the way to the nearest of each essential, and follows every step to an opened one", async () => {
  const essentials = [
    anEssential({ id: "e1", ...at(0, 900) }),
    anEssential({ id: "e2", name: "Red barn restrooms", ...at(-150, 0) }),
    anEssential({ id: "e3", kind: "atm", ...at(0, -60) }),
  ];
  phone = await openNearMe({ essentials });
  expect(button("ATM, 60 metres south, 1 minute on foot")).toBeOnTheScreen();
  expect(button("Food, None listed")).toBeDisabled();
  await tap("Restroom, 150 metres west, 2 minutes on foot");
  walkTo(phone, -10, 0);
  expect(screen.getByLabelText(/^Red barn restrooms, 140 metres west/)).toBeOnTheScreen();
});

describe("parking", () => {
  it("takes one tap, and then points back to the car", async () => {
    await parkAtOrigin();
    expect(await spots()).toMatchObject([{ ...at(0, 0), label: "" }]);
    walkTo(phone, 300, 0);
    expect(button("My car, 300 metres west, 4 minutes on foot")).toBeOnTheScreen();
  });

  it("stores where she is now, not where the list last refreshed", async () => {
    phone = await openNearMe();
    walkTo(phone, 0, 20);
    await tap("Save parking here");
    expect(await spots()).toMatchObject([at(0, 20)]);
  });

  it("keeps a label that she types while walking", async () => {
    await parkAtOrigin();
    await tap("Add label");
    fireEvent.changeText(screen.getByLabelText("Label"), " Row 4, by the oak ");
    walkTo(phone, 0, 90);
    await tap("Save label");
    expect(await spots()).toMatchObject([{ label: "Row 4, by the oak" }]);
    expect(screen.getByText("Row 4, by the oak")).toBeOnTheScreen();
  });

  it("asks before it replaces the spot", async () => {
    await parkAtOrigin();
    walkTo(phone, 0, 200);
    await tap("Save parking here");
    await tap("Cancel");
    expect(await spots()).toMatchObject([at(0, 0)]);
    await tap("Save parking here");
    await tap("Replace");
    expect(await spots()).toMatchObject([at(0, 200)]);
  });

  it("warns of a fix worse than 50 m, and keeps the old spot if she backs out", async () => {
    await parkAtOrigin();
    walkTo(phone, 0, 200, 65);
    await tap("Save parking here");
    await tap("Replace");
    expect(screen.getByText(/could be 65 m out/)).toBeOnTheScreen();
    await tap("Cancel");
    expect(await spots()).toMatchObject([at(0, 0)]);
  });

  it("warns when location is only approximate, and saves if she insists", async () => {
    phone = await openNearMe({}, ({ location }) => {
      location.access = location.answer = "approximate";
      location.moveTo(at(0, 500), null);
    });
    await tap("Plan from a venue");
    await tap("Pecan Barn");
    await tap("Save parking here");
    expect(screen.getByText(/Turn on precise location/)).toBeOnTheScreen();
    await tap("Save anyway");
    expect(await spots()).toMatchObject([at(0, 500)]);
  });

  it("leads to Settings when location is blocked", async () => {
    phone = await openNearMe({}, ({ location }) => (location.access = "blocked"));
    await tap("Plan from a venue");
    await tap("Pecan Barn");
    await tap("Save parking here");
    await tap("Open Settings");
    expect(phone.systemSettings.timesOpened).toBe(1);
    expect(await spots()).toEqual([]);
  });

  it("can be deleted", async () => {
    await parkAtOrigin();
    await tap("Delete parking spot");
    await tap("Delete");
    expect(await spots()).toEqual([]);
    expect(screen.getByText("Save spot")).toBeOnTheScreen();
  });
});
