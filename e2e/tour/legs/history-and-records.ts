import { button, openTab } from "../../support/controls";
import type { Leg } from "../leg";
import { sampleCrew } from "../sample-crew";

export const historyAndRecords: Leg = {
  name: "history and records",
  routes: [
    ...["(tabs)/history", "history/[sessionId]"],
    ...["(tabs)/records", "exercises/[exerciseId]", "strength", "bodyweight"],
  ],
  async walk(outset) {
    const { maya } = await sampleCrew(outset);
    const { phone, press, stop, sheet, screen, openSheet, closeSheet } = await outset.open(
      maya,
      "/history",
    );

    await stop("history", phone.getByTestId("history-entry"));
    await sheet("filter-split", "Split", "Split");
    await sheet("filter-dates", "Dates", "Dates");
    await phone.getByTestId("history-entry").filter({ hasText: "Mon 22 Mar" }).click();
    await stop("session-detail", "Your volume");

    await button(phone, /^Set 1:/)
      .first()
      .click();
    await stop("correct-past-set", phone.getByRole("dialog"));
    await closeSheet();

    await screen("summary", "Summary", "last time:");
    await press("Back");

    await openTab(phone, "Records");
    await stop("records", "Barbell back squat");
    await press(/^Barbell back squat/);
    await stop("exercise", "Personal records");
    await sheet("note", /^Your note/, "Barbell back squat");
    await openSheet("one-rep-max", /^1RM for targets/, "Barbell back squat");
    await sheet("remove-one-rep-max", "Remove 1RM", "Remove this 1RM?");
    await closeSheet();
    await press("Back");
    await screen("strength", /^Strength/, "Add a lift");
    await press(/^Bodyweight/);
    await stop("bodyweight", "Latest weigh-ins");
    await sheet("weigh-in", "Log a weigh-in", "Log a weigh-in");
    await sheet("remove-weigh-in", /^Remove .* on 25 Mar/, "Remove this weigh-in?");
  },
};
