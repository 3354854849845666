import {
  engine,
  launch,
  mount,
  open,
  press,
  slowly,
  stored,
  type,
} from "./app";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { lineupEdits } from "@toolbox/rules/competition";
import axios from "axios";
import { act, screen, waitFor } from "expo-router/testing-library";
import { v4 } from "uuid";
import release1 from "../../fixtures/release-1/phone.json";
import { moreTools, tools } from "../lib/features/home/tools";
import { useAccount } from "../lib/storage/account";
import { acceptSignIn } from "../lib/workspace/session";
import { phone } from "./notifications";

const at = (time) => Date.parse(`2027-01-09T${time}:00-05:00`);
const see = (text) => screen.findByText(text, {}, slowly);
const expectReminders = (...times) =>
  waitFor(() =>
    expect(
      [...phone.pending.values()].map(({ trigger }) => trigger.date).sort(),
    ).toEqual(times.map(at)),
  );
async function clockShows(time) {
  jest.setSystemTime(at(time) - 60_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

/** Six matches from 11:00, ten minutes apart, in Detroit. We play Q3 and Q6. */
async function arrive({ timed = true } = {}) {
  await launch();
  await clockShows("10:30");
  const id = v4();
  const matches = [0, 1, 2, 3, 4, 5].map((tens) => ({
    level: "qualification",
    number: tens + 1,
    red: [11, 22],
    blue: [33, tens % 3 === 2 ? 4321 : 44],
    ...(timed && { time: `11:${tens}0` }),
  }));
  await act(async () => {
    await engine().save("competitions", id, {
      name: "Meet",
      date: "2027-01-09",
      timeZone: "America/Detroit",
      chosenAt: new Date().toISOString(),
    });
    await engine().saveBatch(
      lineupEdits(engine().store.getState().records, id, matches),
    );
  });
  return id;
}

beforeEach(() =>
  Object.assign(phone, { status: "granted", answer: "granted" }),
);

// First, since a phone's storage is migrated only once.
test("release 1's copies of the line-up keep their queue times, delay, switches and drafts", async () => {
  axios.defaults.adapter = () => Promise.reject(new Error("No signal"));
  const second = Object.values(release1).find((one) => one.lateMinutes > 0);
  const local = Object.keys(release1)
    .find((key) => key.includes("/calculator/"))
    .split("calculator/")[0];
  const typed = {
    eventName: second.eventName,
    alliance: "blue",
    matchNumber: "2",
    partners: "17777",
    opponents: "15555",
    startTime: at("11:30"),
    queueTime: undefined,
  };
  const draft = { id: second.id, seen: second, value: typed };
  // Without its entries and sheets, so that the matches are still to come.
  await AsyncStorage.multiSet(
    Object.entries({
      ...release1,
      [`${local}reminders`]: { on: [second.id] },
      [`${local}drafts/scheduled-matches/${second.id}`]: { draft },
    })
      .map(([key, value]) => [key, JSON.stringify(value)])
      .filter(
        (entry) => !/match-scouts|score-sheets|matches\/new/.test(entry.join()),
      ),
  );
  await acceptSignIn({ token: "token", user: release1["v1/account"].user });
  await useAccount.update(release1["v1/account"]);
  await mount();
  await clockShows("10:00");
  // The phone that stored them was in Detroit.
  const { id } = stored("competitions").find(
    ({ name }) => name === second.eventName,
  );
  await act(() =>
    engine().patch("competitions", id, { timeZone: "America/Detroit" }),
  );
  await open("/schedule");
  expect(
    await screen.findByRole("switch", { name: "Remind me of Q2" }),
  ).toBeChecked();
  expect(
    screen.getByRole("switch", { name: "Remind me of Q1" }),
  ).not.toBeChecked();
  await waitFor(() =>
    expect([...phone.pending.values()]).toMatchObject([
      {
        trigger: {
          date: Date.parse(second.queueTime) + second.lateMinutes * 60_000,
        },
      },
    ]),
  );
  await press("button", "Continue unsaved match");
  await press("button", "Save");
  await press("button", "Save anyway");
  expect(stored("scheduled-matches").at(-1)).toMatchObject({
    matchNumber: 2,
    startTime: new Date(typed.startTime).toISOString(),
  });
});

test("our matches in the line-up remind once notifications are allowed, and each can be switched off or deleted", async () => {
  phone.status = "undetermined";
  await arrive();
  await see("Q3 in 50 min");
  expect(phone.status).toBe("undetermined");
  await press("button", /^Allow reminders/);
  await expectReminders("11:05", "11:35");

  await press("button", "Schedule");
  await press("switch", "Remind me of Q6");
  await expectReminders("11:05");
  await press("button", /^Q3 · Blue/);
  await press("button", "Delete match");
  await press("button", "Delete");
  await expectReminders();
  await press("button", "Undo: Q3 deleted");
  await expectReminders("11:05");
});

test("a tap sets the delay, Home says to queue when that passes a reminder, and scouted starts keep it current", async () => {
  const competitionId = await arrive();
  await clockShows("10:58");
  await press("button", "Matches");
  await press("button", /^Q2, 11:10/);
  await press("button", "Q2 is on the field now");
  await see(/^Starts 10:58.*12\smin\searly/);
  await expectReminders("11:23");
  await press("button", "Back");
  await screen.findByRole("button", { name: /^Q3, our match, 11:08/ });
  await press("button", "Back");
  await see(/^Queue now/);

  await clockShows("11:31");
  await see("Q3 is due");
  for (const [matchNumber, time] of [
    [2, "11:19"],
    [3, "11:29"],
  ])
    await act(() =>
      engine().save("match-scouts", v4(), {
        competitionId,
        matchNumber,
        teamNumber: 11,
        alliance: "red",
        startedAt: new Date(at(time)).toISOString(),
      }),
    );
  await see("Q6 in 28 min");
  await expectReminders("11:44");
  await open(
    `/matches/${stored("matches").find(({ number }) => number === 2).id}`,
  );
  await screen.findByRole("button", { name: "Enter result" });
  expect(screen.queryByText("Q2 is on the field now")).toBeNull();
});

test("with no times Home counts matches, and Done moves on", async () => {
  await arrive({ timed: false });
  await see("Q3, in 2 matches");
  await press("button", "Q3 is done");
  await see("Q6, in 2 matches");
  await press("button", "Undo: Q3 is done");
  await see("Q3, in 2 matches");
  await press("button", "Q3 is done");
  await press("button", "Q6 is done");
  await press("button", /^Qualifications are over/);
  expect(screen).toHavePathname("/alliance/board");
});

test("Home names the competition of our next match when the team is at another", async () => {
  await arrive();
  await see(/^Our match/);
  await act(() =>
    engine().save("competitions", v4(), {
      name: "State",
      chosenAt: new Date(Date.now() + 1000).toISOString(),
    }),
  );
  await see(/^At Meet/);
});

test("Schedule questions a match entered twice, and our own team as an opponent", async () => {
  await arrive();
  await open("/schedule/new");
  await type("Match number", "3");
  await type("Opponents", "4321 55");
  await press("button", "Save");
  await see(/^Q3 is already in the schedule.* 4321 is our own team/);
  await press("button", "Keep editing");
  expect(stored("scheduled-matches")).toEqual([]);
  await press("button", "Save");
  await press("button", "Save anyway");
  expect(stored("scheduled-matches")).toHaveLength(1);
  await open("/schedule");
  expect(await screen.findAllByText(/^Q3 ·/)).toHaveLength(1);
});

test("Practice is Home's main button once the competition's day is over", async () => {
  await arrive();
  await see("Q3 in 50 min");
  expect(screen.queryByRole("button", { name: "Practice" })).toBeNull();
  jest.setSystemTime(at("10:30") + 48 * 3_600_000);
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await see("No matches coming up");
  await press("button", "Practice");
  expect(screen).toHavePathname("/practice");
});

test("every tool opens from Home", async () => {
  await arrive();
  for (const [route, { label }] of Object.entries(tools)) {
    if (moreTools.includes(route)) await press("button", "More");
    await press("button", new RegExp(`^${label}`));
    expect(screen).toHavePathname(`/${route}`);
    await press("button", "Back");
  }
});
