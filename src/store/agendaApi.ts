import { AGENDA_TOPICS, selectAgenda } from "../database/agenda";
import { defineQuery, notebookApi } from "./notebookApi";

const agendaApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getAgenda: build.query(defineQuery(selectAgenda, AGENDA_TOPICS)),
  }),
});

export const { useGetAgendaQuery } = agendaApi;
