import axios from "axios";

import { getToday } from "../src/models/dates";
import { createId } from "../src/models/ids";
import type { SharedItem, SharedItemKind } from "../src/models/sharedItem";

/** Makes the calls of docs/companion-api.md, as a student's or an accompanist's app does. */
export function createCompanionClient(apiUrl: string, shareCode: string) {
  const client = axios.create({ baseURL: apiUrl, headers: { "X-Share-Code": shareCode } });
  return {
    /** Resolves to the id under which the reply is read. */
    async postItem(kind: SharedItemKind, payload: Partial<SharedItem["payload"]>, id = createId()) {
      await client.post("/companion/items", {
        id,
        kind,
        payload: { date: getToday(), ...payload },
      });
      return id;
    },

    /** Resolves to null while there is no reply. */
    async getReply(id: string): Promise<string | null> {
      const response = await client.get<{ text: string }>(`/companion/items/${id}/reply`, {
        validateStatus: (status) => status === 200 || status === 404,
      });
      return response.status === 200 ? response.data.text : null;
    },
  };
}

export type CompanionClient = ReturnType<typeof createCompanionClient>;
