/** Every file in `app/`. The router's own entry is not used, as it cannot be handed services. */
export const routes = require.context("../../app", true, /\.tsx$/);
