import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import { disk } from "@test/nativeSqlite";
import { aPhone, press, renderApp } from "@test/renderApp";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { addExchange } from "../stores/chat";

const FAILED = "Couldn't analyse — try again";
const QUESTION = "farmhouse table under 2000";
const STARTER = "Somewhere to keep my plates";
const catalogue = aCatalogue({
  vendors: [
    aVendor({ priceMin: 2000, priceMax: 5000 }),
    aVendor({ id: "dear", name: "Gilt Edge", priceMin: 2001, priceMax: 9000 }),
    aVendor({ id: "unpriced", name: "Ask Within", priceMin: null }),
  ],
  items: [
    anItem({ title: "Harvest table", price: 2000 }),
    anItem({ id: "over", title: "Refectory table", price: 4000 }),
  ],
});
const assistant = {
  text: "Try these.",
  citedIds: ["ghost", "i1", "over", "dear", "unpriced", "p1", "v1"],
};

const openChat = (replies = {}) => renderApp("/ask", { catalogue, assistant, ...replies });
const field = () => screen.getByLabelText("Message");
const cards = () => screen.queryAllByTestId(/^cited-/).map(({ props }) => props.testID.slice(6));
const questionsSent = ({ backend }) =>
  backend.requests.filter(({ call }) => call === "assistant").map(({ body }) => JSON.parse(body));

async function send(text) {
  fireEvent.changeText(await screen.findByLabelText("Message"), text);
  await press("Send");
}

async function ask(text) {
  await send(text);
  await waitFor(() => {
    expect(field()).toHaveDisplayValue("");
    expect(screen.getByRole("button", { name: "Clear chat" })).toBeEnabled();
  });
}

afterEach(() => jest.useRealTimers());

it("cites only what exists and is within the limit, and a card opens its vendor", async () => {
  await openChat();
  await ask(QUESTION);
  expect(cards()).toEqual(["i1", "v1"]);

  fireEvent.press(screen.getByText("Harvest table"));
  expect(await screen.findByRole("button", { name: "Navigate" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save Silver Spur" })).toBeOnTheScreen();
});

it("sends the recent turns, and keeps the limit for a follow-up only", async () => {
  const phone = await openChat();
  await ask(QUESTION);
  await ask("any in blue?");
  expect(cards()).toEqual(["i1", "v1", "i1", "v1"]);
  expect(questionsSent(phone)[1]).toEqual({
    message: "any in blue?",
    turns: [
      { role: "user", text: QUESTION },
      { role: "assistant", text: "Try these." },
    ],
  });

  await ask("where can I eat?");
  expect(cards()).toContain("p1");
});

it("starts from a prompt, keeps the chat over a restart, and clears it when asked twice", async () => {
  const phone = await openChat();
  await press(STARTER);
  await screen.findByText("Try these.");
  expect(screen.queryByRole("button", { name: STARTER })).toBeNull();

  await phone.open("/ask");
  expect(await screen.findByText("Try these.")).toBeOnTheScreen();
  await press("Clear chat");
  await press("Clear");
  await screen.findByRole("button", { name: STARTER });
  await phone.open("/ask");
  expect(await screen.findByRole("button", { name: STARTER })).toBeOnTheScreen();
});

it("opens a long chat at its end, and sends no more turns than the backend takes", async () => {
  const phone = await aPhone({ catalogue, assistant });
  for (let turn = 1; turn <= 12; turn++) {
    await phone.database.write((db) =>
      addExchange(db, `question ${turn}`, { text: "Noted.", citedIds: [] }, 0)
    );
  }
  await phone.open("/ask");
  await screen.findByText("question 12");
  expect(screen.queryByText("question 1")).toBeNull();
  await press("Show earlier messages");
  expect(screen.getByText("question 1")).toBeOnTheScreen();

  await ask(QUESTION);
  expect(questionsSent(phone)[0].turns).toHaveLength(20);
});

it("shows markup and SQL as the text that they are", async () => {
  const text = "<b>**bold**</b> [link](x) '); DROP TABLE chat_messages; --";
  const phone = await openChat({ assistant: { text, citedIds: [] } });
  await ask(text);
  await phone.open("/ask");
  expect(await screen.findAllByText(text)).toHaveLength(2);
});

describe("keeps the typed text", () => {
  it.each(["error", "drop", "rubbish"])(
    "after a reply that is a %s, and sends it again",
    async (fault) => {
      const phone = await openChat();
      phone.backend.faults.assistant = fault;
      await send(QUESTION);
      expect(await screen.findByText(FAILED)).toBeOnTheScreen();
      expect(field()).toHaveDisplayValue(QUESTION);

      phone.backend.faults.assistant = undefined;
      await press("Send");
      await screen.findByText("Try these.");
      expect(screen.queryByText(FAILED)).toBeNull();
      expect(questionsSent(phone).at(-1).turns).toEqual([]);
    }
  );

  it.each([["trickle"], [{ delayMs: 60_000 }]])("when 30 s pass in a %j", async (fault) => {
    const phone = await openChat();
    phone.backend.faults.assistant = fault;
    await screen.findByLabelText("Message");
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    await send(QUESTION);
    while (questionsSent(phone).length === 0) {
      await act(() => new Promise(setImmediate));
    }
    await act(() => jest.advanceTimersByTimeAsync(29_000));
    expect(screen.getByText("Looking through the guide…")).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(await screen.findByText(FAILED)).toBeOnTheScreen();
    expect(field()).toHaveDisplayValue(QUESTION);
  });

  it("offline, and on leaving the screen", async () => {
    const phone = await openChat();
    act(() => phone.online.setState(false));
    await send(QUESTION);
    fireEvent(field(), "submitEditing");
    expect(screen.getByText("Needs connection")).toBeOnTheScreen();

    await press("Back");
    act(() => phone.online.setState(true));
    await press(/^Ask the assistant/);
    expect(await screen.findByLabelText("Message")).toHaveDisplayValue(QUESTION);
    expect(questionsSent(phone)).toEqual([]);
  });

  it("when the disk is full", async () => {
    await openChat();
    disk.beforeStatement = (statement) => {
      if (/insert into "chat_messages"/i.test(statement)) {
        throw new Error("database or disk is full");
      }
    };
    await send(QUESTION);
    expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(field()).toHaveDisplayValue(QUESTION);
  });

  it("of the next question, typed while an answer is on its way", async () => {
    const phone = await openChat();
    phone.backend.faults.assistant = { delayMs: 200 };
    await send(QUESTION);
    fireEvent.changeText(field(), "and chairs?");
    await screen.findByText("Try these.");
    expect(field()).toHaveDisplayValue("and chairs?");
  });
});
