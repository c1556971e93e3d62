import { accountFeature } from "./account/feature";
import { authFeature } from "./auth/feature";
import { crewsFeature } from "./crews/feature";
import type { Feature } from "./feature";
import { operationsFeature } from "./operations/feature";

export const features: Feature[] = [operationsFeature, authFeature, accountFeature, crewsFeature];
