import { screen } from "@testing-library/react-native";

import { press } from "./renderApp";

export const FAILED = "Couldn't analyse — try again";

/** The ids of the result rows, from the top. */
export const resultIds = () =>
  screen.queryAllByTestId(/^result-/).map(({ props }) => props.testID.replace("result-", ""));

export const uploadsOf = ({ backend }) => backend.requests.filter(({ call }) => call === "analyse");

export const untilResults = () => screen.findByText("Looking for");

/** From Discover, runs a photo tool on a photo from the library. */
export async function analysePhoto(tool = "Style match") {
  await press(tool);
  await press("Choose from library");
  await untilResults();
}
