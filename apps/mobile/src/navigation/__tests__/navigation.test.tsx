import { openTab, press, renderApp } from "@test/renderApp";
import { screen } from "@testing-library/react-native";

import { GuideUpdate } from "@/features/info/components/GuideUpdate";

import { linking } from "../linking";

jest.mock("@/features/info/components/GuideUpdate", () => ({ GuideUpdate: jest.fn(() => null) }));

it.each(["/", "/map", "/near-me", "/saved", "/info", "/venues", "/vendors/a%2Fb?item=i%201"])(
  "keeps the address %s",
  (path) => {
    expect(linking.getPathFromState(linking.getStateFromPath(path))).toBe(path);
  }
);

it("opens Discover for an unknown address, and behind a linked screen", async () => {
  const phone = await renderApp("/match/selfie");
  expect(screen.getByText("Start from a photo")).toBeOnTheScreen();
  await phone.open("/vendors/v1");
  await press("Back");
  expect(screen.getByText("Start from a photo")).toBeOnTheScreen();
});

it("leaves the other screens working when one crashes", async () => {
  const logged = jest.spyOn(console, "error").mockImplementation(() => undefined);
  GuideUpdate.mockImplementation(() => {
    throw new Error("A bug");
  });
  await renderApp("/info");
  expect(screen.getByText("This screen stopped working")).toBeOnTheScreen();
  openTab("Saved");
  expect(await screen.findByText("Tap a heart to save")).toBeOnTheScreen();

  GuideUpdate.mockImplementation(() => null);
  openTab("Info");
  await press("Try again");
  expect(screen.getByText("Hours and admission")).toBeOnTheScreen();
  logged.mockRestore();
});
