import { createGuide } from "@antique-show/shared/guide";
import { aCatalogue, aVendor } from "@antique-show/testing";
import { disk } from "@test/nativeSqlite";
import { aPhone, openTab, press, renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import ReorderableList from "react-native-reorderable-list";

import { findListing } from "@/shared/catalogue/listing";
import { addMustVisit, mustVisitsQuery } from "@/shared/saved/mustVisits";

const vendors = ["Attic", "Barn", "Cellar"].map((name, n) => aVendor({ id: `v${n + 1}`, name }));
const catalogue = aCatalogue({ vendors });

const shownOrder = () =>
  screen.queryAllByTestId(/^must-visit-/).map(({ props }) => props.testID.split("-").at(-1));
const expectOrder = (ids) => waitFor(() => expect(shownOrder()).toEqual(ids));
const storedPositions = async ({ database }) =>
  (await database.read(mustVisitsQuery.read)).map(({ vendorId, position }) => [vendorId, position]);
const drop = (from, to) =>
  act(() => screen.UNSAFE_getByType(ReorderableList).props.onReorder({ from, to }));

async function withThreeMustVisits() {
  const phone = await aPhone({ catalogue });
  for (const id of ["v1", "v2"]) {
    await phone.database.write((db) =>
      addMustVisit(db, findListing(createGuide(catalogue), id), 0)
    );
  }
  await phone.open("/vendors/v3");
  await press("Add to Must-visit");
  openTab("Saved");
  await expectOrder(["v1", "v2", "v3"]);
  return phone;
}

it("starts empty", async () => {
  await renderApp("/saved");
  expect(await screen.findByText("Tap a heart to save")).toBeOnTheScreen();
});

describe("Must-visit", () => {
  it("renumbers from 0 when the middle one is removed", async () => {
    const phone = await withThreeMustVisits();
    await press("Remove Barn from Must-visit");
    await expectOrder(["v1", "v3"]);
    expect(await storedPositions(phone)).toEqual([
      ["v1", 0],
      ["v3", 1],
    ]);
  });

  it("moves by drag, by tap and by screen reader, and keeps order and ticks", async () => {
    const phone = await withThreeMustVisits();
    drop(0, 2);
    await expectOrder(["v2", "v3", "v1"]);

    await press("Reorder Attic");
    await press("Move up");
    await expectOrder(["v2", "v1", "v3"]);

    const action = { nativeEvent: { actionName: "Move to top" } };
    fireEvent(screen.getByLabelText("Reorder Cellar"), "accessibilityAction", action);
    await press("Visited Barn", "checkbox");
    await screen.findByText("1 of 3 visited");

    await phone.open("/saved");
    await expectOrder(["v3", "v2", "v1"]);
    expect(screen.getByRole("checkbox", { name: "Visited Barn" })).toBeChecked();
  });

  it("keeps a vendor whose heart is removed", async () => {
    await withThreeMustVisits();
    fireEvent.press(screen.getByText("Barn"));
    await press("Save Barn");
    await press("Unsave Barn");
    await screen.findByRole("button", { name: "Save Barn" });
    await press("Back");
    await expectOrder(["v1", "v2", "v3"]);
  });

  it("keeps the old order whole when the app is killed half-way through a move", async () => {
    const phone = await withThreeMustVisits();
    let updates = 0;
    disk.beforeStatement = (sql) =>
      sql.startsWith("update") && ++updates === 2 && new Promise(() => {});
    drop(0, 2);
    await waitFor(() => expect(updates).toBe(2));

    await phone.open("/saved");
    await expectOrder(["v1", "v2", "v3"]);
    expect((await storedPositions(phone)).map(([, position]) => position)).toEqual([0, 1, 2]);
  });

  it("puts a row back, and says why, when the disk is full", async () => {
    await withThreeMustVisits();
    disk.beforeStatement = (sql) => sql === "commit" && Promise.reject(new Error("disk is full"));
    drop(0, 2);
    expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
    await expectOrder(["v1", "v2", "v3"]);
  });
});

it("keeps saves that a new catalogue drops, and follows those that it changes", async () => {
  const phone = await withThreeMustVisits();
  await phone.open("/vendors/v1");
  await press("Save Concho necklace");
  fireEvent.changeText(screen.getByLabelText("Your note"), "Back at four");
  await screen.findByRole("button", { name: "Unsave Attic" });

  const moved = aVendor({ id: "v2", name: "Barn", booth: "Z9" });
  phone.backend.replies.catalogue = aCatalogue({
    catalogueVersion: 2,
    vendors: [moved, vendors[2]],
  });
  await phone.open("/saved");
  await waitFor(() => expect(screen.getAllByText("No longer listed")).toHaveLength(3));
  for (const text of ["Back at four", "Concho necklace", "Pecan Barn · Booth Z9"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await expectOrder(["v1", "v2", "v3"]);

  phone.backend.replies.catalogue = { ...catalogue, catalogueVersion: 3 };
  await phone.open("/saved");
  await screen.findByText("$120");
  expect(screen.queryByText("No longer listed")).toBeNull();
});
