import { visit } from "../entry";

export const entries = [visit("GET /health"), visit("GET /ready"), visit("GET /openapi.json")];
