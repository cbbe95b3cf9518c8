import { deleteContact, saveContact } from "../database/contacts";
import { selectRecord, selectRecords } from "../database/selectRecords";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const contactsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getContacts: build.query(
      defineQuery((reader) => selectRecords(reader, "contact"), ["contact"]),
    ),
    getContact: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "contact", id), ["contact"]),
    ),
    saveContact: build.mutation(defineMutation(saveContact)),
    deleteContact: build.mutation(defineMutation(deleteContact)),
  }),
});

export const {
  useGetContactsQuery,
  useGetContactQuery,
  useSaveContactMutation,
  useDeleteContactMutation,
} = contactsApi;
