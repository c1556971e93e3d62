import { recordsApi } from "@samebar/core/records/contract";
import { BENCH } from "../../lifters";
import { call, PERSONAL, SIGNED_IN } from "../entry";

const params = { exerciseId: BENCH };
const weighIn = { body: { bodyweightKg: 70 } };

export const entries = [
  call(recordsApi.listLifts, SIGNED_IN),
  call(recordsApi.getLift, SIGNED_IN, () => ({ params })),
  call(recordsApi.getLift, PERSONAL, ({ ownExercise }) => ({
    params: { exerciseId: ownExercise.id },
  })),
  call(recordsApi.listPastSets, SIGNED_IN, () => ({ params, query: {} })),
  call(recordsApi.enterOneRepMaxes, SIGNED_IN, () => ({
    body: { lifts: [{ ...params, actualKg: 90, reps: 1 }] },
  })),
  call(recordsApi.removeOneRepMax, SIGNED_IN, () => ({ params })),
  call(recordsApi.listOffers, SIGNED_IN, ({ past }) => ({ params: { sessionId: past.id } })),
  call(recordsApi.takeOffer, PERSONAL, async ({ live, owner }) => {
    await live.log(owner);
    await live.log(owner);
    await live.end();
    return { params: { ...params, sessionId: live.id } };
  }),
  call(recordsApi.listNotes, SIGNED_IN),
  call(recordsApi.saveNote, SIGNED_IN, () => ({ params, body: { text: "Seat at 4" } })),
  call(recordsApi.listWeighIns, SIGNED_IN),
  call(recordsApi.addWeighIn, SIGNED_IN, () => weighIn),
  call(recordsApi.removeWeighIn, SIGNED_IN, async ({ member, removed, stranger }) => {
    for (const unweighed of [member, removed, stranger])
      await unweighed.api(recordsApi.addWeighIn, weighIn);
    return { params: { at: 0 } };
  }),
];
