import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import { press, renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

const FIELD = "Search vendors and items";
const catalogue = aCatalogue({
  vendors: [
    aVendor(),
    aVendor({ id: "v2", name: "Café Brocante", booth: "B-12", categories: ["tables"] }),
  ],
  items: [
    anItem(),
    anItem({ id: "i2", vendorId: "v2", title: "Oak harvest table", tags: ["farmhouse"] }),
  ],
});

const field = () => screen.findByPlaceholderText(FIELD);
const type = async (text) => fireEvent.changeText(await field(), text);
const rows = () => screen.queryAllByTestId(/^result-/).map(({ props }) => props.testID.slice(7));
const expectRows = (ids) => waitFor(() => expect(rows().sort()).toEqual(ids));

it("finds vendors and items as she types, with no connection", async () => {
  const phone = await renderApp("/", { catalogue });
  act(() => phone.online.setState(false));
  await press(FIELD);
  const calls = phone.backend.requests.length;

  await type("jewelry");
  await expectRows(["i1", "v1"]);
  await type("farmhose tabels");
  await expectRows(["i2"]);
  await type("cafe");
  await expectRows(["v2"]);
  await type("booth b 12");
  await expectRows(["v2"]);
  expect(phone.backend.requests).toHaveLength(calls);
});

it("narrows to vendors, and never hides the only matches", async () => {
  await renderApp("/search", { catalogue });
  await type("table");
  await press("Vendors (1)");
  await expectRows(["v2"]);
  await type("concho");
  await expectRows(["i1"]);
});

it("offers the assistant when nothing matches, and clears", async () => {
  await renderApp("/search", { catalogue });
  await type("submarine");
  expect(await screen.findByText("No matches")).toBeOnTheScreen();
  await press("Clear search");
  expect(await screen.findByText("What are you looking for?")).toBeOnTheScreen();

  await type("submarine");
  await press("Ask the assistant");
  expect(await screen.findByText("What are you hunting for?")).toBeOnTheScreen();
});
