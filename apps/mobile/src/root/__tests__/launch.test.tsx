import { aCatalogue } from "@antique-show/testing";
import { aPhone, press, renderApp } from "@test/renderApp";
import { act, screen, waitFor } from "@testing-library/react-native";

const NO_CATALOGUE = "Connect once to load the show guide";
const DAY_MS = 24 * 60 * 60 * 1000;
const autumn = aCatalogue({ catalogueVersion: 2, show: { seasonName: "Autumn Show" } });
const catalogueCalls = ({ backend }) => backend.requests.map(({ url }) => url);

describe("with no cache", () => {
  it.each(["drop", "error", "rubbish"])("asks to connect on a %s, and retries", async (fault) => {
    const phone = await aPhone();
    phone.backend.faults.catalogue = fault;
    phone.launch();
    expect(await screen.findByText(NO_CATALOGUE)).toBeOnTheScreen();
    expect(phone.catalogueFiles.files.size).toBe(0);

    phone.backend.faults.catalogue = undefined;
    await press("Retry");
    expect(await screen.findByText("Spring Show")).toBeOnTheScreen();
  });

  it("loads by itself when the signal returns", async () => {
    const phone = await aPhone();
    phone.online.setState(false);
    phone.backend.faults.catalogue = "drop";
    phone.launch();
    await screen.findByText(NO_CATALOGUE);

    phone.backend.faults.catalogue = undefined;
    act(() => phone.online.setState(true));
    expect(await screen.findByText("Spring Show")).toBeOnTheScreen();
  });
});

describe("with a cache", () => {
  it("opens without waiting for the backend", async () => {
    const phone = await renderApp();
    phone.backend.faults.catalogue = "trickle";
    await phone.open();
    expect(screen.getByText("Spring Show")).toBeOnTheScreen();
  });

  it("takes a newer catalogue behind the first screen, and keeps only that one", async () => {
    const phone = await renderApp();
    phone.backend.replies.catalogue = autumn;
    await phone.open();
    expect(await screen.findByText("Autumn Show")).toBeOnTheScreen();
    expect(catalogueCalls(phone)).toEqual(["/catalogue", "/catalogue?since=1"]);
    expect(phone.catalogueFiles.files.size).toBe(1);
  });

  it("asks for the whole catalogue again once the essentials are 7 days old", async () => {
    const phone = await renderApp();
    phone.clock.advance(7 * DAY_MS);
    await phone.open();
    await waitFor(() => expect(catalogueCalls(phone)).toEqual(["/catalogue", "/catalogue"]));
  });

  it.each(["killed", "disk-full"])("keeps the old one when the write is %s", async (fault) => {
    const phone = await renderApp();
    const write = jest.spyOn(phone.catalogueFiles, "write");
    phone.catalogueFiles.fault = fault;
    phone.backend.replies.catalogue = autumn;
    phone.clock.advance(1000);
    await phone.open();
    await waitFor(() => expect(write).toHaveBeenCalled());

    phone.backend.faults.catalogue = "drop";
    await phone.open();
    expect(screen.getByText("Spring Show")).toBeOnTheScreen();
  });

  it("downloads again when the file is damaged", async () => {
    const phone = await renderApp();
    const { files } = phone.catalogueFiles;
    files.forEach((text, name) => files.set(name, text.slice(0, -9)));
    await phone.open();
    expect(screen.getByText("Spring Show")).toBeOnTheScreen();
    expect(catalogueCalls(phone)).toEqual(["/catalogue", "/catalogue"]);
  });

  it("disables the photo tools while offline", async () => {
    const phone = await renderApp();
    act(() => phone.online.setState(false));
    expect(screen.getAllByText("Needs connection")).toHaveLength(3);
    for (const name of ["Style match", "Visual search", "Room match"]) {
      expect(screen.getByRole("button", { name })).toBeDisabled();
    }
  });
});

it("accepts a catalogue with fields and tags that it does not know", async () => {
  const catalogue = { ...aCatalogue(), sponsors: [] };
  Object.assign(catalogue.items[0], { era: "1920s", tags: ["steampunk"] });
  await renderApp("/", { catalogue });
  expect(screen.getByText("Spring Show")).toBeOnTheScreen();
});
