import { selectActivityMoves, type SlotMoveQuery } from "../database/slotMoves";
import { updateStudentLinks } from "../database/studentLinks";
import {
  countStudentDependents,
  deleteStudents,
  reinstateStudents,
  saveStudent,
  setStudentsLevel,
  withdrawStudents,
} from "../database/students";
import { logTutoringSession } from "../database/tutoringLog";
import { ENTITY_TYPES } from "../models/entities";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const studentsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getStudentDependentCounts: build.query(defineQuery(countStudentDependents, ENTITY_TYPES)),
    getMovableActivityCount: build.query(
      defineQuery(
        async (reader, query: SlotMoveQuery) => (await selectActivityMoves(reader, query)).length,
        ["activity", "course"],
      ),
    ),
    saveStudent: build.mutation(defineMutation(saveStudent)),
    setStudentsLevel: build.mutation(defineMutation(setStudentsLevel)),
    updateStudentLinks: build.mutation(defineMutation(updateStudentLinks)),
    withdrawStudents: build.mutation(defineMutation(withdrawStudents)),
    reinstateStudents: build.mutation(defineMutation(reinstateStudents)),
    logTutoringSession: build.mutation(defineMutation(logTutoringSession)),
    deleteStudents: build.mutation(defineMutation(deleteStudents)),
  }),
});

export const {
  useLazyGetStudentDependentCountsQuery,
  useLazyGetMovableActivityCountQuery,
  useSaveStudentMutation,
  useSetStudentsLevelMutation,
  useUpdateStudentLinksMutation,
  useWithdrawStudentsMutation,
  useReinstateStudentsMutation,
  useLogTutoringSessionMutation,
  useDeleteStudentsMutation,
} = studentsApi;
