import { aCatalogue, aVenue } from "@antique-show/testing";
import { aPhone, press, renderApp } from "@test/renderApp";
import { act, screen, waitFor, within } from "@testing-library/react-native";

const row = async (id) => within(await screen.findByTestId(`hours-${id}`));

it("shows the dates, and each venue's hours and admission for a chosen day", async () => {
  const hours = [{ date: "2027-03-28", open: "08:30", close: "14:00" }];
  const venues = [aVenue(), aVenue({ id: "p2", name: "Gin Hall", admission: "$10", hours })];
  await renderApp("/info", { catalogue: aCatalogue({ venues }) });
  expect(screen.getByText("Fri 26 Mar – Sun 28 Mar 2027")).toBeOnTheScreen();
  expect((await row("p1")).getByText("9 am – 6 pm")).toBeOnTheScreen();
  expect((await row("p2")).getByText("Closed this day")).toBeOnTheScreen();
  expect((await row("p2")).getByText("Admission: $10")).toBeOnTheScreen();

  await press("Sun 28 Mar");
  expect((await row("p2")).getByText("8:30 am – 2 pm")).toBeOnTheScreen();
});

it.each([
  ["2027-03-27T22:00:00Z", "Open now"],
  ["2027-03-27T23:30:00Z", "Opens tomorrow 9 am"],
  ["2027-03-29T17:00:00Z", "Show not running"],
])("at %s, by the show's clock, says “%s”", async (now, state) => {
  const phone = await aPhone();
  phone.clock.set(Date.parse(now));
  await phone.open("/info");
  expect((await row("p1")).getByText(state)).toBeOnTheScreen();
});

it("keeps units, and an alert radius from 50 to 500 m", async () => {
  const phone = await renderApp("/info");
  expect(screen.getByText("150 m")).toBeOnTheScreen();
  await press("Kilometres");
  for (const [name, limit] of [
    ["Decrease alert radius", "50 m"],
    ["Increase alert radius", "500 m"],
  ]) {
    for (let taps = 0; taps < 12; taps++) {
      await press(name);
    }
    await screen.findByText(limit);
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
  await phone.open("/info");
  expect(screen.getByText("500 m")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Kilometres" })).toBeSelected();
});

describe("Refresh", () => {
  it("takes a newer catalogue", async () => {
    const { backend } = await renderApp("/info");
    backend.replies.catalogue = aCatalogue({
      catalogueVersion: 2,
      updatedAt: "2027-03-25T12:00:00Z",
    });
    await press("Refresh");
    expect(await screen.findByText(/^25 Mar 2027/)).toBeOnTheScreen();
  });

  it.each(["drop", "error", "rubbish"])("keeps the cache after a %s", async (fault) => {
    const { backend, catalogueFiles } = await renderApp("/info");
    const cached = new Map(catalogueFiles.files);
    backend.faults.catalogue = fault;
    await press("Refresh");
    expect(await screen.findByText(/Couldn't refresh/)).toBeOnTheScreen();
    expect(screen.getByText("Spring Show")).toBeOnTheScreen();
    expect(catalogueFiles.files).toEqual(cached);
  });

  it.each(["trickle", { delayMs: 60_000 }])(
    "gives up on a slow reply at 10 s: %j",
    async (fault) => {
      const { backend } = await renderApp("/info");
      backend.faults.catalogue = fault;
      jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
      try {
        await press("Refresh");
        await act(() => jest.advanceTimersByTimeAsync(9900));
        expect(screen.queryByText(/Couldn't refresh/)).toBeNull();
        await act(() => jest.advanceTimersByTimeAsync(200));
        expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
      } finally {
        jest.useRealTimers();
      }
    }
  );

  it("says when a full disk keeps an update from being stored, and stores it later", async () => {
    const { backend, catalogueFiles } = await renderApp("/info");
    backend.replies.catalogue = aCatalogue({ catalogueVersion: 2 });
    catalogueFiles.fault = "disk-full";
    await press("Refresh");
    await screen.findByText(/couldn't be stored/);

    catalogueFiles.fault = undefined;
    await press("Refresh");
    await waitFor(() => expect(screen.queryByText(/couldn't be stored/)).toBeNull());
    expect([...catalogueFiles.files.keys()]).toEqual([expect.stringMatching(/-2\.json$/)]);
  });
});
