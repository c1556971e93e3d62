/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare namespace NodeJS {
  interface ProcessEnv {
    /** The server's address, written into the bundle when it is built. */
    EXPO_PUBLIC_API_URL: string;
  }
}
