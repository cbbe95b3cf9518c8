import { AGENDA_TOPICS, selectAgenda } from "../database/agenda";
import { ASSESSMENT_TOPICS, selectSubjectAssessments } from "../database/assessments";
import { defineQuery, notebookApi } from "./notebookApi";

export const agendaApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getAgenda: build.query(defineQuery(selectAgenda, AGENDA_TOPICS)),
    getSubjectAssessments: build.query(defineQuery(selectSubjectAssessments, ASSESSMENT_TOPICS)),
  }),
});

export const { useGetAgendaQuery, useGetSubjectAssessmentsQuery } = agendaApi;
