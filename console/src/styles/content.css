.muted {
  color: var(--secondary);
}
.placeholder {
  padding: 32px 20px;
  border-radius: var(--corner);
  background: var(--panel);
  color: var(--secondary);
  text-align: center;
}
.code {
  font-family: ui-monospace, monospace;
  font-size: 0.8125rem;
}
.photo {
  width: 200px;
  height: 150px;
  border-radius: var(--small-corner);
  background: var(--field);
  object-fit: cover;
}

.badge,
.message {
  background: var(--brand-wash);
  color: var(--brand);
}
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: var(--pill);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.message {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 16px;
  padding: 12px 16px;
  border-radius: var(--small-corner);
}
:is(.badge, .message).good {
  background: var(--good-wash);
  color: var(--good);
}
:is(.badge, .message).warning {
  background: var(--warning-wash);
  color: var(--warning);
}
:is(.badge, .message).bad {
  background: var(--bad-wash);
  color: var(--bad);
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 40px;
  padding: 16px 20px;
  border-radius: var(--corner);
  background: var(--panel);
}
.figures div {
  display: flex;
  flex-direction: column-reverse;
  justify-content: flex-end;
}
.figures dd {
  color: var(--brand);
  font-size: 1.375rem;
  font-weight: 700;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 12px 24px;
}
.facts dd {
  white-space: pre-line;
}
dt {
  color: var(--secondary);
  font-size: 0.8125rem;
}

.table {
  overflow-x: auto;
  border-radius: var(--corner);
  background: var(--surface);
  box-shadow: var(--lift);
}
:is(.card, dialog) .table {
  border-radius: 0;
  box-shadow: none;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 16px;
  text-align: left;
}
th {
  color: var(--secondary);
  font-size: 0.75rem;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}
td {
  max-width: 48ch;
  border-top: 1px solid var(--hairline);
  overflow-wrap: break-word;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.unbroken {
  flex-wrap: nowrap;
  white-space: nowrap;
}
td .muted {
  font-size: 0.8125rem;
}

dialog .facts {
  grid-template-columns: minmax(0, 1fr);
}
dialog .figures {
  column-gap: 24px;
}
