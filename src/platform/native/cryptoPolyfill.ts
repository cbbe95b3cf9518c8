import { getRandomValues, randomUUID } from "expo-crypto";

// Hermes has no `crypto`. @noble/hashes calls `getRandomValues`, and ical-generator `randomUUID`.
Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
