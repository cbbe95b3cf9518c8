import { deleteContact, saveContact } from "../database/contacts";
import { selectRecords } from "../database/selectRecords";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const contactsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getContacts: build.query(
      defineQuery((reader) => selectRecords(reader, "contact"), ["contact"]),
    ),
    saveContact: build.mutation(defineMutation(saveContact)),
    deleteContact: build.mutation(defineMutation(deleteContact)),
  }),
});

export const { useGetContactsQuery, useSaveContactMutation, useDeleteContactMutation } =
  contactsApi;
