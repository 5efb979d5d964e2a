// Each numbered folder is what a release left on a phone. Never change one: add the next.
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { at, SHOW_NOON } from "@antique-show/testing";
import { disk } from "@test/nativeSqlite";
import { aPhone, DATABASE, openTab, press } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

import { alertLog } from "@/services/database/tables";
import { readParkingSpot } from "@/shared/parking/parkingSpot";

/** With no backend, so that the old catalogue has to open too. */
async function upgradeFrom(release) {
  const phone = await aPhone();
  phone.backend.faults.catalogue = "drop";
  const folder = join(__dirname, release);
  for (const name of readdirSync(folder)) {
    const bytes = readFileSync(join(folder, name));
    if (name.endsWith(".db")) {
      disk.files.set(DATABASE, bytes);
    } else {
      phone.catalogueFiles.files.set(name, bytes.toString());
    }
  }
  return phone;
}

const selected = (name) => screen.findByRole("button", { name, selected: true });

it("opens all that version 1 stored", async () => {
  const phone = await upgradeFrom("1");
  await phone.open("/saved");
  const stops = await screen.findAllByTestId(/^must-visit-/);
  expect(stops).toHaveLength(3);
  expect(stops[0]).toHaveTextContent(/Café Curios/);
  expect(stops[1]).toHaveTextContent(/Gone Fishing.*No longer listed/);
  expect(stops[2]).toHaveTextContent(/Silver Spur/);
  expect(screen.getByRole("checkbox", { name: "Visited Café Curios" })).toBeChecked();
  for (const name of ["Pecan Barn", "Silver Spur", "Concho necklace"]) {
    expect(await screen.findByRole("button", { name: `Unsave ${name}` })).toBeOnTheScreen();
  }
  expect(screen.getByText("Offer £40 for the “pair” 💍\nBack at four")).toBeOnTheScreen();

  openTab("Info");
  expect(await selected("Kilometres")).toBeOnTheScreen();
  expect(screen.getByText("200 m")).toBeOnTheScreen();

  openTab("Discover");
  await press(/^Western in black/);
  expect(await selected("Contrast")).toBeOnTheScreen();

  await phone.open("/ask");
  for (const text of ["A necklace under 200", "Try this one.", "Concho necklace"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }

  expect(await phone.database.read(readParkingSpot)).toMatchObject({
    ...at(100, 0),
    label: "Row 4, by the oak",
    savedAt: SHOW_NOON,
  });
  expect(await phone.database.read((db) => db.select().from(alertLog))).toEqual([
    { vendorId: "v1", firedAt: SHOW_NOON },
  ]);
});
