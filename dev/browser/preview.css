/* As on a phone, a multiline input starts at one line and grows. */
textarea {
  field-sizing: content;
}
