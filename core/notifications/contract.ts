import * as z from "zod";
import { endpoints } from "../contract/endpoint";

export const notificationsApi = endpoints({
  register: {
    method: "PUT",
    path: "/me/push-token",
    summary: "Tell the server where to push this phone's notifications",
    body: z.object({ token: z.string().regex(/^[!-~]{1,2000}$/, "That is not a push token.") }),
  },
});
