import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { chooseOption, fillField, pressButton } from "@test/actions";
import { buildResult, buildWorkout, SAMPLE_USER_ID } from "@test/builders";
import { mockApi } from "@test/mockApi";
import { renderApp } from "@test/renderApp";
import type { Workout } from "@/services/api/generated";

const OTHER_USER_ID = "5f0c1b7e-3a52-4c57-9d7a-6f2f0f6f4a11";

async function saveAndExpectFields(expectedFields: Partial<Workout>) {
  await pressButton("Save");
  await waitFor(() => expect(mockApi.store.workouts.listAll().at(-1)).toMatchObject(expectedFields));
}

async function editLoggedWorkout(resultUserId: string, fields: Partial<Workout> = {}) {
  const workout = mockApi.store.workouts.create(SAMPLE_USER_ID, buildWorkout(fields));
  mockApi.store.results.create(resultUserId, buildResult(workout, { timeS: 300 }));
  await renderApp({ url: `/workout/${workout.id}/edit` });
  return { ...workout };
}

test("saves what it filled in from the description", async () => {
  const description = "For time, 12 min cap\n30 thrusters\n20 T2B";
  await renderApp({ url: "/workout/new?name=Chipper" });

  await fillField("Description", description);
  await screen.findByText("Scoring, time cap and 2 movements filled in");

  await saveAndExpectFields({
    name: "Chipper",
    description,
    scoring: "time",
    timeCapS: 720,
    movements: ["Thruster", "Toes-to-bar"],
    domains: ["conditioning", "gymnastics"],
  });
});

test("keeps a scoring that was chosen before the text was pasted", async () => {
  await renderApp({ url: "/workout/new?name=Chipper" });

  await chooseOption("Time");
  await fillField("Description", "AMRAP 12\n5 pull-ups");
  await screen.findByText("1 movement filled in");

  await saveAndExpectFields({ scoring: "time" });
});

test("adds a movement that was found by its alias", async () => {
  await renderApp({ url: "/workout/new?name=Core" });

  await pressButton("Add movement");
  await fillField("Search movements", "t2b");
  fireEvent.press(await screen.findByRole("checkbox", { name: "Toes-to-bar" }));
  await pressButton("Done");

  await saveAndExpectFields({ movements: ["Toes-to-bar"] });
});

test("replaces the first domain when a third is chosen", async () => {
  await renderApp({ url: "/workout/new?name=Couplet" });
  await fillField("Description", "Thrusters, pull-ups");

  await pressButton("Conditioning, Gymnastics");
  fireEvent.press(await screen.findByRole("checkbox", { name: "Power" }));

  await saveAndExpectFields({ domains: ["gymnastics", "power"] });
});

test("reopens More options to show an invalid time cap", async () => {
  await renderApp({ url: "/workout/new?name=Chipper" });
  await pressButton("More options");
  await fillField("Time cap", "7:75");
  await pressButton("More options");

  await pressButton("Save");

  expect(await screen.findByText(/Seconds go up to 59/)).toBeVisible();
});

test("locks the scoring once the author has a result", async () => {
  await editLoggedWorkout(SAMPLE_USER_ID);

  await screen.findByText(/^Scoring is locked/);

  expect(screen.getByRole("radio", { name: "Load" })).toBeDisabled();
});

test("changes only the name once another user has a result", async () => {
  const workout = await editLoggedWorkout(OTHER_USER_ID, { timeCapS: 720, description: "50 thrusters" });
  await screen.findByText(/only its name can change/);

  await fillField("Name", "Renamed");

  await saveAndExpectFields({ ...workout, name: "Renamed" });
});

test("offers an editable copy of a locked workout", async () => {
  await editLoggedWorkout(OTHER_USER_ID, { name: "Ladder", timeCapS: 720 });

  await pressButton("Duplicate");
  await screen.findByText("Duplicate workout");
  await fillField("Description", "Shorter");

  await saveAndExpectFields({ name: "Ladder (copy)", timeCapS: 720, description: "Shorter" });
});

test("copies a benchmark with its prescription as the description", async () => {
  const rx = { female: { metric: "29 kg", imperial: "65 lb" }, male: { metric: "43 kg", imperial: "95 lb" } };
  const prescription = { scheme: "21-15-9", lines: [{ text: "Thrusters", rx }, { text: "Pull-ups" }] };
  const benchmark = buildWorkout({ isBenchmark: true, authorId: null, prescription });
  mockApi.store.benchmarks = [benchmark];

  await renderApp({ url: `/workout/new?copyOf=${benchmark.id}`, profile: { units: "imperial" } });

  await saveAndExpectFields({
    description: "21-15-9\nThrusters (65 lb / 95 lb)\nPull-ups",
    isBenchmark: false,
  });
});
