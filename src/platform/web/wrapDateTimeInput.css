/* Moves the time under the date when large text or a narrow window would clip it. */
::-webkit-datetime-edit,
::-webkit-datetime-edit-fields-wrapper {
  white-space: normal;
}

::-webkit-datetime-edit-text {
  white-space: pre-wrap;
}
