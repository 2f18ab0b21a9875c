button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

.button,
.close {
  border: 1px solid transparent;
  border-radius: var(--pill);
  cursor: pointer;
}
.button {
  min-height: 44px;
  padding: 0 20px;
  background: none;
  color: var(--brand);
  font-weight: 600;
}
.button:hover,
.close:hover {
  box-shadow: inset 0 0 0 100px var(--brand-wash);
}
.button:active {
  opacity: 0.75;
}
.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button[aria-busy='true'] {
  cursor: progress;
}
.button.primary,
.button[aria-pressed='true'] {
  background: var(--brand);
  color: var(--surface);
}
.button.secondary,
.button.danger,
.button.on-bar {
  border-color: currentcolor;
}
.button.danger {
  color: var(--bad);
}
.button.on-bar {
  color: inherit;
}
.button.choice[aria-pressed='false'] {
  background: var(--brand-wash);
}
td .button {
  min-height: 34px;
  padding: 0 14px;
  font-size: 0.875rem;
  white-space: nowrap;
}
.close {
  position: absolute;
  top: 14px;
  right: 14px;
  width: 44px;
  height: 44px;
  background: var(--field);
  font-size: 1.375rem;
}
.action {
  display: inline-grid;
  gap: 4px;
}

input,
select,
textarea {
  min-height: 44px;
  padding: 10px 18px;
  border: 1px solid transparent;
  border-radius: var(--pill);
  background: var(--field);
}
textarea {
  border-radius: var(--corner);
  resize: vertical;
}
input[type='checkbox'] {
  width: 20px;
  min-height: 20px;
  accent-color: var(--brand);
}
[aria-invalid='true'] {
  border-color: var(--bad);
}
::placeholder {
  color: var(--secondary);
}

.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
}
.field label {
  font-weight: 600;
}
.field p {
  font-size: 0.8125rem;
}
.field.checkbox {
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 10px;
}
.field.checkbox input {
  order: -1;
}
.field.checkbox div {
  grid-column: 2;
}
.fault {
  max-width: 48ch;
  color: var(--bad);
}
.search input {
  flex: 0 1 420px;
  min-width: 0;
  border-color: var(--hairline);
  background: var(--surface);
}
