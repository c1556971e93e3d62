import {
  REQUEST_TIMEOUT_MS,
  urlPath,
  type AnyRequest,
  type Endpoint,
  type RequestArgs,
  type ResponseOf,
} from "@samebar/core/contract/endpoint";
import { Refusal, refusalBody } from "@samebar/core/contract/refusal";
import axios, { isAxiosError } from "axios";

/** Calls an endpoint. Rejects with a `Refusal`, whatever went wrong. */
export type Api = <E extends Endpoint>(
  endpoint: E,
  ...request: RequestArgs<E>
) => Promise<ResponseOf<E>>;

interface ApiOptions {
  apiUrl: string;
  isOnline: () => boolean;
  token?: string;
  onSignedOut?: () => void;
}

export const noConnection = () =>
  new Refusal("offline", "This needs a connection. Check yours and try again.");

function refusalFrom(error: unknown): Refusal {
  if (!isAxiosError(error) || !error.response) return noConnection();
  const { data } = refusalBody.safeParse(error.response.data);
  // Any other answer came from a proxy on the way, not from our server.
  return data ? Refusal.from(data) : noConnection();
}

export function createApi({ apiUrl, isOnline, token, onSignedOut }: ApiOptions): Api {
  const http = axios.create({
    baseURL: apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for data.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });

  return async <E extends Endpoint>(endpoint: E, ...[request]: RequestArgs<E>) => {
    if (!isOnline()) throw noConnection();
    const { params, query, body = {} } = (request ?? {}) as AnyRequest;
    try {
      const response = await http.request<ResponseOf<E>>({
        method: endpoint.method,
        url: urlPath(endpoint, params),
        params: query,
        data: endpoint.method === "GET" ? undefined : body,
        timeout: endpoint.timeoutMs ?? REQUEST_TIMEOUT_MS,
      });
      return response.data;
    } catch (error) {
      const refusal = refusalFrom(error);
      if (refusal.code === "signed_out") onSignedOut?.();
      throw refusal;
    }
  };
}
