import { aCatalogue, at, aVendor, aVenue } from "@antique-show/testing";
import { aPhone, press } from "@test/renderApp";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";

const sitting = (day, open, close) => ({ date: `2027-03-${day}`, open, close });
const catalogue = aCatalogue({
  show: { endDate: "2027-03-30" },
  venues: [
    aVenue({ admission: "$5 a day" }),
    aVenue({ id: "p2", name: "Hall 10", hours: [], admission: "", ...at(0, 900) }),
    aVenue({ id: "p3", name: "hall 2", ...at(0, 2000) }),
    aVenue({
      id: "p4",
      name: "Évangeline's",
      category: "dining",
      hours: [sitting(27, "17:30", "22:00"), sitting(27, "11:00", "14:00")],
      ...at(0, -400),
    }),
  ],
  vendors: [
    aVendor({ id: "v3", name: "No Booth", booth: null }),
    aVendor({ id: "v2", name: "Brass Owl", booth: "A10" }),
    aVendor({ booth: "A2" }),
  ],
});

const open = async (path) => (await aPhone({ catalogue })).open(path);
// A recycling list keeps its cells in any order, and says where each belongs by its index.
const order = (prefix) =>
  screen
    .getAllByTestId(new RegExp(`^${prefix}-`))
    .map((row) => {
      let cell = row;
      while (cell.props.index === undefined) {
        cell = cell.parent;
      }
      return [cell.props.index, row.props.testID.slice(prefix.length + 1)];
    })
    .sort(([a], [b]) => a - b)
    .map(([, id]) => id);

describe("the list", () => {
  test("sorts by name as people read it, with no prompt", async () => {
    const phone = await open("/venues");
    await screen.findByText("4 venues");
    expect(order("venue")).toEqual(["p4", "p3", "p2", "p1"]);
    expect(phone.location.access).toBe("notAsked");
  });

  test("sorts by distance once location is allowed, and follows the walker", async () => {
    const phone = await open("/venues");
    await press("Sort by distance");
    await screen.findByText("Sorted by name until your position is known.");
    phone.location.moveTo(at(0, 100));
    await press("Allow location");
    await waitFor(() => expect(order("venue")).toEqual(["p1", "p4", "p2", "p3"]));
    expect(within(screen.getByTestId("venue-p2")).getByText("0.50 mi")).toBeVisible();
    act(() => phone.location.moveTo(at(0, 1900)));
    expect(order("venue")).toEqual(["p3", "p2", "p1", "p4"]);
  });

  test("a row opens its venue", async () => {
    await open("/venues");
    fireEvent.press(await screen.findByText("Pecan Barn"));
    expect(await screen.findByText("$5 a day")).toBeVisible();
  });
});

describe("a venue", () => {
  test("shows its hours, and its vendors in booth order", async () => {
    await open("/venues/p1");
    expect(await screen.findByText("Fri 26 Mar – Sun 28 Mar")).toBeVisible();
    expect(screen.getByText("9 am – 6 pm")).toBeVisible();
    expect(screen.getByText("Mon 29 Mar – Tue 30 Mar")).toBeVisible();
    expect(screen.getByText("Closed")).toBeVisible();
    expect(screen.getByText("Open now")).toBeVisible();
    expect(order("vendor")).toEqual(["v1", "v2", "v3"]);
  });

  test("lists a day's sittings in order", async () => {
    await open("/venues/p4");
    const times = await screen.findAllByText(/ [ap]m – /);
    expect(times.map(({ props }) => props.children)).toEqual(["11 am – 2 pm", "5:30 pm – 10 pm"]);
  });

  test("does not call unknown hours closed, nor an unknown admission free", async () => {
    await open("/venues/p2");
    expect(await screen.findAllByText("Not listed")).toHaveLength(2);
    expect(screen.getByText("No vendors are listed here yet.")).toBeVisible();
  });

  test("keeps its heart over a restart", async () => {
    const phone = await open("/venues/p1");
    await press("Save Pecan Barn");
    await screen.findByRole("button", { name: "Unsave Pecan Barn" });
    await phone.open("/venues/p1");
    expect(await screen.findByRole("button", { name: "Unsave Pecan Barn" })).toBeVisible();
  });

  test("opens the map on itself from the thumbnail", async () => {
    await open("/venues/p3");
    await press("Show on map");
    expect(await screen.findByRole("button", { name: "hall 2, Shopping" })).toBeVisible();
    expect(screen.queryByRole("button", { name: /Pecan Barn/ })).toBeNull();
  });

  test("that has left the catalogue says so", async () => {
    await open("/venues/gone");
    expect(await screen.findByText("No longer listed")).toBeVisible();
  });
});
