* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
h1,
h2,
h3,
p,
dd {
  overflow-wrap: anywhere;
}
a {
  color: var(--brand);
}
:focus-visible {
  outline: 2px solid var(--brand-end);
  outline-offset: 2px;
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-height: 60px;
  padding: 8px 20px;
  background: linear-gradient(90deg, var(--brand), var(--brand-end));
  color: var(--surface);
  box-shadow: var(--lift);
}
.bar :focus-visible {
  outline-color: var(--surface);
}
.wordmark {
  flex: 1;
  font:
    600 1.75rem 'Advent Pro',
    sans-serif;
  white-space: nowrap;
}
.wordmark span {
  margin-left: 4px;
  font-size: 1.125rem;
}

.workspace {
  display: flex;
  align-items: flex-start;
  gap: 24px;
  max-width: 1440px;
  margin: auto;
  padding: 24px 20px;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  flex: 1;
  gap: 16px;
  min-width: 0;
}
.menu {
  position: sticky;
  top: 24px;
  display: flex;
  flex-direction: column;
  gap: 2px;
  width: 200px;
}
.menu a {
  padding: 11px 18px;
  border-radius: var(--pill);
  color: var(--text);
  font-weight: 500;
  text-decoration: none;
}
.menu a:hover {
  background: var(--brand-wash);
}
.menu a[aria-current] {
  background: var(--brand);
  color: var(--surface);
}
.banner {
  padding: 12px 20px;
  border-radius: var(--corner);
  background: var(--brand);
  color: var(--surface);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
.heading > :first-child {
  flex: 1 1 280px;
}
.heading p {
  max-width: 70ch;
}
.back {
  justify-self: start;
  font-weight: 600;
  text-decoration: none;
}
.back::before {
  content: '← ' / '';
}
.card {
  padding: 20px;
  border-radius: var(--corner);
  background: var(--surface);
  box-shadow: var(--lift);
}
.card.narrow {
  width: min(420px, 100%);
  margin: 12vh auto;
  padding: 32px;
  border-radius: var(--large-corner);
}

dialog {
  width: min(520px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: var(--large-corner);
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog h2 {
  padding-right: 44px;
}

@media (max-width: 860px) {
  .workspace {
    flex-direction: column;
    align-items: stretch;
  }
  .menu {
    position: static;
    flex-flow: row wrap;
    width: auto;
  }
}
