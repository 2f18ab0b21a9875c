.space-photo {
  display: block;
  width: 200px;
  height: 150px;
  object-fit: cover;
  border-radius: 8px;
}

.as-typed {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
