import Constants from "expo-constants";

/** On a phone, localhost is the phone, so a development build looks where its code came from. */
export const defaultAddress = `http://${Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost"}:3001`;
